"{hub}-jamsil-all-stop":
  hubs: [icn-t1, icn-t2]
  area: jamsil
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-south" }
    - { use: all-stop-train, leg: all-stop-gimpo }
    - { use: gimpo-change }
    - { use: subway-train, leg: line-9-gimpo-sports-complex }
    - { use: change }
    - { use: subway-train, leg: line-2-sports-complex-jamsil }
    - { use: station-exit }

"{hub}-jamsil-bus-6705a":
  hubs: [icn-t1, icn-t2]
  area: jamsil
  title: { en: Airport limousine bus 6705A, ko: 6705A번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6705a-jamsil }

"{hub}-jamsil-bus-n6703":
  hubs: [icn-t1, icn-t2]
  area: jamsil
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6703-jamsil }

"{hub}-jamsil-taxi":
  hubs: [icn-t1, icn-t2]
  area: jamsil
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-jamsil }
