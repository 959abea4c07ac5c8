"{hub}-yeosu-bus":
  hubs: [icn-t1, icn-t2]
  area: yeosu
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-yeosu }

"{hub}-yeosu-gwangmyeong-ktx":
  hubs: [icn-t1, icn-t2]
  area: yeosu
  title: { en: Bus 6770 and KTX from Gwangmyeong, ko: 6770번 버스 + 광명발 KTX }
  segments:
    - { use: train-reservation, leg: ktx-gwangmyeong-yeosu }
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6770-gwangmyeong }
    - { use: bus-to-train-hall }
    - { use: train, leg: ktx-gwangmyeong-yeosu }
