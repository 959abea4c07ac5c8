"{hub}-gangneung-bus":
  hubs: [icn-t1, icn-t2]
  area: gangneung
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-gangneung }

"{hub}-gangneung-express-bus":
  hubs: [icn-t1, icn-t2]
  area: gangneung
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-south" }
    - { use: all-stop-train, leg: all-stop-gimpo }
    - { use: gimpo-change }
    - { use: subway-train, leg: line-9-gimpo-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-gangneung }

"{hub}-gangneung-express-ktx":
  hubs: [icn-t1, icn-t2]
  area: gangneung
  segments:
    - { use: train-reservation, leg: ktx-seoul-gangneung }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: ktx-seoul-gangneung }
