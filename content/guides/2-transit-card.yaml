transit-card:
  topic: transit_card
  title: { en: T-money card, ko: 티머니 카드 }
  summary: { en: "Buy it, top it up, get the rest back", ko: "구매부터 충전, 잔액 환불까지" }
  sections:
    - heading: { en: Which card to pick, ko: 어떤 카드를 고를까요 }
      body:
        en: |-
          You cannot tap a foreign bank card at a subway gate or on a Seoul bus. Each traveler needs a transit card or a ticket.
          For most trips, get T-money. It pays for subways, city buses, taxis and the All-Stop airport train.
          For several busy days inside Seoul, the Climate Card can be cheaper. For one or two subway rides, buy single tickets.
        ko: |-
          해외 카드는 지하철 개찰구나 서울 버스에서 찍을 수 없어요. 한 사람당 교통카드나 승차권이 하나씩 필요해요.
          대부분은 티머니면 충분해요. 지하철, 시내버스, 택시, 공항철도 일반열차에서 쓸 수 있어요.
          서울 안에서 며칠 동안 많이 다닌다면 기후동행카드가 더 쌀 수 있어요. 지하철을 한두 번만 탄다면 1회용 교통카드를 사세요.
      ranges:
        - label: { en: "T-money card, empty", ko: 티머니 카드(잔액 없음) }
          fare: tmoney-card
        - label: { en: "Seoul subway, first 10 km", ko: 서울 지하철 기본요금(10km) }
          fare: subway-up-to-10-km
        - label: { en: Seoul blue or green bus, ko: 서울 간선·지선버스 }
          fare: seoul-city-bus

    - heading: { en: Where to buy one, ko: 어디에서 사나요 }
      body:
        en: |-
          Convenience stores sell T-money, also in the arrivals halls at Incheon Airport. The card comes empty, so ask the cashier to load it with your cash.
          No cash yet? T-money machines in both Incheon Airport train stations take foreign cards. They sell a card with {fare:tmoney-preloaded-credit} already on it.
        ko: |-
          티머니는 편의점에서 팔아요. 인천공항 입국장에도 있어요. 새 카드는 잔액이 없으니 사면서 현금으로 충전해 달라고 하세요.
          현금이 없다면 인천공항 두 터미널 공항철도역의 티머니 판매기를 이용하세요. {fare:tmoney-preloaded-credit}이 충전된 카드를 해외 카드로 살 수 있어요.
      ranges:
        - label: { en: "Loaded card, credit included", ko: 충전된 카드(충전액 포함) }
          fare: tmoney-preloaded
      phrases: [one-tmoney-card]

    - heading: { en: Top up with cash, ko: 충전은 현금으로 }
      body:
        en: |-
          Bring Korean won. Do not count on a foreign card for a top-up.
          At a station machine, choose your language, lay the card on the tray, pick an amount and put in bills. Leave the card there until the new balance shows.
          At a convenience store, hand the cashier your card and the cash.
        ko: |-
          원화 현금을 준비하세요. 해외 카드로는 충전이 안 된다고 생각하는 편이 안전해요.
          역 충전기에서는 언어를 고르고, 카드를 올려놓고, 금액을 선택한 뒤 지폐를 넣으세요. 새 잔액이 나올 때까지 카드를 그대로 두세요.
          편의점에서는 카드와 현금을 점원에게 건네면 돼요.
      ranges:
        - label: { en: One top-up, ko: 1회 충전 금액 }
          fare: tmoney-top-up
      phrases: [top-up-with-cash]

    - heading: { en: "Tap in, and tap out", ko: 탈 때도 내릴 때도 찍으세요 }
      body:
        en: |-
          Tap when you get on and again when you get off, on buses too. The reader shows your balance.
          In Seoul, change between bus and subway within 30 minutes and you pay no second base fare. From 21:00 to 07:00 you have 60 minutes.
          If you do not tap out, you lose that discount. On the subway, your next ride also costs {fare:missed-tap-out-charge} more.
        ko: |-
          탈 때 찍고 내릴 때 다시 찍으세요. 버스도 마찬가지예요. 단말기에 잔액이 나와요.
          서울에서는 30분 안에 버스와 지하철을 갈아타면 기본요금을 다시 내지 않아요. 21:00~07:00에는 60분까지예요.
          내릴 때 찍지 않으면 환승 할인을 못 받아요. 지하철은 다음에 탈 때 {fare:missed-tap-out-charge}이 더 붙어요.

    - heading: { en: Single tickets, ko: 1회용 교통카드 }
      body:
        en: |-
          Buy one at a station machine by choosing your destination. It is good for one subway trip, costs a little more than T-money and does not work on buses.
          The new machines on Seoul Lines 1–8 take foreign cards, with a fee of about 3.7%. Most Busan Metro stations take them too.
          In Seoul you also pay a deposit. After the exit gate, put the ticket in the Deposit Refund machine to get it back.
        ko: |-
          역 발매기에서 목적지를 골라 사세요. 지하철을 한 번 탈 수 있고, 티머니보다 조금 비싸며 버스에서는 못 써요.
          서울 1~8호선 신형 발매기는 해외 카드를 받고 수수료는 약 3.7%예요. 부산 도시철도도 대부분의 역에서 해외 카드가 돼요.
          서울에서는 보증금도 함께 내요. 개찰구를 나와 보증금 환급기에 카드를 넣으면 돌려받아요.
      ranges:
        - label: { en: Deposit, ko: 보증금 }
          fare: single-ticket-deposit
      phrases: [find-deposit-refund]

    - heading: { en: "Climate Card: unlimited rides in Seoul", ko: "기후동행카드: 서울에서 무제한" }
      body:
        en: |-
          This pass covers Seoul's subway and city buses. It suits three or more rides a day for three or more days. Buy it at a new machine on Lines 1–8, where foreign cards work. It starts on the day you load it.
          You cannot board with it at Incheon Airport, though you can get off there from the All-Stop train.
          It does not cover the Express train, airport buses, red buses, the Shinbundang Line, GTX or most stations outside Seoul.
        ko: |-
          서울 지하철과 시내버스를 마음껏 타는 단기권이에요. 사흘 이상, 하루 세 번 이상 탈 때 알맞아요. 1~8호선 신형 발매기에서 해외 카드로도 살 수 있고, 충전한 날부터 시작돼요.
          인천공항에서는 이 카드로 탈 수 없어요. 일반열차를 타고 와서 내리는 것은 돼요.
          직통열차, 공항버스, 광역버스, 신분당선, GTX와 서울 밖 대부분의 역에서는 못 써요.
      ranges:
        - label: { en: The card itself, ko: 카드 가격 }
          fare: climate-card
        - label: { en: 1 day, ko: 1일권 }
          fare: climate-pass-1-day
        - label: { en: 2 days, ko: 2일권 }
          fare: climate-pass-2-days
        - label: { en: 3 days, ko: 3일권 }
          fare: climate-pass-3-days
        - label: { en: 5 days, ko: 5일권 }
          fare: climate-pass-5-days
        - label: { en: 7 days, ko: 7일권 }
          fare: climate-pass-7-days

    - heading: { en: "WOWPASS: two balances", ko: "와우패스: 잔액이 두 개" }
      body:
        en: |-
          WOWPASS is a prepaid shopping card with T-money built in. It is useful if you bring foreign cash to change. If you pay by bank card anyway, plain T-money is enough.
          Gates and buses use only its T-money balance. Load that separately, with won in cash or by moving money across in the WOWPASS app.
          Its machines at Incheon Airport take only won.
        ko: |-
          와우패스는 티머니 기능이 있는 선불 결제 카드예요. 외화 현금을 환전해 쓸 때 편해요. 어차피 신용카드로 결제한다면 티머니만으로 충분해요.
          개찰구와 버스에서는 티머니 잔액만 쓰여요. 원화 현금으로 따로 충전하거나 와우패스 앱에서 잔액을 옮기세요.
          인천공항의 와우패스 기기는 원화만 받아요.
      ranges:
        - label: { en: The card itself, ko: 카드 가격 }
          fare: wowpass-card
        - label: { en: Fee to take cash out, ko: 현금 인출 수수료 }
          fare: wowpass-withdrawal-fee

    - heading: { en: Get the rest back, ko: 남은 잔액 돌려받기 }
      body:
        en: |-
          Before you fly home, a convenience store can pay out a small T-money balance in cash. For a larger one, go to the service desk in a Seoul subway station.
          Above that limit, go to T-money Town near Seoul Station Exit 10, on weekdays from 09:00 to 18:00.
          The price of the card is not refunded.
        ko: |-
          잔액이 적으면 출국 전에 편의점에서 현금으로 돌려받을 수 있어요. 더 많으면 서울 지하철역 고객안전실로 가세요.
          그 한도도 넘으면 서울역 10번 출구 근처 티머니 타운으로 가세요. 평일 09:00~18:00에 운영해요.
          카드 값은 환불되지 않아요.
      ranges:
        - label: { en: Limit at a store, ko: 편의점 한도 }
          fare: tmoney-store-refund-limit
        - label: { en: Limit at a station desk, ko: 지하철역 한도 }
          fare: tmoney-station-refund-limit
        - label: { en: Refund fee, ko: 환불 수수료 }
          fare: tmoney-refund-fee
      phrases: [refund-balance]
  figureSources: [nadri-subway-guide, nadri-city-guides, oneload-transit-notes]
  sources: [horang-transit-guide, go2busan-transit-card]
