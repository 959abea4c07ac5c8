express-bus:
  topic: express_bus
  title: { en: Express buses, ko: 고속버스 }
  summary: { en: "Terminals, classes and rest stops", ko: "터미널, 좌석 등급, 휴게소 안내" }
  sections:
    - heading: { en: When the bus is better, ko: 버스가 더 나을 때 }
      body:
        en: |-
          From Incheon Airport, a direct bus saves you from carrying bags through Seoul. It is also the way to Sokcho, which has no KTX, and the backup when trains sell out.
          Traffic can add time, above all on weekends and holidays. Take the train if you must arrive on time.
          Fares rose in autumn 2026. These are for one adult and start at deluxe class by day. The top of a range is an estimate for premium class at night.
        ko: |-
          인천공항에서 바로 가는 버스를 타면 짐을 들고 서울을 거치지 않아도 돼요. KTX가 없는 속초에 갈 때나 열차가 매진됐을 때도 좋아요.
          주말과 공휴일에는 길이 막혀 더 걸릴 수 있어요. 시간을 꼭 맞춰야 한다면 열차를 타세요.
          요금은 2026년 가을 인상 후의 어른 1명 기준이에요. 최저액은 주간 우등, 최고액은 심야 프리미엄 추정치예요.
      ranges:
        - label: { en: Incheon Airport to Busan, ko: 인천공항에서 부산까지 }
          fare: bus-busan
        - label: { en: Incheon Airport to Daejeon, ko: 인천공항에서 대전까지 }
          fare: bus-daejeon
        - label: { en: Incheon Airport to Sokcho, ko: 인천공항에서 속초까지 }
          fare: bus-sokcho

    - heading: { en: Express or intercity, ko: 고속버스와 시외버스 }
      body:
        en: |-
          Korea has two bus networks. Express buses (고속) run from city to city. Intercity buses (시외) may stop in towns on the way, so your stop may not be the last.
          Each has its own booking sites. If one shows no bus, try the other.
          A city can have a terminal for each, as Jeonju and Sokcho do. Read the full terminal name on your ticket.
        ko: |-
          장거리 버스는 두 종류예요. 고속버스는 도시와 도시를 바로 잇고, 시외버스는 중간에 서기도 해서 내릴 곳이 종점이 아닐 수 있어요.
          예매 사이트도 서로 달라요. 한쪽에 버스가 없으면 다른 쪽에서 찾아보세요.
          전주와 속초처럼 터미널이 따로 있는 도시도 있어요. 표에 적힌 터미널 이름을 끝까지 확인하세요.

    - heading: { en: Find the right Seoul terminal, ko: 서울의 터미널 찾기 }
      body:
        en: |-
          Two terminals share Express Bus Terminal Station, on Lines 3, 7 and 9.
          Follow 경부선 (Gyeongbu) for Busan, Daegu, Daejeon, Gyeongju, Gangneung and Sokcho.
          Follow 호남선 (Honam, or Central City) for Jeonju, Gwangju and Yeosu.
          Dong Seoul Terminal is elsewhere, at Gangbyeon on Line 2. So is Nambu Terminal, on Line 3.
        ko: |-
          3·7·9호선 고속터미널역에는 터미널이 두 곳 있어요.
          부산, 대구, 대전, 경주, 강릉, 속초행은 ‘경부선’ 표지판을 따라가세요.
          전주, 광주, 여수행은 ‘호남선’(센트럴시티) 표지판을 따라가세요.
          동서울터미널(2호선 강변역)과 남부터미널(3호선)은 다른 곳에 있어요.

    - heading: { en: Buy at the counter, ko: 매표소에서 사기 }
      body:
        en: |-
          The counter is the surest place to use a foreign card. Carry cash as a backup.
          Two cities are called Gwangju. The big one in the south is 광주(유·스퀘어). 광주(경기) is near Seoul.
          Before you walk away, check the time (출발시간), bay (승차홈) and seat (좌석) on your ticket.
        ko: |-
          해외 카드는 매표소에서 쓰는 것이 가장 확실해요. 만일에 대비해 현금도 챙기세요.
          광주는 두 곳이에요. 남쪽의 대도시는 ‘광주(유·스퀘어)’, 서울 근처는 ‘광주(경기)’예요.
          매표소를 떠나기 전에 표의 출발 시간, 승차홈, 좌석을 확인하세요.
      phrases: [earliest-ticket]

    - heading: { en: Book online, ko: 온라인으로 예매하기 }
      body:
        en: |-
          Kobus lists express buses. TxBus and Bustago list intercity buses. Use them to check times and free seats.
          Foreign cards often fail on these sites. If yours does, buy at the terminal. Korea's tourism office also lists the resellers Klook and Hanpass.
          Some bookings must be printed at the terminal before you board, so read your confirmation.
        ko: |-
          고속버스는 코버스, 시외버스는 티머니 시외버스와 버스타고에서 시간과 남은 좌석을 확인하세요.
          이 사이트들은 해외 카드 결제가 안 될 때가 많아요. 그럴 때는 터미널에서 사세요. 한국관광공사는 판매 대행사인 클룩과 한패스도 안내해요.
          타기 전에 터미널에서 발권해야 하는 경우도 있으니 예매 확인 내용을 읽어 보세요.
      phrases: [collect-booked-ticket]
      bookingSources: [kobus-booking, txbus-booking, bustago-booking]

    - heading: { en: Three classes, ko: 세 가지 등급 }
      body:
        en: |-
          Standard (일반) is the cheapest, with four seats in a row.
          Deluxe (우등) has three wider seats in a row. It is a good choice for a long ride.
          Premium (프리미엄) has the fewest seats and the most room, for about 30% more than deluxe.
          Late-night buses (심야), from 22:00, cost about 20% more.
        ko: |-
          일반은 한 줄에 네 좌석이고 가장 저렴해요.
          우등은 한 줄에 넓은 좌석 세 개가 있어 장거리에 알맞아요.
          프리미엄은 좌석이 가장 적고 넓으며, 우등보다 30%쯤 비싸요.
          22:00부터 출발하는 심야버스는 20%쯤 더 비싸요.

    - heading: { en: Boarding and rest stops, ko: 탑승과 휴게소 }
      body:
        en: |-
          Put big bags in the hold. Scan your ticket just inside the door, or show it to the driver, and sit in your numbered seat.
          There is no toilet on board. On a long ride the bus may stop at a rest area.
          Before you get off there, ask when it leaves. Take a photo of its license plate, because many buses look the same.
        ko: |-
          큰 짐은 짐칸에 실으세요. 출입문 안쪽 단말기에 표를 대거나 기사님께 보여 주고 지정된 좌석에 앉으세요.
          버스에는 화장실이 없어요. 장거리 노선은 휴게소에 들르기도 해요.
          휴게소에서는 내리기 전에 출발 시각을 물어보세요. 비슷한 버스가 많으니 번호판도 찍어 두세요.
      ranges:
        - label: { en: A rest stop, ko: 휴게소 정차 }
          minutes: [10, 20]
          sources: [ibs-daejeon-bus]
      phrases: [open-luggage-hold, rest-stop-departure]

    - heading: { en: If your plans change, ko: 일정이 바뀌었다면 }
      body:
        en: |-
          Cancel before the bus leaves. On an intercity bus you then get at least 80% back. The fee is highest in the last three hours, and on weekends and holidays.
          After it leaves you lose much more, and later the whole fare. If you miss your bus, go to the counter at once.
        ko: |-
          버스가 출발하기 전에 취소하세요. 시외버스는 80% 이상 돌려받아요. 수수료는 출발 전 3시간 이내, 주말과 공휴일에 가장 비싸요.
          출발한 뒤에는 수수료가 크게 오르고, 더 지나면 환불되지 않아요. 버스를 놓쳤다면 바로 매표소로 가세요.
      phrases: [refund-ticket]
  figureSources: [bustago-daejeon-timetable, ibs-bus-app]
  sources:
    [
      korea-experience-bus-booking,
      korea-experience-central-city,
      korea-experience-sokcho-terminals,
      korea-experience-bus-classes,
      epickor-ktx-or-bus,
      ibs-bus-booking-cards,
      ket-express-bus-refunds,
    ]
