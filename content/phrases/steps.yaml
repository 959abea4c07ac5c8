# Templates for the phrase of a step. They take the same placeholders as the step.

way-to-arex:
  en: Where do I catch the Airport Railroad?
  ko: 공항철도 타는 곳이 어디예요?
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

buy-tmoney:
  en: Where can I buy a preloaded T-money card?
  ko: 충전된 티머니 카드는 어디서 살 수 있나요?
  category: step
  answers: [right-here, use-machine, sold-out, follow-me]

is-all-stop-gate:
  en: Is this the gate for the All-Stop train?
  ko: 여기가 일반열차 타는 곳 맞나요?
  category: step
  answers: ["yes", other-side, follow-me]

is-express-gate:
  en: Is this the gate for the Express train?
  ko: 여기가 직통열차 타는 곳 맞나요?
  category: step
  answers: ["yes", other-side, follow-me]

express-ticket:
  en: One Express ticket to {to}, please.
  ko: "{to}까지 직통열차 한 장 주세요."
  category: step

ticket-to:
  en: One ticket to {to}, please.
  ko: "{to}까지 한 장 주세요."
  category: step

line-ticket:
  en: "{line}, one ticket to {to}, please."
  ko: "{to} 가는 {line} 표 한 장 주세요."
  category: step

train-ticket:
  en: One train ticket from {from} to {to}, please.
  ko: "{from}에서 {to}까지 기차표 한 장 주세요."
  category: step
  answers: [sold-out, standing-only]

single-ticket:
  en: Could you help me buy a single ticket to {ticketStop}?
  ko: "{ticketStop}까지 가는 1회용 승차권 사는 것 좀 도와주시겠어요?"
  category: step
  answers: ["yes", cash-only, follow-me]

train-to:
  en: Does this train stop at {to}?
  ko: 이 열차 {to}에 서나요?
  category: step
  answers: ["yes", "no", other-side]

change-to:
  en: Where do I change to {line}?
  ko: "{line|으로/로} 갈아타려면 어디로 가야 하나요?"
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-line:
  en: Which way is the {line} platform?
  ko: "{line} 타는 곳이 어디예요?"
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-place:
  en: Which way is {from}?
  ko: "{from|은/는} 어느 쪽이에요?"
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-trains:
  en: Which way are the long-distance trains?
  ko: 기차 타는 곳이 어디예요?
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-my-train:
  en: Where do I board the train on this ticket?
  ko: 이 표에 적힌 열차는 어디서 타나요?
  category: step
  answers: [right-here, downstairs, show-ticket, follow-me]

way-to-exit:
  en: Which way is Exit {exit}?
  ko: "{exit}번 출구가 어느 쪽이에요?"
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-address:
  en: Which way is this address?
  ko: 이 주소는 어느 쪽이에요?
  category: step
  answers: [straight-ahead, other-side, take-taxi, follow-me]

way-to-check-in:
  en: Which way is check-in for this flight?
  ko: 이 항공편 체크인은 어디서 하나요?
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-bus-tickets:
  en: Where is the bus ticket counter?
  ko: 버스 매표소가 어디예요?
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

way-to-taxis:
  en: Where is the taxi stand?
  ko: 택시 승강장이 어디예요?
  category: step
  answers: [straight-ahead, upstairs, downstairs, follow-me]

is-bay:
  en: "{line}: does it leave from here?"
  ko: "{line} 여기서 타나요?"
  category: step
  answers: ["yes", "no", follow-me]

is-my-bus:
  en: Is this the bus on my ticket?
  ko: 이 표로 타는 버스 맞나요?
  category: step
  answers: ["yes", "no", next-one, follow-me]

tell-me-at:
  en: Please tell me when we reach {to}.
  ko: "{to}에 도착하면 알려 주세요."
  category: step

unload-bag:
  en: I have a bag in the hold. Please take it out.
  ko: 짐칸에 제 가방이 있어요. 꺼내 주세요.
  category: step

taxi-to:
  en: Please take me to {area}. I will show you the address.
  ko: "{area} 쪽으로 가 주세요. 주소 보여 드릴게요."
  category: step

taxi-pay:
  en: I will pay by card. A receipt, please.
  ko: 카드로 계산할게요. 영수증 주세요.
  category: step
