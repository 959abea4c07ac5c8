"{hub}-coex-all-stop":
  hubs: [icn-t1, icn-t2]
  area: coex
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-south" }
    - { use: all-stop-train, leg: all-stop-gimpo }
    - { use: gimpo-change }
    - { use: subway-train, leg: line-9-gimpo-bongeunsa }
    - { use: station-exit }

"{hub}-coex-bus-6103":
  hubs: [icn-t1, icn-t2]
  area: coex
  title: { en: Airport limousine bus 6103, ko: 6103번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6103-coex }

"{hub}-coex-bus-n6703":
  hubs: [icn-t1, icn-t2]
  area: coex
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6703-coex }

"{hub}-coex-taxi":
  hubs: [icn-t1, icn-t2]
  area: coex
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-coex }
