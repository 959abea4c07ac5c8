"{hub}-jeonju-bus":
  hubs: [icn-t1, icn-t2]
  area: jeonju
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-jeonju }

"{hub}-jeonju-express-bus":
  hubs: [icn-t1, icn-t2]
  area: jeonju
  title: { en: All-Stop and express bus from Seoul, ko: 공항철도 + 서울발 고속버스 }
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-south" }
    - { use: all-stop-train, leg: all-stop-gimpo }
    - { use: gimpo-change }
    - { use: subway-train, leg: line-9-gimpo-bus-terminal }
    - { use: to-central-city }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-jeonju }

"{hub}-jeonju-gwangmyeong-ktx":
  hubs: [icn-t1, icn-t2]
  area: jeonju
  title: { en: Bus 6770 and KTX from Gwangmyeong, ko: 6770번 버스 + 광명발 KTX }
  segments:
    - { use: train-reservation, leg: ktx-gwangmyeong-jeonju }
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6770-gwangmyeong }
    - { use: bus-to-train-hall }
    - { use: train, leg: ktx-gwangmyeong-jeonju }
