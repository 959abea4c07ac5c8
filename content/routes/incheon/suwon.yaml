"{hub}-suwon-bus-4100":
  hubs: [icn-t1, icn-t2]
  area: suwon
  title: { en: Airport limousine bus 4100, ko: 4100번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-4100-suwon }

"{hub}-suwon-express-itx":
  hubs: [icn-t1, icn-t2]
  area: suwon
  segments:
    - { use: train-reservation, leg: itx-seoul-suwon }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: itx-seoul-suwon }
