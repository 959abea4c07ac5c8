"{hub}-daegu-bus":
  hubs: [icn-t1, icn-t2]
  area: daegu
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-daegu }

"{hub}-daegu-express-ktx":
  hubs: [icn-t1, icn-t2]
  area: daegu
  segments:
    - { use: train-reservation, leg: ktx-seoul-daegu }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: ktx-seoul-daegu }
