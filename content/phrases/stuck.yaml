# The phrases of the Recovery sheets.

stuck-standing-ticket:
  en: Do you have a standing ticket?
  ko: 입석표라도 있나요?
  category: stuck
  situation: tickets
  answers: ["yes", sold-out, next-one, go-to-counter]

stuck-next-free-seat:
  en: Is there a free seat on a later departure?
  ko: 더 늦은 시간에는 자리가 있나요?
  category: stuck
  situation: tickets
  answers: ["yes", sold-out, finished-today, wait-a-moment]

stuck-another-train:
  en: Is another train coming?
  ko: 다음 열차가 있나요?
  category: stuck
  situation: train
  answers: ["yes", finished-today, other-side]

stuck-no-taxi:
  en: I cannot get a taxi. Could you call one for me?
  ko: 택시가 안 잡혀요. 한 대 불러 주시겠어요?
  category: stuck
  situation: taxi
  answers: [will-call, wait-a-moment, follow-me, "no"]

stuck-wrong-direction:
  en: I came in on the wrong side. Can I cross to the other platform?
  ko: 반대 방향으로 들어왔어요. 건너편으로 갈 수 있을까요?
  category: stuck
  situation: train
  answers: ["yes", upstairs, downstairs, tap-again, follow-me]

stuck-find-platform:
  en: Where do I board the train on this ticket?
  ko: 이 표의 열차는 어디에서 타나요?
  category: stuck
  situation: train
  answers: [right-here, other-side, upstairs, downstairs, follow-me, go-to-counter]

stuck-find-bay:
  en: Where do I board the bus on this ticket?
  ko: 이 표의 버스는 어디에서 타나요?
  category: stuck
  situation: bus
  answers: [right-here, to-the-left, to-the-right, downstairs, follow-me, go-to-counter]

stuck-find-stand:
  en: Is this the right taxi stand for my destination?
  ko: 제 목적지로 가는 택시는 여기서 타나요?
  category: stuck
  situation: taxi
  answers: ["yes", to-the-left, to-the-right, other-side, follow-me]

stuck-missed-last-bus:
  en: I missed the last bus. Is there another way?
  ko: 막차를 놓쳤어요. 다른 방법이 있나요?
  category: stuck
  situation: bus
  answers: [next-one, take-night-bus, take-taxi, go-to-counter]

stuck-missed-last-train:
  en: I missed the last train. Is there another way?
  ko: 마지막 열차를 놓쳤어요. 다른 방법이 있나요?
  category: stuck
  situation: train
  answers: [next-one, take-night-bus, take-taxi, go-to-counter]

stuck-card-rejected:
  en: My card does not work. How else can I pay?
  ko: 카드 결제가 안 돼요. 다른 방법이 있나요?
  category: stuck
  situation: payment
  answers: [go-to-counter, cash-only, use-machine, top-up-first, follow-me]

stuck-taxi-atm:
  en: My card does not work. Could you stop at an ATM?
  ko: 카드가 안 돼요. ATM 앞에 세워 주시겠어요?
  category: stuck
  situation: taxi
  answers: ["yes", tap-again, wait-a-moment]

stuck-lost:
  en: I am lost. Could you show me the way?
  ko: 길을 잃었어요. 길 좀 알려 주시겠어요?
  category: stuck
  situation: directions
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

stuck-gate-closed:
  en: The gate will not open. Please help.
  ko: 개찰구가 안 열려요. 도와주세요
  category: stuck
  situation: train
  answers: [wait-a-moment, tap-again, top-up-first, show-ticket, other-side, follow-me]

stuck-check-ticket:
  en: I cannot get on. Could you check my ticket?
  ko: 탑승이 안 돼요. 표 좀 확인해 주시겠어요?
  category: stuck
  situation: tickets
  answers: [tap-again, next-one, go-to-counter, follow-me]

stuck-blocked-way-to-taxi:
  en: The way is closed. How do I get to the taxi stand?
  ko: 통로가 막혀 있어요. 택시 승강장은 어떻게 가나요?
  category: stuck
  situation: taxi
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

stuck-missed-station:
  en: I missed my station. How do I go back?
  ko: 내릴 역을 지나쳤어요. 어떻게 돌아가나요?
  category: stuck
  situation: train
  answers: [get-off-next, other-side, upstairs, downstairs, show-ticket, follow-me]

stuck-wrong-train:
  en: I missed my stop or took the wrong train. Please check my ticket.
  ko: 역을 지나쳤거나 잘못 탄 것 같아요. 표 좀 봐 주세요
  category: stuck
  situation: train
  answers: [not-yet, get-off-here, get-off-next, go-to-counter, wait-a-moment]

stuck-missed-bus-stop:
  en: I think I missed my stop. Where should I get off?
  ko: 정류장을 지나친 것 같아요. 어디서 내리면 되나요?
  category: stuck
  situation: bus
  answers: [not-yet, get-off-here, get-off-next, show-ticket]

stuck-taxi-wrong-way:
  en: This does not look right. Could you check the address again?
  ko: 여기가 아닌 것 같아요. 주소를 다시 확인해 주시겠어요?
  category: stuck
  situation: taxi
  answers: ["yes", right-here, not-yet, already-passed]

stuck-left-on-train:
  en: I left something on the train. Please help me find it.
  ko: 열차에 물건을 두고 내렸어요. 찾는 것 좀 도와주세요
  category: stuck
  situation: train
  answers: [will-call, wait-a-moment, show-ticket, go-to-lost-and-found, follow-me]

stuck-left-on-bus:
  en: I left something on the bus. Could you call the bus company?
  ko: 버스에 물건을 두고 내렸어요. 버스 회사에 전화해 주시겠어요?
  category: stuck
  situation: bus
  answers: [will-call, wait-a-moment, show-ticket, go-to-counter]

stuck-left-in-taxi:
  en: I left something in a taxi. Could you help me reach the driver?
  ko: 택시에 물건을 두고 내렸어요. 기사님께 연락해 주시겠어요?
  category: stuck
  situation: taxi
  answers: [will-call, wait-a-moment, not-sure]

stuck-wrong-terminal:
  en: I am at the wrong terminal. How do I get to the one on my ticket?
  ko: 터미널을 잘못 왔어요. 표에 적힌 곳은 어떻게 가나요?
  category: stuck
  situation: directions
  answers: [upstairs, downstairs, straight-ahead, follow-me, go-to-counter, take-taxi]

stuck-wrong-station:
  en: I am at the wrong station. Can I change to a train from here?
  ko: 역을 잘못 왔어요. 여기서 출발하는 표로 바꿀 수 있나요?
  category: stuck
  situation: tickets
  answers: ["yes", "no", standing-only, sold-out, go-to-counter]

stuck-explain-fare:
  en: The fare is higher than I expected. Please give me an itemized receipt.
  ko: 요금이 생각보다 많이 나왔어요. 내역이 나온 영수증 주세요
  category: stuck
  situation: taxi
  answers: ["yes", includes-toll, includes-night-surcharge, will-correct-fare]
