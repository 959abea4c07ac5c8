"{hub}-pyeongtaek-bus-8864":
  hubs: [icn-t1, icn-t2]
  area: pyeongtaek
  title: { en: Airport limousine bus 8864, ko: 8864번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-8864-pyeongtaek }

"{hub}-pyeongtaek-express-itx":
  hubs: [icn-t1, icn-t2]
  area: pyeongtaek
  segments:
    - { use: train-reservation, leg: itx-seoul-pyeongtaek }
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-train-hall }
    - { use: train, leg: itx-seoul-pyeongtaek }
