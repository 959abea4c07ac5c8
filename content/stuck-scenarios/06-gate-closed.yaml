gate-closed:
  type: gate_closed
  title: { en: The gate will not open, ko: 개찰구가 안 열려요 }
  modes: [subway, airport_rail, airport_express]
  stepTypes: [board, transfer, exit]
  phrase: stuck-gate-closed
  phraseByMode:
    train: stuck-check-ticket
    airport_bus: stuck-check-ticket
    intercity_bus: stuck-check-ticket
    taxi: stuck-blocked-way-to-taxi
  actions:
    - en: Take your transit card or ticket out of your wallet. Try it alone, on the same gate.
      ko: 교통카드나 승차권을 지갑에서 꺼내 한 장만 같은 개찰구에 다시 대세요.
      modes: [subway, airport_rail]
    - en: Scan the QR code of your Express ticket at an orange gate. Transit cards do not work there.
      ko: 주황색 개찰구에 직통열차 승차권의 QR코드를 대세요. 교통카드는 쓸 수 없어요.
      modes: [airport_express]
    - en: Still shut? Press the call button at the wide gate and show staff the phrase below.
      ko: 그래도 안 열리면 넓은 개찰구의 호출 버튼을 누르고 직원에게 아래 문장을 보여 주세요.
      modes: [subway, airport_rail, airport_express]
    - en: If your balance is too low, top up with cash at the machine by the gates.
      ko: 잔액이 부족하면 개찰구 옆 기계에서 현금으로 충전하세요.
      modes: [subway, airport_rail]
    - en: A Climate Card cannot start a trip at Incheon Airport. Use T-money or a single ticket.
      ko: 인천공항에서는 기후동행카드로 탈 수 없어요. 티머니나 1회용 교통카드를 쓰세요.
      modes: [airport_rail]
      hubs: [icn-t1, icn-t2]
    - en: Using WOWPASS? The gate reads only its T-money balance, which you load separately.
      ko: 와우패스는 개찰구에서 티머니 잔액만 쓰여요. 티머니 잔액을 따로 충전하세요.
      modes: [subway, airport_rail]
    - en: A voucher from a travel site is not a ticket. Exchange it at a machine or the counter first.
      ko: 여행 사이트 바우처는 승차권이 아니에요. 발매기나 매표소에서 먼저 승차권으로 바꾸세요.
      modes: [airport_express]
    - en: KTX platforms have no ticket gates. A gate usually leads to the subway or AREX, so check the signs.
      ko: KTX 승강장에는 개찰구가 없어요. 개찰구는 대개 지하철이나 공항철도 입구이니 표지판을 확인하세요.
      modes: [train]
    - en: If your train does leave from behind a gate, show staff your ticket.
      ko: 타야 할 열차가 개찰구 안에서 출발한다면 직원에게 표를 보여 주세요.
      modes: [train]
    - en: Buses have no gate. If the reader at the door refuses your ticket, show it to the driver.
      ko: 버스에는 개찰구가 없어요. 출입문 단말기가 표를 읽지 못하면 기사님께 보여 주세요.
      modes: [airport_bus, intercity_bus]
    - en: Check the date, time and destination. The ticket may be for another bus.
      ko: 날짜, 시각, 목적지를 확인하세요. 다른 버스의 표일 수 있어요.
      modes: [airport_bus, intercity_bus]
    - en: Booked online? Some bookings must be printed at the counter before you board.
      ko: 온라인 예매는 타기 전에 매표소에서 발권해야 하는 경우가 있어요.
      modes: [airport_bus, intercity_bus]
    - en: You need no ticket for a taxi stand. If a door is closed, follow the “Taxi” signs to another one.
      ko: 택시 승강장에는 표가 필요 없어요. 문이 닫혀 있으면 ‘택시’ 표지판을 따라 다른 문으로 가세요.
      modes: [taxi]
    - en: Still inside a station? Press the call button at the wide gate.
      ko: 아직 역 안이라면 넓은 개찰구의 호출 버튼을 누르세요.
      modes: [taxi]
  sources:
    [
      horang-transit-guide,
      korea-experience-subway-gates,
      nadri-subway-guide,
      nadri-airport-guide,
      go2busan-ktx-booking,
      korea-experience-bus-booking,
      koreatrip-limousine-tickets,
    ]
