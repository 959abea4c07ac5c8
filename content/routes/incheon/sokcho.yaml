"{hub}-sokcho-bus":
  hubs: [icn-t1, icn-t2]
  area: sokcho
  segments:
    - { use: "{hub}-to-bus" }
    - { use: intercity-bus-boarding }
    - { use: intercity-bus, leg: bus-sokcho }

"{hub}-sokcho-express-bus":
  hubs: [icn-t1, icn-t2]
  area: sokcho
  title: { en: All-Stop and express bus from Seoul, ko: 공항철도 + 서울발 고속버스 }
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-south" }
    - { use: all-stop-train, leg: all-stop-gimpo }
    - { use: gimpo-change }
    - { use: subway-train, leg: line-9-gimpo-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-sokcho }
