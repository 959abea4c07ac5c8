# The Phrases tab, in display order within each situation.

hello:
  en: Hello.
  ko: 안녕하세요
  category: general
  situation: basics

thank-you:
  en: Thank you.
  ko: 감사합니다
  category: general
  situation: basics

could-you-help:
  en: Excuse me, could you help me?
  ko: 실례지만 좀 도와주시겠어요?
  category: general
  situation: basics

no-korean:
  en: Sorry, I do not speak Korean.
  ko: 죄송하지만 한국어를 못해요
  category: general
  situation: basics

anyone-speak-english:
  en: Does anyone here speak English?
  ko: 영어 하시는 분 계신가요?
  category: general
  situation: basics
  answers: ["yes", "no", wait-a-moment, follow-me]

write-it-down:
  en: Could you write it down?
  ko: 적어 주시겠어요?
  category: general
  situation: basics

borrow-phone:
  en: May I use your phone for one call?
  ko: 전화 한 통만 쓸 수 있을까요?
  category: general
  situation: basics
  answers: ["yes", "no", will-call]

charge-phone:
  en: Where can I charge my phone?
  ko: 휴대폰은 어디에서 충전할 수 있나요?
  category: general
  situation: basics
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

find-information-desk:
  en: Where is the information desk?
  ko: 안내 데스크가 어디예요?
  category: general
  situation: directions
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

find-restroom:
  en: Where is the toilet (restroom)?
  ko: 화장실이 어디예요?
  category: general
  situation: directions
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

find-airport-railroad:
  en: Where do I board the Airport Railroad (AREX)?
  ko: 공항철도는 어디에서 타나요?
  category: general
  situation: directions
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

find-subway-station:
  en: Where is the nearest subway station?
  ko: 가까운 지하철역이 어디예요?
  category: general
  situation: directions
  answers: [straight-ahead, to-the-left, to-the-right, other-side, downstairs, follow-me]

find-lockers:
  en: Where are the luggage lockers?
  ko: 물품보관함이 어디예요?
  category: general
  situation: directions
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

show-on-map:
  en: Could you show me where we are on the map?
  ko: 여기가 어디인지 지도에서 짚어 주시겠어요?
  category: general
  situation: directions

walking-distance:
  en: Can I walk there from here?
  ko: 여기서 걸어갈 수 있나요?
  category: general
  situation: directions
  answers: ["yes", take-taxi, not-sure]

find-ticket-counter:
  en: Where is the ticket counter?
  ko: 매표소가 어디예요?
  category: general
  situation: tickets
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

earliest-ticket:
  en: A ticket for the earliest departure, please.
  ko: 제일 빨리 출발하는 표로 주세요
  category: general
  situation: tickets
  answers: ["yes", sold-out, finished-today, use-machine]

seats-together:
  en: Can we have seats next to each other?
  ko: 붙어 있는 자리로 주실 수 있나요?
  category: general
  situation: tickets
  answers: ["yes", "no"]

collect-booked-ticket:
  en: I booked online. Please print my ticket.
  ko: 인터넷으로 예매했어요. 발권해 주세요
  category: general
  situation: tickets
  answers: ["yes", use-machine, go-to-counter]

change-ticket:
  en: Can I change this ticket to a later time?
  ko: 이 표를 더 늦은 시간으로 바꿀 수 있나요?
  category: general
  situation: tickets
  answers: ["yes", "no", sold-out, go-to-counter]

refund-ticket:
  en: I would like a refund for this ticket.
  ko: 이 표를 환불하고 싶어요
  category: general
  situation: tickets
  answers: ["yes", "no", go-to-counter]

help-with-machine:
  en: Could you help me use this machine?
  ko: 이 기계 사용하는 것 좀 도와주시겠어요?
  category: general
  situation: tickets
  answers: ["yes", wait-a-moment, go-to-counter]

foreign-card-accepted:
  en: Can I pay with a foreign card?
  ko: 해외 카드로 결제되나요?
  category: general
  situation: payment
  answers: ["yes", cash-only, go-to-counter]

cash-accepted:
  en: Can I pay in cash?
  ko: 현금으로 내도 되나요?
  category: general
  situation: payment
  answers: ["yes", card-only, go-to-counter]

show-price:
  en: How much is it? Please show me the number.
  ko: 얼마예요? 숫자로 보여 주세요
  category: general
  situation: payment

one-tmoney-card:
  en: One T-money card, please.
  ko: 티머니 카드 하나 주세요
  category: general
  situation: payment
  answers: ["yes", sold-out, cash-only, use-machine]

top-up-with-cash:
  en: Please top up my transit card with this cash.
  ko: 이 돈만큼 교통카드 충전해 주세요
  category: general
  situation: payment
  answers: ["yes", use-machine]

check-balance:
  en: Could you check my transit card balance?
  ko: 교통카드 잔액 좀 확인해 주시겠어요?
  category: general
  situation: payment
  answers: ["yes", use-machine]

refund-balance:
  en: Can you refund my T-money balance?
  ko: 티머니 잔액 환불되나요?
  category: general
  situation: payment
  answers: ["yes", "no", go-to-counter]

find-global-atm:
  en: Where is an ATM that takes foreign cards?
  ko: 해외 카드 되는 ATM이 어디에 있나요?
  category: general
  situation: payment
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

find-deposit-refund:
  en: Where is the deposit refund machine?
  ko: 보증금 환급기가 어디에 있나요?
  category: general
  situation: payment
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

train-matches-ticket:
  en: Is this the train on my ticket?
  ko: 이 표로 이 열차 타는 게 맞나요?
  category: general
  situation: train
  answers: ["yes", "no", next-one, other-side]

find-my-seat:
  en: Could you show me my seat?
  ko: 제 자리가 어디인지 알려 주시겠어요?
  category: general
  situation: train
  answers: [right-here, straight-ahead, other-side, follow-me]

this-is-my-seat:
  en: Excuse me, I think this is my seat.
  ko: 실례지만 여기 제 자리인 것 같아요
  category: general
  situation: train

train-to-seoul-station:
  en: Does this train go all the way to Seoul Station?
  ko: 이 열차 서울역까지 가나요?
  category: general
  situation: train
  answers: ["yes", "no", next-one, other-side]

train-to-airport:
  en: Does this train go all the way to Incheon Airport?
  ko: 이 열차 인천공항까지 가나요?
  category: general
  situation: train
  answers: ["yes", "no", next-one, other-side]

is-express-subway:
  en: Is this subway train an express?
  ko: 이 열차 급행인가요?
  category: general
  situation: train
  answers: ["yes", "no", not-sure]

stow-suitcase:
  en: Where can I put my suitcase?
  ko: 캐리어는 어디에 두면 되나요?
  category: general
  situation: train
  answers: [right-here, straight-ahead, follow-me]

let-me-off:
  en: Excuse me, I am getting off.
  ko: 잠시만요, 내릴게요
  category: general
  situation: train

bus-matches-ticket:
  en: Is this the bus on my ticket?
  ko: 이 표로 이 버스 타는 게 맞나요?
  category: general
  situation: bus
  answers: ["yes", "no", next-one, follow-me]

find-night-bus:
  en: Where do I board the night bus?
  ko: 심야버스는 어디에서 타나요?
  category: general
  situation: bus
  answers: [right-here, to-the-left, to-the-right, downstairs, follow-me, finished-today]

open-luggage-hold:
  en: Could you open the luggage hold?
  ko: 짐칸 좀 열어 주시겠어요?
  category: general
  situation: bus
  answers: ["yes", wait-a-moment]

bag-in-hold:
  en: Wait, please. My bag is still in the hold.
  ko: 잠시만요, 짐칸에 제 가방이 있어요
  category: general
  situation: bus

tell-me-my-stop:
  en: Please tell me when we reach the stop on my ticket.
  ko: 표에 적힌 정류장에 도착하면 알려 주세요
  category: general
  situation: bus
  answers: ["yes", get-off-here, get-off-next, already-passed]

is-this-my-stop:
  en: Do I get off here? This is my ticket.
  ko: 제 표인데요, 여기서 내리면 되나요?
  category: general
  situation: bus
  answers: [get-off-here, get-off-next, not-yet, already-passed]

stops-at-rest-area:
  en: Does this bus stop at a rest area?
  ko: 이 버스 휴게소에 들르나요?
  category: general
  situation: bus
  answers: ["yes", "no"]

rest-stop-departure:
  en: What time do we leave? Please show me the number.
  ko: 몇 시에 출발하나요? 숫자로 보여 주세요
  category: general
  situation: bus

find-taxi-stand:
  en: Where is the taxi stand?
  ko: 택시 승강장이 어디예요?
  category: general
  situation: taxi
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

call-me-a-taxi:
  en: Could you call a taxi for me?
  ko: 택시 좀 불러 주시겠어요?
  category: general
  situation: taxi
  answers: ["yes", "no", wait-a-moment]

estimate-taxi-fare:
  en: About how much will it be, with tolls?
  ko: 통행료 포함해서 얼마쯤 나올까요?
  category: general
  situation: taxi

turn-on-meter:
  en: Please turn on the meter.
  ko: 미터기 켜고 가 주세요
  category: general
  situation: taxi

open-trunk:
  en: Could you open the trunk?
  ko: 트렁크 좀 열어 주시겠어요?
  category: general
  situation: taxi

stop-here:
  en: Please stop here.
  ko: 여기서 세워 주세요
  category: general
  situation: taxi

receipt-please:
  en: A receipt, please.
  ko: 영수증 주세요
  category: general
  situation: taxi

find-elevator:
  en: Where is the elevator (lift)?
  ko: 엘리베이터가 어디예요?
  category: general
  situation: accessibility
  answers: [straight-ahead, to-the-left, to-the-right, other-side, follow-me]

way-without-stairs:
  en: Is there a way without stairs?
  ko: 계단 없이 가는 길이 있나요?
  category: general
  situation: accessibility
  answers: [follow-me, straight-ahead, other-side, "no", not-sure]

wheelchair-boarding:
  en: Can I board with a wheelchair?
  ko: 휠체어로 탈 수 있나요?
  category: general
  situation: accessibility
  answers: ["yes", "no", next-one, wait-a-moment]

wheelchair-ramp:
  en: I need a wheelchair ramp to get on and off.
  ko: 타고 내릴 때 휠체어 발판이 필요해요
  category: general
  situation: accessibility
  answers: ["yes", wait-a-moment, follow-me]

open-wide-gate:
  en: Could you open the wide gate?
  ko: 넓은 개찰구 좀 열어 주시겠어요?
  category: general
  situation: accessibility
  answers: ["yes", wait-a-moment, follow-me]

find-accessible-restroom:
  en: Where is the accessible toilet (restroom)?
  ko: 장애인 화장실이 어디예요?
  category: general
  situation: accessibility
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

hard-of-hearing:
  en: I cannot hear well. Please type it on my phone.
  ko: 소리를 잘 못 들어요. 휴대폰에 글로 써 주세요
  category: general
  situation: accessibility

low-vision:
  en: I cannot see well. Please guide me to where I board.
  ko: 앞이 잘 안 보여요. 타는 곳까지 안내해 주세요
  category: general
  situation: accessibility

call-ambulance:
  en: Please call an ambulance (119).
  ko: 119 구급차 좀 불러 주세요
  category: general
  situation: emergency

call-police:
  en: Please call the police (112).
  ko: 112에 신고해 주세요
  category: general
  situation: emergency

need-hospital:
  en: I feel sick. I need a doctor.
  ko: 몸이 아파요. 병원에 가야 해요
  category: general
  situation: emergency
  answers: [will-call, wait-a-moment, follow-me]

find-pharmacy:
  en: Where is the nearest pharmacy?
  ko: 가까운 약국이 어디예요?
  category: general
  situation: emergency
  answers: [straight-ahead, to-the-left, to-the-right, upstairs, downstairs, follow-me]

missing-child:
  en: I cannot find my child. Please help.
  ko: 아이를 잃어버렸어요. 도와주세요
  category: general
  situation: emergency

lost-passport:
  en: I lost my passport. Where is the police station?
  ko: 여권을 잃어버렸어요. 경찰서가 어디예요?
  category: general
  situation: emergency
  answers: [straight-ahead, to-the-left, to-the-right, follow-me, will-call]

lost-wallet:
  en: I lost my wallet.
  ko: 지갑을 잃어버렸어요
  category: general
  situation: emergency
  answers: [go-to-lost-and-found, will-call, follow-me]
