missed-last-bus:
  type: missed_last_bus
  title: { en: I missed the last bus, ko: 막차를 놓쳤어요 }
  modes: [airport_bus, intercity_bus]
  stepTypes: [buy, board, transfer]
  offersAlternative: true
  phrase: stuck-missed-last-bus
  phraseByMode:
    airport_express: stuck-missed-last-train
    airport_rail: stuck-missed-last-train
    subway: stuck-missed-last-train
    train: stuck-missed-last-train
    taxi: stuck-no-taxi
  actions:
    - en: Ask staff if another bus or a train still goes your way tonight.
      ko: 오늘 밤 같은 방향으로 가는 다른 버스나 열차가 남아 있는지 직원에게 물어보세요.
      modes: [airport_bus]
    - en: Try the All-Stop train, which runs later. The last one to Seoul Station leaves Terminal 2 at 23:32 and Terminal 1 at 23:38.
      ko: 더 늦게까지 다니는 일반열차를 확인하세요. 서울역행 막차는 제2터미널 23:32, 제1터미널 23:38이에요.
      modes: [airport_express]
    - en: Ask staff if any train still reaches your station. The last trains often end early on the line.
      ko: 목적지 역까지 가는 열차가 남아 있는지 직원에게 물어보세요. 막차는 중간 역까지만 가는 경우가 많아요.
      modes: [airport_rail, subway]
    - en: Ask at the counter if any train, even a slower one, still goes to your city.
      ko: 느린 열차라도 목적지까지 가는 편이 남아 있는지 매표소에 물어보세요.
      modes: [train]
    - en: Ask about a late-night express bus. To big cities, some leave after the last train.
      ko: 심야 고속버스를 알아보세요. 대도시행은 열차가 끊긴 뒤에 출발하기도 해요.
      modes: [train]
    - en: Ask at the counter for a late-night bus (심야) to your city, or to one near it.
      ko: 매표소에서 목적지나 가까운 도시로 가는 심야버스가 있는지 물어보세요.
      modes: [intercity_bus]
    - en: Night buses to Seoul leave from bays 3B and 6A on 1F, from 23:40 to 04:50. There is none between 02:10 and 03:40.
      ko: 서울행 심야버스는 1층 3B·6A 승차장에서 23:40부터 04:50까지 출발해요. 02:10~03:40 사이에는 없어요.
      modes: [airport_bus, airport_express, airport_rail]
      hubs: [icn-t1]
    - en: Night buses to Seoul leave from bays 18, 19, 28 and 30 on B1, from 23:20 to 04:30. There is none between 01:50 and 03:20.
      ko: 서울행 심야버스는 지하 1층 18·19·28·30번 승차장에서 23:20부터 04:30까지 출발해요. 01:50~03:20 사이에는 없어요.
      modes: [airport_bus, airport_express, airport_rail]
      hubs: [icn-t2]
    - en: The light rail runs later than the limousine bus. Ask if it still meets the metro at Sasang.
      ko: 경전철은 리무진버스보다 늦게까지 다녀요. 사상역에서 도시철도로 갈아탈 수 있는지 물어보세요.
      modes: [airport_bus]
      hubs: [pus]
    - en: In Seoul, city night buses have numbers that start with N. You need a transit card, and large bags may be refused.
      ko: 서울에는 N으로 시작하는 심야 시내버스가 있어요. 교통카드가 필요하고, 큰 짐이 있으면 못 탈 수 있어요.
      modes: [subway]
    - en: Take a taxi from an official stand. Late at night the meter adds up to 40%.
      ko: 공식 승강장에서 택시를 타세요. 심야에는 미터 요금에 최대 40% 할증이 붙어요.
      modes: [airport_bus, airport_express, airport_rail, subway, taxi]
    - en: If the stand is empty and you are online, call a taxi with the k.ride app.
      ko: 승강장에 택시가 없고 인터넷이 되면 k.ride 앱으로 택시를 부르세요.
      modes: [taxi]
    - en: If nothing runs, book the first departure of the morning and stay nearby.
      ko: 남은 차편이 없으면 아침 첫차를 예매하고 근처에서 묵으세요.
      modes: [train, intercity_bus]
    - en: The information desks on 1F stay open all night. Ask them where you can rest.
      ko: 1층 안내 데스크는 밤새 운영해요. 쉴 수 있는 곳을 물어보세요.
      modes: [intercity_bus]
      hubs: [icn-t1, icn-t2]
    - en: Tell your hotel that you will be late, so that it keeps your room.
      ko: 예약이 취소되지 않도록 숙소에 늦는다고 알리세요.
  sources:
    [
      airport-bus-data,
      nadri-airport-guide,
      concierge-transit-facts,
      nadri-city-guides,
      go2busan-late-arrival,
      national-express-bus-data,
    ]
