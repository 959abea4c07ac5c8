"{hub}-hongdae-all-stop":
  hubs: [icn-t1, icn-t2]
  area: hongdae
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-hongdae" }
    - { use: all-stop-train, leg: all-stop-hongik }
    - { use: station-exit }

"{hub}-hongdae-bus-6002":
  hubs: [icn-t1, icn-t2]
  area: hongdae
  title: { en: Airport limousine bus 6002, ko: 6002번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6002-hongdae }

"{hub}-hongdae-bus-n6002":
  hubs: [icn-t1, icn-t2]
  area: hongdae
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6002-hongdae }

"{hub}-hongdae-taxi":
  hubs: [icn-t1, icn-t2]
  area: hongdae
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-hongdae }
