card-rejected:
  type: card_rejected
  title: { en: My card was rejected, ko: 카드 결제가 안 돼요 }
  stepTypes: [reserve, buy]
  offersAlternative: true
  phrase: stuck-card-rejected
  phraseByMode:
    taxi: stuck-taxi-atm
  actions:
    - en: A foreign bank card does not work at the gate. You need a transit card or a single ticket.
      ko: 해외 카드는 개찰구에서 쓸 수 없어요. 교통카드나 1회용 승차권이 필요해요.
      modes: [subway, airport_rail]
    - en: Topping up a transit card? Pay with won in cash.
      ko: 교통카드 충전은 원화 현금으로 하세요.
      modes: [subway, airport_rail]
    - en: For a single ticket, try another machine. New machines on Seoul Lines 1–8 and most on the Busan Metro take foreign cards.
      ko: 1회용 승차권은 다른 발매기에서 사 보세요. 서울 1~8호선 신형 발매기와 부산 도시철도 발매기 대부분은 해외 카드를 받아요.
      modes: [subway]
    - en: Look for the T-money machine in the station. It sells a card with credit on it and takes foreign cards.
      ko: 역 안의 티머니 판매기를 찾으세요. 미리 충전된 카드를 해외 카드로 살 수 있어요.
      modes: [airport_rail]
      hubs: [icn-t1, icn-t2]
    - en: Go to the staffed counter. It takes foreign cards, but many machines do not.
      ko: 직원이 있는 매표소로 가세요. 발매기는 해외 카드가 안 되는 경우가 많지만 매표소에서는 돼요.
      modes: [train]
    - en: Failed online? Look under MY TICKET before you pay again, so that you do not pay twice.
      ko: 온라인 결제에 실패했다면 이중 결제가 되지 않도록 MY TICKET을 먼저 확인하세요.
      modes: [train]
    - en: Take the same card to the Express counter. It often works there when the machine refuses it.
      ko: 같은 카드로 직통열차 매표소에서 결제해 보세요. 발매기에서 안 되던 카드도 되는 경우가 많아요.
      modes: [airport_express]
    - en: If a machine or website refused it, try the same card at a staffed counter.
      ko: 발권기나 웹사이트에서 안 됐다면 직원이 있는 매표소에서 같은 카드로 결제해 보세요.
      modes: [airport_bus, intercity_bus]
    - en: Ask the driver to insert the card instead of tapping it, or try a second card.
      ko: 기사님께 카드를 대지 말고 꽂아서 결제해 달라고 하거나 다른 카드를 써 보세요.
      modes: [taxi]
    - en: Pay with cash, or with T-money if the balance covers the fare.
      ko: 현금으로 내거나, 잔액이 충분하면 티머니로 내세요.
      modes: [taxi]
    - en: Try a second card. Insert the plastic card instead of tapping your phone.
      ko: 다른 카드를 써 보세요. 휴대폰을 대지 말고 실물 카드를 꽂으세요.
      modes: [airport_express, train, airport_bus, intercity_bus]
    - en: Need cash? Use a machine marked “Global ATM”. If that fails too, call the number on your card.
      ko: 현금이 필요하면 ‘Global ATM’ 표시가 있는 기기를 이용하세요. 그것도 안 되면 카드 뒷면 번호로 전화하세요.
    - en: The Gimhae Airport limousine takes no cash. If no card works, take the light rail or a taxi.
      ko: 김해공항 리무진은 현금을 받지 않아요. 되는 카드가 없으면 경전철이나 택시를 타세요.
      modes: [airport_bus]
      hubs: [pus]
    - en: Terminal 1 has ATMs on 1F near doors 4, 6, 9 and 11. You can also change cash on 1F.
      ko: 제1터미널 ATM은 1층 4, 6, 9, 11번 출입구 근처에 있어요. 1층에서 환전도 할 수 있어요.
      hubs: [icn-t1]
    - en: Terminal 2 has ATMs and currency exchange in the 1F arrivals hall.
      ko: 제2터미널 ATM과 환전소는 1층 입국장에 있어요.
      hubs: [icn-t2]
  sources:
    [
      nadri-city-guides,
      nadri-subway-guide,
      nadri-airport-guide,
      horang-transit-guide,
      oneload-traveler-reports,
      ibs-suseo-trains,
      go2busan-ktx-booking,
      korea-experience-bus-booking,
      ibs-bus-booking-cards,
      go2busan-transit-card,
      go2busan-late-arrival,
    ]
