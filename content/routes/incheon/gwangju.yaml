"{hub}-gwangju-bus":
  hubs: [icn-t1, icn-t2]
  area: gwangju
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-gwangju }

"{hub}-gwangju-gwangmyeong-ktx":
  hubs: [icn-t1, icn-t2]
  area: gwangju
  title: { en: Bus 6770 and KTX from Gwangmyeong, ko: 6770번 버스 + 광명발 KTX }
  segments:
    - { use: train-reservation, leg: ktx-gwangmyeong-gwangju }
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6770-gwangmyeong }
    - { use: bus-to-train-hall }
    - { use: train, leg: ktx-gwangmyeong-gwangju }

"{hub}-gwangju-yongsan-ktx":
  hubs: [icn-t1, icn-t2]
  area: gwangju
  title: { en: All-Stop and KTX from Yongsan, ko: 공항철도 + 용산발 KTX }
  segments:
    - { use: train-reservation, leg: ktx-yongsan-gwangju }
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-central" }
    - { use: all-stop-train, leg: all-stop-seoul-station }
    - { use: seoul-station-change }
    - { use: subway-train, leg: line-1-seoul-yongsan }
    - { use: subway-to-train-hall }
    - { use: train, leg: ktx-yongsan-gwangju }
