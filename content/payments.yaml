# How a step is paid. A route needs cash if one of its steps has `method: cash`.
express-ticket:
  method: card
  foreignCard: "yes"
  note:
    en: The machines take Visa, Mastercard, JCB, Amex, Diners and UnionPay.
    ko: 발매기에서 비자, 마스터, JCB, 아멕스, 다이너스, 유니온페이를 쓸 수 있어요.
  fallback: &counter-or-cash
    en: Try the counter or pay cash.
    ko: 창구에 가거나 현금을 내세요.
  sources: [nadri-airport-guide]

express-gate:
  method: ticket
  foreignCard: "yes"
  note:
    en: Transit cards and bank cards do not open this gate.
    ko: 교통카드나 신용카드로는 열리지 않아요.
  fallback:
    en: If the code does not scan, show the ticket to staff.
    ko: 코드가 읽히지 않으면 직원에게 표를 보여 주세요.
  sources: [nadri-airport-guide]

preloaded-tmoney:
  method: card
  foreignCard: partial
  note:
    en: The T-money card costs {fare:tmoney-preloaded}, with {fare:tmoney-preloaded-credit} of credit. A foreign card buys it, but later top-ups need cash.
    ko: 티머니 카드는 충전액 {fare:tmoney-preloaded-credit} 포함 {fare:tmoney-preloaded}이에요. 해외 카드로 살 수 있고, 추가 충전은 현금만 돼요.
  fallback:
    en: Buy a card at a convenience store and load it with cash.
    ko: 편의점에서 카드를 사서 현금으로 충전하세요.
  sources: [nadri-airport-guide]

tmoney-gate:
  method: transit_card
  foreignCard: partial
  note:
    en: The fare comes off your T-money credit. A foreign bank card does not open the gate.
    ko: 요금은 티머니 잔액에서 빠져요. 해외 카드로는 개찰구가 열리지 않아요.
  fallback:
    en: If the balance is too low, top up with cash at a machine.
    ko: 잔액이 부족하면 충전기에서 현금으로 충전하세요.
  sources: [concierge-transit-facts]

arex-single-ticket:
  method: cash
  foreignCard: partial
  note:
    en: A foreign card may work for a single ticket, but do not count on it.
    ko: 1회용 교통카드는 해외 카드 결제가 안 될 수도 있어요.
  fallback: &withdraw-cash
    en: Pay cash. Withdraw won at an ATM if you have none.
    ko: 현금으로 내세요. 없으면 ATM에서 찾으세요.
  sources: [oneload-transit-notes]

subway-single-ticket:
  method: card
  foreignCard: partial
  note:
    en: Only the newer machines take foreign cards, for a fee of about 3.7%.
    ko: 신형 발매기에서만 해외 카드가 되고, 수수료는 약 3.7%예요.
  fallback: { en: "Pay cash.", ko: 현금으로 내세요. }
  sources: [nadri-subway-guide]

cash-subway-ticket:
  method: cash
  foreignCard: partial
  note:
    en: Foreign cards are not confirmed at these machines.
    ko: 이 발매기에서 해외 카드가 되는지는 확인되지 않았어요.
  fallback: *withdraw-cash
  sources: [nadri-subway-guide]

bus-ticket:
  method: card
  foreignCard: "yes"
  note: { en: Counters and machines take cards., ko: 창구와 발매기 모두 카드가 돼요. }
  fallback: *counter-or-cash
  sources: [korea-experience-bus-booking]

korail-online:
  method: card
  foreignCard: "yes"
  note:
    en: Korail's English site takes most foreign cards.
    ko: 코레일 영문 사이트에서 해외 카드가 대부분 돼요.
  fallback:
    en: Check MY TICKET, then buy at the station counter.
    ko: MY TICKET에 표가 없으면 역 창구에서 사세요.
  sources: [go2busan-ktx-booking]

korail-counter:
  method: card
  foreignCard: "yes"
  note:
    en: The counter takes foreign cards. Many machines do not.
    ko: 창구에서는 해외 카드가 되지만 발매기는 안 되는 곳이 많아요.
  fallback:
    en: Pay cash or try Korail's English site.
    ko: 현금으로 내거나 코레일 영문 사이트를 이용하세요.
  sources: [ibs-suseo-trains]

taxi:
  method: card
  foreignCard: partial
  note:
    en: Taxis take cards, but a foreign one may fail.
    ko: 택시는 카드를 받지만 해외 카드는 안 될 수 있어요.
  fallback:
    en: Pay with T-money or cash.
    ko: 티머니나 현금으로 내세요.
  sources: [horang-transit-guide]

gimhae-light-rail:
  method: cash
  foreignCard: partial
  note:
    en: Foreign cards are not confirmed at the light rail machines.
    ko: 경전철 발매기에서 해외 카드가 되는지는 확인되지 않았어요.
  fallback: *withdraw-cash
  sources: [go2busan-transit-card]

busan-metro:
  method: card
  foreignCard: partial
  note:
    en: Most stations sell single tickets to Visa, Mastercard and JCB.
    ko: 대부분의 역에서 비자, 마스터, JCB로 1회권을 살 수 있어요.
  fallback: { en: "Pay cash.", ko: 현금으로 내세요. }
  sources: [go2busan-transit-card]

gimhae-limousine:
  method: card
  foreignCard: partial
  note:
    en: Cards only, no cash. Foreign cards are not confirmed.
    ko: 현금은 받지 않아요. 해외 카드가 되는지는 확인되지 않았어요.
  fallback:
    en: Take the light rail or a taxi.
    ko: 경전철이나 택시를 이용하세요.
  sources: [go2busan-late-arrival]
