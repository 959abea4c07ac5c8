"{hub}-gangneung-bus":
  hubs: [icn-t1, icn-t2]
  area: gangneung
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-gangneung }

"{hub}-gangneung-express-ktx":
  hubs: [icn-t1, icn-t2]
  area: gangneung
  segments:
    - { use: train-reservation, leg: ktx-seoul-gangneung }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: ktx-seoul-gangneung }
