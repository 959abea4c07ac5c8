# KTX and other long-distance trains.

train-reservation:
  steps:
    reserve:
      type: reserve
      omitsHub: true
      instruction: &reserve-instruction
        en: Reserve a seat from {from} to {to}
        ko: "{from}에서 {to}까지 가는 표를 예매하세요"
      checks:
        - en: Pick a train at least 2½ hours from now
          ko: 적어도 2시간 30분 뒤에 출발하는 열차를 고르세요
        - en: The ticket must start at {from}. A search can mix in Suseo and other stations
          ko: 수서 등 다른 역도 함께 검색되니 출발역이 {from}인지 확인하세요
      phrase: train-ticket
      minutes: [3, 5]
      payment: korail-online
      chargesFare: true
      bookingSource: korail-booking

city-train-reservation:
  steps:
    reserve:
      type: reserve
      instruction: *reserve-instruction
      checks:
        - en: Pick a train at least 100 minutes from now
          ko: 적어도 1시간 40분 뒤에 출발하는 열차를 고르세요
      phrase: train-ticket
      minutes: [3, 5]
      payment: korail-online
      chargesFare: true
      bookingSource: korail-booking

train-counter:
  steps:
    buy:
      type: buy
      instruction:
        en: Buy a ticket to {to} at the counter
        ko: 창구에서 {to}까지 가는 표를 사세요
      checks:
        - en: If seats are sold out, ask for a standing ticket
          ko: 좌석이 매진이면 입석이 있는지 물어보세요
        - { en: "The ticket must start at {from}", ko: "출발역이 {from}인지 확인하세요" }
      sign: { en: Tickets, ko: 표사는 곳 }
      phrase: train-ticket
      minutes: [5, 10]
      payment: korail-counter
      chargesFare: true
      bookingSource: korail-booking

express-to-train-hall:
  steps:
    to-trains:
      type: transfer
      scope: line
      instruction:
        en: Take the elevators up to the train hall on 2F
        ko: 엘리베이터를 타고 2층 기차 대합실로 올라가세요
      checks:
        - en: Keep your Express ticket for the gate on B3
          ko: 지하 3층 개찰구를 지날 때까지 직통열차 표를 갖고 계세요
        - en: Do not follow the signs to Lines 1 and 4
          ko: 1·4호선 환승 표지판은 따라가지 마세요
      phrase: way-to-trains
      minutes: [10, 20]
      floors: [B7, 2F]
      pins: [from]
  stepFreeNote:
    en: "Seoul Station: elevators from B7."
    ko: "서울역: 지하 7층부터 엘리베이터 있음."
  sources: [horang-transit-guide]

subway-to-train-hall:
  steps:
    to-trains:
      type: transfer
      scope: line
      instruction:
        en: Tap out and follow the signs to the train hall
        ko: 카드를 찍고 나가 기차 대합실로 가세요
      checks:
        - en: A subway card or ticket is not valid on this train
          ko: 지하철 카드나 표로는 이 열차를 탈 수 없어요
      phrase: way-to-trains
      minutes: [5, 12]
      pins: [from]

bus-to-train-hall:
  steps:
    to-trains:
      type: transfer
      scope: line
      instruction:
        en: Walk into {from} and find the departure board
        ko: "{from}에 들어가 출발 전광판을 찾으세요"
      checks:
        - en: If the bus ran late, change your ticket at the counter
          ko: 버스가 늦었다면 창구에서 표를 바꾸세요
      phrase: way-to-trains
      minutes: [3, 8]
      pins: [from]

train:
  steps:
    board:
      type: board
      scope: line
      instruction:
        en: Find your train number on the board and go to its platform
        ko: 전광판에서 열차 번호를 찾아 타는 곳으로 가세요
      checks:
        - en: Your ticket gives the car (호차) and seat (좌석)
          ko: 표에서 호차와 좌석을 확인하세요
        - en: A screenshot or a receipt is not a ticket
          ko: 캡처 화면이나 영수증은 승차권이 아니에요
      sign: { en: Tracks, ko: 타는 곳 }
      phrase: way-to-my-train
      minutes: [5, 25]
      pins: [from]
    ride:
      type: ride
      instruction: { en: "Ride to {to}", ko: "{to}까지 타고 가세요" }
      checks:
        - en: Set an alarm for 10 minutes before you arrive
          ko: 도착 10분 전에 알람을 맞춰 두세요
      phrase: train-to
      pins: [from, to]
    exit:
      type: exit
      scope: stop
      instruction:
        en: Get off at {to} and follow the exit signs
        ko: "{to}에서 내려 나가는 곳으로 가세요"
      checks:
        - en: Take your bags from the racks between the cars
          ko: 객차 사이 보관대에 둔 짐을 챙기세요
      sign: { en: Way Out, ko: 나가는 곳 }
      phrase: way-to-taxis
      minutes: [3, 5]
      pins: [to]
  stepFreeNote:
    en: "Train: step-free boarding not confirmed. Ask staff."
    ko: "기차: 계단 없는 승차 미확인. 직원에게 문의."
  sources: [go2busan-ktx-booking]
