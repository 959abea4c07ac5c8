# The Airport Railroad (AREX) from Incheon and Gimpo.

icn-t1-to-rail:
  steps:
    walk-to-rail:
      type: walk
      scope: line
      instruction: &go-down-b1
        en: Go down to B1 and follow the Airport Railroad signs
        ko: 지하 1층으로 내려가 공항철도 표지판을 따라가세요
      checks:
        - en: Head for the middle of the hall, by doors 7 and 8
          ko: 입국장 가운데 7·8번 출입구 쪽으로 가세요
        - en: Yours is the {line}. Facing the Transportation Center, All-Stop is left and Express is right
          ko: "{line|을/를} 타세요. 교통센터를 바라보고 왼쪽이 일반, 오른쪽이 직통이에요"
      sign: { en: Airport Railroad, ko: 공항철도 }
      phrase: way-to-arex
      minutes: [7, 10]
      floors: [1F, B1]
      pins: [from, hub]
      pinLabel: &airport-railroad-b1
        en: Airport Railroad, B1 Transportation Center
        ko: 공항철도, 지하 1층 교통센터
  stepFreeNote:
    en: "Terminal 1: elevator to B1. Platform elevator not confirmed."
    ko: "제1터미널: 지하 1층까지 엘리베이터 있음. 승강장은 미확인."
  sources: [nadri-airport-guide]

icn-t2-to-rail:
  steps:
    walk-to-rail:
      type: walk
      scope: line
      instruction: *go-down-b1
      checks:
        - en: In the arrivals hall the signs say Rail, Bus
          ko: 입국장 표지판에는 ‘철도, 버스’라고 적혀 있어요
        - en: Yours is the {line}. All-Stop gates are blue and Express gates are orange
          ko: "{line|을/를} 타세요. 파란색 개찰구는 일반, 주황색은 직통이에요"
      sign: { en: Airport Railroad, ko: 공항철도 }
      phrase: way-to-arex
      minutes: [5, 10]
      floors: [1F, B1]
      pins: [from, hub]
      pinLabel: *airport-railroad-b1
  stepFreeNote:
    en: "Terminal 2: elevators to the platform not confirmed."
    ko: "제2터미널: 승강장 엘리베이터 미확인."
  sources: [nadri-airport-guide]

express-train:
  steps:
    buy-express:
      type: buy
      instruction:
        en: Buy an Express ticket at an orange machine
        ko: 주황색 발매기에서 직통열차 표를 사세요
      checks:
        - en: Trains are about 40 minutes apart, and the ticket is for one of them only
          ko: 열차는 약 40분 간격이고, 표에 적힌 열차만 탈 수 있어요
        - en: Swap a reseller's voucher for a ticket before the gate
          ko: 여행사 바우처는 먼저 승차권으로 바꾸세요
      sign: { en: Express Train Tickets, ko: 직통열차 표 사는 곳 }
      phrase: express-ticket
      minutes: [3, 5]
      payment: express-ticket
      chargesFare: true
      bookingSource: arex-booking
      pins: [from]
      pinLabel: { en: "Express ticket machines, B1", ko: "직통열차 발매기, 지하 1층" }
    express-gate:
      type: board
      instruction:
        en: Scan your QR code at the orange gate
        ko: 주황색 개찰구에 QR 코드를 찍으세요
      checks:
        - { en: The blue gates are for the All-Stop train, ko: 파란색 개찰구는 일반열차용이에요 }
        - { en: Be on the platform 3 minutes early, ko: 출발 3분 전까지 승강장에 가세요 }
      sign: { en: Express Train, ko: 직통열차 }
      phrase: is-express-gate
      minutes: [5, 40]
      floors: [B1, B4]
      payment: express-gate
    ride:
      type: ride
      instruction: { en: "Ride to {to}, the last stop", ko: "종착역인 {to}까지 타고 가세요" }
      checks:
        - { en: Take the car and seat on your ticket, ko: 표에 적힌 호차와 좌석에 앉으세요 }
      sign: { en: "For {toward}", ko: "{toward} 방면", variant: platform }
      phrase: train-to
      pins: [from, to]
  stepFreeNote:
    en: "Express: wheelchair seats sold on site only."
    ko: "직통열차: 휠체어석은 현장 판매."
  sources: [nadri-airport-guide]

all-stop-gate:
  steps:
    buy-tmoney:
      type: buy
      scope: line
      instruction:
        en: Buy a preloaded T-money card at a station machine
        ko: 역 발매기에서 충전된 티머니 카드를 사세요
      checks:
        - en: Buy one per person. Its credit covers this ride, and you keep the rest
          ko: 한 사람에 한 장씩 사세요. 이번 요금은 충전액으로 내고, 남은 돈은 계속 쓸 수 있어요
        - { en: Skip this if you have a loaded T-money card, ko: 충전된 티머니가 있으면 건너뛰세요 }
      sign: { en: T-money, ko: 티머니 }
      phrase: buy-tmoney
      minutes: [3, 5]
      payment: preloaded-tmoney
      pins: [from]
      pinLabel: { en: "T-money machines, B1", ko: "티머니 발매기, 지하 1층" }
    tap-in:
      type: board
      scope: line
      instruction:
        en: Tap your T-money at the blue All-Stop gate
        ko: 파란색 일반열차 개찰구에 티머니를 찍으세요
      checks:
        - { en: The orange gates are for the Express train, ko: 주황색 개찰구는 직통열차용이에요 }
        - en: A Climate Card cannot be used to board here
          ko: 기후동행카드로는 여기서 탈 수 없어요
      sign: { en: All stop Train, ko: 일반열차 }
      phrase: is-all-stop-gate
      minutes: [4, 12]
      payment: tmoney-gate
      chargesFare: true
  sources: [nadri-airport-guide]

all-stop-train:
  steps:
    ride:
      type: ride
      instruction: { en: "Ride to {to}", ko: "{to}까지 타고 가세요" }
      sign: { en: "For {toward}", ko: "{toward} 방면", variant: platform }
      phrase: train-to
      pins: [from, to]

gmp-to-rail:
  steps:
    walk-to-rail:
      type: walk
      scope: line
      instruction: &walk-to-gimpo-station
        en: Follow the Subway signs to Gimpo Airport Station
        ko: 지하철 표지판을 따라 김포공항역으로 가세요
      checks:
        - en: "Several lines meet here. Yours: {line}"
          ko: 여러 노선이 지나요. {line} 표지판을 찾으세요
      sign: { en: Subway, ko: 지하철 }
      phrase: way-to-line
      minutes: [10, 15]
      pins: [from, hub]
  stepFreeNote: &gimpo-elevators
    en: "Gimpo: elevators near Exits 3 and 4. Terminal passage not confirmed."
    ko: "김포공항역: 3·4번 출구 근처 엘리베이터. 청사 통로는 미확인."
  sources: [guide-h-gimpo]

gmp-to-arex:
  steps:
    walk-to-rail:
      type: walk
      scope: line
      instruction: *walk-to-gimpo-station
      checks:
        - en: Several lines meet here. Yours is the Airport Railroad (AREX), in blue
          ko: 여러 노선이 지나요. 파란색 공항철도 표지판을 찾으세요
      sign: { en: Subway, ko: 지하철 }
      phrase: way-to-arex
      minutes: [10, 15]
      pins: [from, hub]
  stepFreeNote: *gimpo-elevators
  sources: [guide-h-gimpo]

arex-single-ticket:
  steps:
    buy-single:
      type: buy
      instruction:
        en: Buy a single ticket to {ticketStop}
        ko: "{ticketStop}까지 가는 1회용 교통카드를 사세요"
      checks:
        - en: Skip this if you have a loaded T-money card
          ko: 충전된 티머니가 있으면 건너뛰세요
        - en: A {fare:single-ticket-deposit} deposit is added. Get it back at a refund machine after the exit gate
          ko: 보증금 {fare:single-ticket-deposit}이 붙어요. 도착역 환급기에서 돌려받으세요
      sign: { en: Tickets, ko: 표 사는 곳 }
      phrase: single-ticket
      minutes: [2, 5]
      payment: arex-single-ticket
      chargesFare: true
