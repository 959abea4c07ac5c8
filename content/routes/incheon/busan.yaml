"{hub}-busan-bus":
  hubs: [icn-t1, icn-t2]
  area: busan
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-busan }

"{hub}-busan-express-ktx":
  hubs: [icn-t1, icn-t2]
  area: busan
  segments:
    - { use: train-reservation, leg: ktx-seoul-busan }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: ktx-seoul-busan }

"{hub}-busan-gwangmyeong-ktx":
  hubs: [icn-t1, icn-t2]
  area: busan
  title: { en: Bus 6770 and KTX from Gwangmyeong, ko: 6770번 버스 + 광명발 KTX }
  segments:
    - { use: train-reservation, leg: ktx-gwangmyeong-busan }
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6770-gwangmyeong }
    - { use: bus-to-train-hall }
    - { use: train, leg: ktx-gwangmyeong-busan }
