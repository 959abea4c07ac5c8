"{hub}-seoul-station-express":
  hubs: [icn-t1, icn-t2]
  area: seoul-station
  segments:
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-exit }

"{hub}-seoul-station-all-stop":
  hubs: [icn-t1, icn-t2]
  area: seoul-station
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-seoul-station" }
    - { use: all-stop-train, leg: all-stop-seoul-station }
    - { use: station-exit }

"{hub}-seoul-station-bus-6001":
  hubs: [icn-t1, icn-t2]
  area: seoul-station
  title: { en: Airport limousine bus 6001, ko: 6001번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6001-seoul-station }

"{hub}-seoul-station-bus-n6701":
  hubs: [icn-t1, icn-t2]
  area: seoul-station
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6701-seoul-station }

"{hub}-seoul-station-taxi":
  hubs: [icn-t1, icn-t2]
  area: seoul-station
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-seoul-station }
