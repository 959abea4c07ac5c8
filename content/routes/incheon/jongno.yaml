"{hub}-jongno-all-stop":
  hubs: [icn-t1, icn-t2]
  area: jongno
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-central" }
    - { use: all-stop-train, leg: all-stop-gongdeok }
    - { use: gongdeok-change }
    - { use: subway-train, leg: line-5-gongdeok-jongno-3-ga }
    - { use: station-exit }

"{hub}-jongno-bus-6011":
  hubs: [icn-t1, icn-t2]
  area: jongno
  title: { en: Airport limousine bus 6011, ko: 6011번 공항 리무진 }
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-6011-jongno }

"{hub}-jongno-bus-n6002":
  hubs: [icn-t1, icn-t2]
  area: jongno
  segments:
    - { use: "{hub}-to-bus" }
    - { use: airport-bus-boarding }
    - { use: airport-bus, leg: bus-n6002-jongno }

"{hub}-jongno-taxi":
  hubs: [icn-t1, icn-t2]
  area: jongno
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-jongno }
