wrong-platform:
  type: wrong_platform
  title: { en: I am on the wrong platform, ko: 승강장을 잘못 찾았어요 }
  modes: [subway, airport_rail, airport_express, train]
  stepTypes: [board, transfer, ride]
  phrase: stuck-wrong-direction
  phraseByMode:
    airport_express: stuck-find-platform
    train: stuck-find-platform
    airport_bus: stuck-find-bay
    intercity_bus: stuck-find-bay
    taxi: stuck-find-stand
  actions:
    - en: Read the next station on the platform sign. It tells you which way the train goes.
      ko: 승강장 표지판에서 다음 역을 확인하세요. 열차가 가는 방향을 알 수 있어요.
      modes: [subway, airport_rail]
    - en: Look for stairs or an elevator to the other platform, inside the gates.
      ko: 개찰구 안에서 반대편 승강장으로 가는 계단이나 엘리베이터를 찾으세요.
      modes: [subway, airport_rail]
    - en: If gates are in the way, press the call button at the wide gate and ask staff to let you across.
      ko: 개찰구를 지나야 하면 넓은 개찰구의 호출 버튼을 누르고 직원에게 건너가게 해 달라고 하세요.
      modes: [subway, airport_rail]
    - en: At most stations in Seoul you can also tap out and back in within 15 minutes. It is free once, with a transit card only. In other cities, ask staff first.
      ko: 서울 시내 대부분의 역에서는 나갔다가 15분 안에 다시 들어와도 돼요. 교통카드만 한 번 무료예요. 그 밖의 지역에서는 직원에게 먼저 물어보세요.
      modes: [subway]
    - en: On AREX you can also tap out and back in at the same station within 5 minutes. It is free once.
      ko: 공항철도에서는 같은 역에서 나갔다가 5분 안에 다시 들어와도 돼요. 한 번은 무료예요.
      modes: [airport_rail]
    - en: Look at the color of the signs. The Express is orange. Blue is the All-Stop train.
      ko: 표지판 색을 확인하세요. 직통열차는 주황색, 일반열차는 파란색이에요.
      modes: [airport_express]
    - en: Already through the wrong gate? Show staff your ticket and ask them to let you out.
      ko: 이미 다른 개찰구로 들어왔다면 직원에게 표를 보여 주고 내보내 달라고 하세요.
      modes: [airport_express]
    - en: Be on the Express platform 3 minutes early. If you cannot make it, ask at the counter to change trains.
      ko: 출발 3분 전까지 직통열차 승강장에 가세요. 늦을 것 같으면 매표소에서 열차 변경을 문의하세요.
      modes: [airport_express]
    - en: Find your train number on the departure board. The platform is under 타는 곳.
      ko: 출발 전광판에서 열차 번호를 찾아 타는 곳을 확인하세요.
      modes: [train]
    - en: Go to that platform. Match the train number and the time before you board.
      ko: 그 승강장으로 가세요. 타기 전에 열차 번호와 출발 시각을 다시 확인하세요.
      modes: [train]
    - en: If your train has left, go to the counter now. The refund gets smaller the longer you wait.
      ko: 열차가 떠났다면 바로 매표소로 가세요. 늦을수록 환불 금액이 줄어요.
      modes: [train]
    - en: Read the bay number on your ticket (승차홈), or show the ticket to staff.
      ko: 표에서 승차홈 번호를 확인하거나 직원에게 표를 보여 주세요.
      modes: [airport_bus, intercity_bus]
    - en: "The bays are outside on 1F. Seoul: doors 3–7. Gyeonggi: 7–10. Other regions: 11–13."
      ko: 승차장은 1층 바깥에 있어요. 서울행은 3~7번, 경기행은 7~10번, 지방행은 11~13번 출입구 앞이에요.
      modes: [airport_bus, intercity_bus]
      hubs: [icn-t1]
    - en: "The bays are on B1. Seoul: 11–35. Gyeonggi: 36–45. Other regions: 1–10."
      ko: 승차장은 지하 1층에 있어요. 서울행은 11~35번, 경기행은 36~45번, 지방행은 1~10번이에요.
      modes: [airport_bus, intercity_bus]
      hubs: [icn-t2]
    - en: The limousine buses leave from platform 3 on 1F.
      ko: 리무진버스는 1층 3번 승차장에서 출발해요.
      modes: [airport_bus]
      hubs: [pus]
    - en: Show the driver your ticket before your bag goes in the hold. Several buses can share a bay.
      ko: 짐을 싣기 전에 기사님께 표를 보여 주세요. 한 승차장에 여러 노선이 설 수 있어요.
      modes: [airport_bus, intercity_bus]
    - en: If your bus has left, go back to where tickets are sold and ask for the next one.
      ko: 버스가 떠났다면 표 사는 곳으로 돌아가 다음 버스를 문의하세요.
      modes: [airport_bus, intercity_bus]
    - en: Read the sign at the stand. Taxis can line up by destination and by type of car.
      ko: 승강장 표지판을 확인하세요. 목적지와 차종에 따라 타는 곳이 다를 수 있어요.
      modes: [taxi]
    - en: "Regular taxis to Seoul: 6C or 6D. Deluxe: 7C. Large: 8C. International Taxi: 4C."
      ko: 서울행 일반택시는 6C·6D, 모범택시는 7C, 대형택시는 8C, 인터내셔널 택시는 4C예요.
      modes: [taxi]
      hubs: [icn-t1]
    - en: "Regular taxis to Seoul: 7C. To Incheon: 5D. Deluxe and large: 7D. International Taxi: 3C."
      ko: 서울행 일반택시는 7C, 인천행은 5D, 모범·대형택시는 7D, 인터내셔널 택시는 3C예요.
      modes: [taxi]
      hubs: [icn-t2]
    - en: The stands are across from international Gate 3 and domestic Gate 4.
      ko: 승강장은 국제선 3번, 국내선 4번 게이트 맞은편에 있어요.
      modes: [taxi]
      hubs: [pus]
    - en: Show your address to the staff or the first driver in line before you load your bags.
      ko: 짐을 싣기 전에 안내 직원이나 맨 앞 기사님께 주소를 보여 주세요.
      modes: [taxi]
  sources:
    [
      horang-transit-guide,
      aju-news-reentry,
      nadri-subway-guide,
      nadri-airport-guide,
      airport-curbside-guide,
      go2busan-ktx-booking,
      kukmin-ticket-rules,
      go2busan-late-arrival,
    ]
