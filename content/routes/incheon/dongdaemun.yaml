"{hub}-dongdaemun-all-stop":
  hubs: [icn-t1, icn-t2]
  area: dongdaemun
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-central" }
    - { use: all-stop-train, leg: all-stop-seoul-station }
    - { use: seoul-station-change }
    - { use: subway-train, leg: line-4-seoul-ddp }
    - { use: station-exit }

"{hub}-dongdaemun-bus-6702":
  hubs: [icn-t1, icn-t2]
  area: dongdaemun
  title: { en: Airport limousine bus 6702, ko: 6702번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6702-dongdaemun }

"{hub}-dongdaemun-bus-n6701":
  hubs: [icn-t1, icn-t2]
  area: dongdaemun
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6701-dongdaemun }

"{hub}-dongdaemun-taxi":
  hubs: [icn-t1, icn-t2]
  area: dongdaemun
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-dongdaemun }
