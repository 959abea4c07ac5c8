"{hub}-chuncheon-bus":
  hubs: [icn-t1, icn-t2]
  area: chuncheon
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-chuncheon }

"{hub}-chuncheon-yongsan-itx":
  hubs: [icn-t1, icn-t2]
  area: chuncheon
  title: { en: All-Stop and ITX from Yongsan, ko: 공항철도 + 용산발 ITX-청춘 }
  segments:
    - { use: train-reservation, leg: itx-yongsan-chuncheon }
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-central" }
    - { use: all-stop-train, leg: all-stop-seoul-station }
    - { use: seoul-station-change }
    - { use: subway-train, leg: line-1-seoul-yongsan }
    - { use: subway-to-train-hall }
    - { use: train, leg: itx-yongsan-chuncheon }
