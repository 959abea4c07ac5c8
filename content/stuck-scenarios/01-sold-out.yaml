sold-out:
  type: sold_out
  title: { en: The train is sold out, ko: 열차가 매진됐어요 }
  modes: [train, airport_express, airport_bus, intercity_bus]
  stepTypes: [reserve, buy, transfer]
  offersAlternative: true
  phrase: stuck-standing-ticket
  phraseByMode:
    airport_express: stuck-next-free-seat
    airport_bus: stuck-next-free-seat
    intercity_bus: stuck-next-free-seat
    airport_rail: stuck-another-train
    subway: stuck-another-train
    taxi: stuck-no-taxi
  actions:
    - en: Ask at the counter for a standing ticket. Boarding with no ticket costs double.
      ko: 매표소에서 입석표가 있는지 물어보세요. 표 없이 타면 운임의 두 배를 내요.
      modes: [train]
    - en: Check later trains, and search again. Returned seats can appear at any time.
      ko: 다음 열차를 확인하고 다시 조회해 보세요. 취소표는 언제든 나올 수 있어요.
      modes: [train]
    - en: Ask at the Express counter for the next train with free seats.
      ko: 직통열차 매표소에서 자리가 있는 다음 열차를 물어보세요.
      modes: [airport_express]
    - en: Or follow the blue signs to the All-Stop train. It also goes to Seoul Station and cannot sell out.
      ko: 또는 파란색 표지판을 따라 일반열차를 타세요. 똑같이 서울역까지 가고 매진이 없어요.
      modes: [airport_express]
    - en: Ask for a seat on the next bus, and buy it right away.
      ko: 다음 버스에 자리가 있는지 물어보고 바로 표를 사세요.
      modes: [airport_bus, intercity_bus]
    - en: Show staff your hotel's address. Another bus may stop near it.
      ko: 직원에게 숙소 주소를 보여 주세요. 근처에 서는 다른 버스가 있을 수 있어요.
      modes: [airport_bus]
    - en: Ask about every class. A premium or late-night bus may still have seats.
      ko: 다른 등급도 물어보세요. 프리미엄이나 심야버스에는 자리가 남아 있을 수 있어요.
      modes: [intercity_bus]
    - en: Ask for a bus to another terminal in the same city.
      ko: 같은 도시의 다른 터미널로 가는 버스가 있는지 물어보세요.
      modes: [intercity_bus]
    - en: This train has no reserved seats, so it cannot sell out. If it is full, wait for the next one.
      ko: 이 열차는 지정석이 없어서 매진되지 않아요. 사람이 많으면 다음 열차를 기다리세요.
      modes: [airport_rail, subway]
    - en: If a machine will not sell you a ticket, try another machine or ask staff at the gates.
      ko: 발매기에서 표를 살 수 없으면 다른 발매기를 쓰거나 개찰구 직원에게 물어보세요.
      modes: [airport_rail, subway]
    - en: No free taxi? Stay in line at the official stand. Do not follow anyone who offers a ride.
      ko: 빈 택시가 없으면 공식 승강장에서 줄을 서서 기다리세요. 호객하는 사람은 따라가지 마세요.
      modes: [taxi]
    - en: Ask at the International Taxi desk in the terminal, or call.
      ko: 터미널 안 인터내셔널 택시 데스크에 문의하거나 전화하세요.
      modes: [taxi]
      hubs: [icn-t1, icn-t2]
      contact: international-taxi
    - en: If you are online, call a taxi with the k.ride app. It takes foreign cards.
      ko: 인터넷이 되면 k.ride 앱으로 택시를 부르세요. 해외 카드로 결제할 수 있어요.
      modes: [taxi]
  sources:
    [
      go2busan-ktx-booking,
      segye-fare-penalty,
      nadri-airport-guide,
      nadri-city-guides,
      korea-experience-bus-booking,
    ]
