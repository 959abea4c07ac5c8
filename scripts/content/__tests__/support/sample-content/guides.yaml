airport:
  topic: airport_exit
  title: { en: Leaving the airport, ko: 공항에서 나가기 }
  summary: { en: By bus, ko: 버스로 }
  sections:
    - heading: { en: Bus, ko: 버스 }
      body:
        en: |
          The bus costs {fare:bus}.
          Buy first.
        ko: 버스 요금은 {fare:bus}이에요.
      ranges:
        - { label: { en: Fare, ko: 요금 }, fare: bus }
        - { label: { en: Ride, ko: 소요 시간 }, leg: bus-plaza }
