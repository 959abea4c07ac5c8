# Airport, intercity and express buses. A boarding step includes the wait.

icn-t1-to-bus:
  steps:
    to-bus:
      type: walk
      scope: line
      instruction: { en: Go to a bus ticket counter on 1F, ko: 1층 버스 매표소로 가세요 }
      checks:
        - { en: Indoor counters are by doors 4 and 9, ko: "실내 매표소는 4번, 9번 출입구 옆이에요" }
        - { en: "Buy first, then go outside to the bays", ko: 표부터 사고 밖의 승차장으로 가세요 }
      sign: &bus-tickets-sign { en: BUS TICKETS, ko: 버스매표소 }
      phrase: way-to-bus-tickets
      minutes: [2, 5]
  sources: [nadri-airport-guide]

icn-t2-to-bus:
  steps:
    to-bus:
      type: walk
      scope: line
      instruction:
        en: Go down to the bus ticket hall on B1
        ko: 지하 1층 버스 매표소로 내려가세요
      checks:
        - en: The counter is past the round rail desk
          ko: 매표소는 둥근 철도 안내 데스크 뒤쪽이에요
      sign: { en: BUS TICKETS, ko: 버스매표소 }
      phrase: way-to-bus-tickets
      minutes: [3, 7]
      floors: [1F, B1]
      pins: [from]
      pinLabel: { en: "Bus tickets, B1", ko: "매표소, 지하 1층" }
  sources: [nadri-airport-guide]

airport-bus-boarding:
  steps:
    buy:
      type: buy
      instruction: { en: "Buy a ticket to {to}", ko: "{to}까지 가는 표를 사세요" }
      checks:
        - { en: "{line} is the one you need", ko: "{line} 표인지 확인하세요" }
      sign: *bus-tickets-sign
      phrase: line-ticket
      minutes: [2, 5]
      payment: bus-ticket
      chargesFare: true
    board:
      type: board
      scope: line
      instruction: { en: "Wait at bay {bay}", ko: "{bay}번 승차장에서 기다리세요" }
      checks:
        - &ticket-bay-check { en: Check the bay on your ticket, ko: 표의 승차장을 확인하세요 }
        - en: Tell staff your stop, and keep the bag tag
          ko: 내릴 곳을 말하고 수하물표를 받으세요
      sign: { en: Airport Bus, ko: 공항버스, variant: bay }
      boardingPoint: { en: "Bay {bay}", ko: "{bay}번 승차장" }
      phrase: is-bay
      minutes: [5, 20]
      pins: [from]
      pinLabel: { en: Bus bays, ko: 버스 승차장 }
  sources: [nadri-airport-guide]

airport-bus:
  steps:
    ride:
      type: ride
      instruction: { en: "Ride to {to}", ko: "{to}까지 타고 가세요" }
      phrase: tell-me-at
      pins: [to]
    exit:
      type: exit
      scope: line
      instruction: &exit-instruction { en: Get off and collect your bags, ko: 내려서 짐을 찾으세요 }
      checks:
        - &belongings-check { en: Leave nothing on your seat, ko: 자리의 소지품을 챙기세요 }
      phrase: unload-bag
      minutes: [1, 3]

intercity-bus-boarding:
  steps:
    buy:
      type: buy
      instruction: { en: "Buy a ticket to {to}", ko: "{to}까지 가는 표를 사세요" }
      checks:
        - en: The ticket shows your time, bay and seat
          ko: 표에서 시각, 승차홈, 좌석을 확인하세요
      sign: *bus-tickets-sign
      phrase: ticket-to
      minutes: [2, 5]
      payment: bus-ticket
      chargesFare: true
      bookingSource: txbus-booking
    board:
      type: board
      scope: line
      instruction: { en: "Wait at bay {bay}", ko: "{bay}번 승차장에서 기다리세요" }
      checks:
        - *ticket-bay-check
        - { en: Use the restroom before you board, ko: 화장실은 미리 다녀오세요 }
      sign: { en: Bus, ko: 버스, variant: bay }
      boardingPoint: { en: "Bay {bay}", ko: "{bay}번 승차장" }
      phrase: is-my-bus
      minutes: [5, 30]

intercity-bus:
  steps:
    ride:
      type: ride
      instruction: { en: "Ride to {to}", ko: "{to}까지 타고 가세요" }
      phrase: tell-me-at
      pins: [to]
    exit:
      type: exit
      scope: line
      instruction: *exit-instruction
      checks:
        - *belongings-check
      phrase: unload-bag
      minutes: [1, 3]

to-gyeongbu-hall:
  steps:
    to-bus-hall:
      type: transfer
      scope: line
      instruction:
        en: Tap out and follow the Gyeongbu Line signs
        ko: 카드를 찍고 나가 경부선 표지판을 따라가세요
      checks:
        - en: Central City (Honam Line) is another hall, for other cities
          ko: 센트럴시티(호남선)에서는 다른 지역행 버스가 출발해요
      sign: { en: Gyeongbu Line, ko: 경부선 }
      phrase: way-to-place
      minutes: [7, 12]
      pins: [from]
  sources: [korea-experience-central-city]

to-central-city:
  steps:
    to-central-city:
      type: transfer
      scope: line
      instruction:
        en: Tap out and follow the Honam Line signs to Central City
        ko: 카드를 찍고 나가 호남선 표지판을 따라 센트럴시티로 가세요
      checks:
        - en: The Gyeongbu Line hall is next door, for other cities
          ko: 옆 건물인 경부선 터미널에서는 다른 지역행 버스가 출발해요
      sign: { en: Honam Line, ko: 호남선 }
      phrase: way-to-place
      minutes: [7, 12]
      pins: [from]
  sources: [korea-experience-central-city]

to-dong-seoul:
  steps:
    to-bus-hall:
      type: transfer
      scope: line
      instruction:
        en: Tap out and follow the signs to Dong Seoul Bus Terminal
        ko: 카드를 찍고 나가 동서울터미널로 가세요
      checks:
        - en: A move to a temporary terminal is planned, so read the notices
          ko: 임시 터미널로 옮길 예정이니 안내문을 확인하세요
      sign: { en: Dong Seoul Bus Terminal, ko: 동서울종합터미널 }
      phrase: way-to-place
      minutes: [5, 10]
      pins: [from]
  sources: [korea-experience-bus-booking]

express-bus-boarding:
  steps:
    buy:
      type: buy
      instruction: { en: "Buy a ticket to {to}", ko: "{to}까지 가는 표를 사세요" }
      checks:
        - en: The fare is an estimate. It depends on the class, and rises from 22:00
          ko: 요금은 추정치예요. 등급마다 다르고 22시부터 할증돼요
        - en: Foreign cards often fail on the booking site
          ko: 예매 사이트에서는 해외 카드가 안 될 때가 많아요
      sign: { en: Tickets, ko: 매표소 }
      phrase: ticket-to
      minutes: [3, 10]
      payment: bus-ticket
      chargesFare: true
      bookingSource: kobus-booking
    board:
      type: board
      scope: line
      instruction: { en: Board at the bay printed on your ticket, ko: 표에 적힌 승차홈에서 타세요 }
      checks:
        - { en: Large bags go in the hold, ko: 큰 짐은 짐칸에 실으세요 }
        - { en: Scan your ticket just inside the door, ko: 버스 문 안쪽 단말기에 표를 찍으세요 }
      sign: { en: Bay, ko: 승차홈 }
      phrase: is-my-bus
      minutes: [5, 30]
  sources: [korea-experience-bus-booking]
