"{hub}-gangnam-all-stop":
  hubs: [icn-t1, icn-t2]
  area: gangnam
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-south" }
    - { use: all-stop-train, leg: all-stop-gimpo }
    - { use: gimpo-change }
    - { use: subway-train, leg: line-9-gimpo-sinnonhyeon }
    - { use: station-exit }

"{hub}-gangnam-bus-6020":
  hubs: [icn-t1, icn-t2]
  area: gangnam
  title: { en: Airport limousine bus 6020, ko: 6020번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6020-gangnam }

"{hub}-gangnam-bus-n6000":
  hubs: [icn-t1, icn-t2]
  area: gangnam
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6000-gangnam }

"{hub}-gangnam-taxi":
  hubs: [icn-t1, icn-t2]
  area: gangnam
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-gangnam }
