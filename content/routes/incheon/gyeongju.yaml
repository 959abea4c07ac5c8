"{hub}-gyeongju-bus":
  hubs: [icn-t1, icn-t2]
  area: gyeongju
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-gyeongju }

"{hub}-gyeongju-express-ktx":
  hubs: [icn-t1, icn-t2]
  area: gyeongju
  segments:
    - { use: train-reservation, leg: ktx-seoul-gyeongju }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: ktx-seoul-gyeongju }
