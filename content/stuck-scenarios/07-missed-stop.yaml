missed-stop:
  type: missed_stop
  title: { en: I missed my stop or took the wrong ride, ko: 내릴 곳을 지나쳤거나 잘못 탔어요 }
  modes: [subway, airport_rail, train, airport_bus, intercity_bus]
  stepTypes: [ride, exit]
  phrase: stuck-missed-station
  phraseByMode:
    airport_express: stuck-wrong-train
    train: stuck-wrong-train
    airport_bus: stuck-missed-bus-stop
    intercity_bus: stuck-missed-bus-stop
    taxi: stuck-taxi-wrong-way
  actions:
    - en: Get off at the next station. Stay inside the gates.
      ko: 다음 역에서 내리세요. 개찰구 밖으로는 나가지 마세요.
      modes: [subway, airport_rail]
    - en: Cross to the other platform and ride back. If gates are in the way, press the call button at the wide gate.
      ko: 반대편 승강장에서 되돌아가는 열차를 타세요. 개찰구를 지나야 하면 넓은 개찰구의 호출 버튼을 누르세요.
      modes: [subway, airport_rail]
    - en: Line 9 express trains (급행) skip stations. Ride back on a local train (일반).
      ko: 9호선 급행은 일부 역에 서지 않아요. 돌아갈 때는 일반열차를 타세요.
      modes: [subway]
      lines: [seoul-9, seoul-9-express]
    - en: Line 2 is a loop. Choose the platform by the next station on the sign.
      ko: 2호선은 순환선이에요. 표지판의 다음 역을 보고 승강장을 고르세요.
      modes: [subway]
      lines: [seoul-2]
    - en: Not sure which train goes back? Ask station staff or call AREX.
      ko: 어느 열차로 돌아가야 할지 모르겠으면 역 직원이나 공항철도 고객센터에 물어보세요.
      modes: [airport_rail]
      contact: arex
    - en: Stay on board. The Express stops only at the two airport terminals and Seoul Station.
      ko: 그대로 타고 계세요. 직통열차는 공항 두 터미널과 서울역에만 서요.
      modes: [airport_express]
    - en: Show your ticket to the crew now, and ask where to get off.
      ko: 바로 승무원에게 표를 보여 주고 어디서 내려야 하는지 물어보세요.
      modes: [airport_express, train]
    - en: For Hongdae or Gimpo Airport, take the All-Stop train back from Seoul Station. It is a new fare.
      ko: 홍대나 김포공항에 가려면 서울역에서 일반열차로 되돌아가세요. 요금은 새로 내야 해요.
      modes: [airport_express]
    - en: Have a card ready. Travel past the stop on your ticket can cost double for that part.
      ko: 카드를 준비하세요. 표에 적힌 역을 지난 구간은 운임의 두 배를 낼 수 있어요.
      modes: [train]
    - en: After you get off, go to the counter for a ticket back. Do not board without one.
      ko: 내린 뒤 매표소에서 돌아가는 표를 문의하세요. 표 없이 타면 안 돼요.
      modes: [train]
    - en: Stay seated until the bus stops. Then show the driver your ticket and the phrase below.
      ko: 버스가 설 때까지 앉아 계세요. 정차하면 기사님께 표와 아래 문장을 보여 주세요.
      modes: [airport_bus, intercity_bus]
    - en: Get off where the driver tells you. Take your bags from the hold.
      ko: 기사님이 알려 주는 곳에서 내리세요. 짐칸의 짐도 챙기세요.
      modes: [airport_bus, intercity_bus]
    - en: Go back by taxi or subway. The airport bus across the road goes to the airport.
      ko: 택시나 지하철로 되돌아가세요. 길 건너편 공항버스는 공항으로 가요.
      modes: [airport_bus]
    - en: At that terminal, ask at the counter for the next bus to your city.
      ko: 내린 터미널의 매표소에서 목적지로 가는 다음 버스를 물어보세요.
      modes: [intercity_bus]
    - en: Show the driver your address in Korean again. Many hotels have similar names.
      ko: 기사님께 한글 주소를 다시 보여 주세요. 이름이 비슷한 호텔이 많아요.
      modes: [taxi]
    - en: Ask the driver to phone your hotel, or call 1330 for an interpreter.
      ko: 기사님께 숙소로 전화해 달라고 하거나 1330에 통역을 요청하세요.
      modes: [taxi]
    - en: If you feel unsafe, call the police on 112. They have English interpreters.
      ko: 위험하다고 느끼면 112에 신고하세요. 영어 통역이 가능해요.
      modes: [taxi]
  sources: [nadri-subway-guide, nadri-airport-guide, nadri-city-guides, segye-fare-penalty]
