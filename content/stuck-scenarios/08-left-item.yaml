left-item:
  type: left_item
  title: { en: I left something behind, ko: 물건을 두고 내렸어요 }
  stepTypes: [transfer, exit]
  phrase: stuck-left-on-train
  phraseByMode:
    airport_bus: stuck-left-on-bus
    intercity_bus: stuck-left-on-bus
    taxi: stuck-left-in-taxi
  actions:
    - en: Keep your ticket and any bag tag. Note the bus, your stop and the time you got off.
      ko: 표와 수하물표를 보관하세요. 탄 버스, 내린 정류장과 시각을 적어 두세요.
      modes: [airport_bus, intercity_bus]
    - en: Call the bus company now. Hotel staff or 1330 can make the call in Korean.
      ko: 바로 버스 회사에 전화하세요. 숙소 직원이나 1330에 통화를 부탁해도 돼요.
      modes: [airport_bus]
      showsLineOperator: true
    - en: Go to the counter of the terminal where you got off. The bus may still be there.
      ko: 내린 터미널의 매표소로 가세요. 버스가 아직 있을 수 있어요.
      modes: [intercity_bus]
    - en: Ask staff to call the bus company. Its name is on your ticket (운수회사).
      ko: 직원에게 버스 회사로 전화해 달라고 하세요. 표에 운수회사가 적혀 있어요.
      modes: [intercity_bus]
      showsLineOperator: true
    - en: Note the line, the direction, the time and the number on the platform door where you got off.
      ko: 노선, 방향, 내린 시각, 내린 곳의 승강장 안전문 번호를 적어 두세요.
      modes: [subway, airport_rail]
    - en: Keep your ticket. Staff need the train, car and seat numbers on it.
      ko: 표를 보관하세요. 열차 번호, 호차, 좌석 번호가 필요해요.
      modes: [airport_express, train]
    - en: Tell station staff right away, while it may still be on the train.
      ko: 물건이 아직 열차에 있을 수 있으니 바로 역 직원에게 알리세요.
      modes: [subway, airport_rail, airport_express, train]
    - en: Already left the station? For AREX trains, call the lost and found at Geomam Station.
      ko: 이미 역을 나왔다면 공항철도는 검암역 유실물센터에 전화하세요.
      modes: [airport_express, airport_rail]
      contact: arex-lost-items
    - en: Already left the station? Call Korail.
      ko: 이미 역을 나왔다면 코레일에 전화하세요.
      modes: [train]
      contact: korail
    - en: Later, try the lost and found at City Hall Station. It opens on weekdays.
      ko: 시간이 지났다면 시청역 유실물센터에 문의하세요. 평일에 운영해요.
      modes: [subway]
      lines: [seoul-1, seoul-2]
    - en: Later, try the lost and found at Chungmuro Station. It opens on weekdays.
      ko: 시간이 지났다면 충무로역 유실물센터에 문의하세요. 평일에 운영해요.
      modes: [subway]
      lines: [seoul-3, seoul-4]
    - en: Later, try the lost and found at Wangsimni Station. It opens on weekdays.
      ko: 시간이 지났다면 왕십리역 유실물센터에 문의하세요. 평일에 운영해요.
      modes: [subway]
      lines: [seoul-5]
    - en: Later, try the lost and found at Taereung Station. It opens on weekdays.
      ko: 시간이 지났다면 태릉입구역 유실물센터에 문의하세요. 평일에 운영해요.
      modes: [subway]
      lines: [seoul-6]
    - en: Find your receipt, or the trip in your taxi app. It identifies the taxi, so staff can call the driver.
      ko: 영수증이나 택시 앱의 이용 내역을 찾으세요. 차량을 확인해 기사님께 연락할 수 있어요.
      modes: [taxi]
      showsLineOperator: true
    - en: Paid with T-money? Call with your card number ready. They can trace the taxi.
      ko: 티머니로 냈다면 카드 번호를 준비해 전화하세요. 탔던 택시를 찾아 줘요.
      modes: [taxi]
      contact: tmoney
    - en: Lost it inside the terminal? Go to the lost and found on B1, west side.
      ko: 터미널 안에서 잃어버렸다면 지하 1층 서편 유실물센터로 가세요.
      hubs: [icn-t1]
      contact: icn-t1-lost-and-found
    - en: Lost it inside the terminal? Go to the lost and found on B1, east side.
      ko: 터미널 안에서 잃어버렸다면 지하 1층 동편 유실물센터로 가세요.
      hubs: [icn-t2]
      contact: icn-t2-lost-and-found
    - en: Items that nobody claims go to the police. Ask your hotel or 1330 to search the police list for you.
      ko: 찾아가지 않은 물건은 경찰로 넘어가요. 숙소나 1330에 경찰 유실물 조회를 부탁하세요.
  sources:
    [
      airport-bus-data,
      korea-experience-lost-property,
      oneload-transit-notes,
      nadri-city-guides,
      horang-transit-guide,
      korea-experience-ktx-booking,
    ]
