wrong-terminal:
  type: wrong_terminal
  title: { en: I am at the wrong terminal, ko: 터미널을 잘못 왔어요 }
  stepTypes: [walk, buy]
  phrase: stuck-wrong-terminal
  phraseByMode:
    train: stuck-wrong-station
  actions:
    - en: This airport has two terminals. Follow the signs for Domestic (국내선) or International (국제선).
      ko: 이 공항은 터미널이 두 곳이에요. ‘국내선’ 또는 ‘국제선’ 표지판을 따라가세요.
      hubs: [gmp, pus]
    - en: Just landed at Incheon Airport? Stay there. Trains, buses and taxis serve both terminals, so pick your terminal in this app and start again.
      ko: 인천공항에 막 도착했다면 이동하지 않아도 돼요. 열차, 버스, 택시는 두 터미널에 모두 있으니 앱에서 터미널을 바꿔 다시 시작하세요.
      modes: [airport_rail, airport_express, airport_bus, subway, taxi]
    - en: If your ticket is from the other terminal, ask at the counter to change it.
      ko: 다른 터미널에서 출발하는 표라면 매표소에서 변경을 문의하세요.
      modes: [airport_express, airport_bus]
    - en: "To change terminals at Incheon, take the free shuttle bus on 3F: door 8 at Terminal 1, doors 4–5 at Terminal 2. It takes 15–20 minutes and runs 05:00–23:00."
      ko: 인천공항에서 터미널을 옮기려면 3층에서 무료 셔틀버스를 타세요. 제1터미널은 8번, 제2터미널은 4~5번 출입구예요. 15~20분 걸리고 05:00~23:00에 운행해요.
      modes: [airport_rail, airport_express, airport_bus, subway, taxi]
    - en: Or ride the AREX All-Stop train one stop, in about 6 minutes. You pay a fare.
      ko: 또는 공항철도 일반열차로 한 정거장 가세요. 약 6분 걸리고 요금을 내야 해요.
      modes: [airport_rail, airport_express, airport_bus, subway, taxi]
    - en: Catching a flight from Incheon? Go by the terminal on your e-ticket, or ask the airport.
      ko: 인천공항에서 출국한다면 전자항공권에 적힌 터미널을 따르거나 공항에 문의하세요.
      modes: [airport_rail, subway, taxi]
      contact: incheon-airport
    - en: Read the departure terminal on your ticket. Many cities have more than one.
      ko: 표에서 출발 터미널을 확인하세요. 터미널이 여러 곳인 도시가 많아요.
      modes: [intercity_bus]
    - en: In Seoul, the Gyeongbu (경부선) and Central City (호남선) terminals share one subway station. Follow the signs and walk.
      ko: 서울의 경부선 터미널과 센트럴시티(호남선)는 같은 지하철역에 있어요. 표지판을 따라 걸어가세요.
      modes: [intercity_bus]
    - en: Read the departure station on your ticket. Seoul, Yongsan and Suseo are different stations.
      ko: 표에서 출발역을 확인하세요. 서울역, 용산역, 수서역은 서로 다른 역이에요.
      modes: [train]
    - en: From Seoul Station, Line 1 goes to Yongsan. Suseo is about an hour away by subway.
      ko: 서울역에서 용산역은 1호선으로 가요. 수서역은 지하철로 한 시간쯤 걸려요.
      modes: [train]
    - en: Short of time? Ask at the counter for a ticket from here. Do it before departure, when the fee is lower.
      ko: 시간이 없으면 매표소에서 여기서 출발하는 표로 바꿔 달라고 하세요. 출발 전에 해야 수수료가 적어요.
      modes: [train, intercity_bus]
    - en: A free shuttle bus links the two airport terminals. It leaves from 3F and takes 15–20 minutes.
      ko: 공항 두 터미널 사이에는 무료 셔틀버스가 다녀요. 3층에서 출발하고 15~20분 걸려요.
      modes: [train, intercity_bus]
      hubs: [icn-t1, icn-t2]
  sources:
    [
      keta-airport-guide,
      mp-navi-airport-guide,
      airport-curbside-guide,
      korea-experience-gimpo-transfer,
      korea-experience-gimhae-airport,
      korea-experience-central-city,
      korea-experience-bus-booking,
      korea-experience-seoul-or-yongsan,
      epickor-srt-merger,
    ]
