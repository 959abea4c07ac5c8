"{hub}-myeongdong-all-stop":
  hubs: [icn-t1, icn-t2]
  area: myeongdong
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-central" }
    - { use: all-stop-train, leg: all-stop-seoul-station }
    - { use: seoul-station-change }
    - { use: subway-train, leg: line-4-seoul-myeongdong }
    - { use: station-exit }

"{hub}-myeongdong-express":
  hubs: [icn-t1, icn-t2]
  area: myeongdong
  segments:
    - { use: "{hub}-to-rail" }
    - { use: express-train, leg: arex-express }
    - { use: express-to-subway, fare: subway-up-to-10-km }
    - { use: subway-train, leg: line-4-seoul-myeongdong }
    - { use: station-exit }

"{hub}-myeongdong-bus-6015":
  hubs: [icn-t1, icn-t2]
  area: myeongdong
  title: { en: Airport limousine bus 6015, ko: 6015번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6015-myeongdong }

"{hub}-myeongdong-bus-n6701":
  hubs: [icn-t1, icn-t2]
  area: myeongdong
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6701-myeongdong }

"{hub}-myeongdong-taxi":
  hubs: [icn-t1, icn-t2]
  area: myeongdong
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-myeongdong }
