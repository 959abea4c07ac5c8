"{hub}-songdo-all-stop":
  hubs: [icn-t1, icn-t2]
  area: songdo
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-songdo" }
    - { use: all-stop-train, leg: all-stop-gyeyang }
    - { use: change }
    - { use: subway-train, leg: incheon-1-central-park }
    - { use: station-exit }

"{hub}-songdo-bus-6777":
  hubs: [icn-t1, icn-t2]
  area: songdo
  title: { en: Airport limousine bus 6777, ko: 6777번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6777-songdo }
