"{hub}-itaewon-all-stop":
  hubs: [icn-t1, icn-t2]
  area: itaewon
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-central" }
    - { use: all-stop-train, leg: all-stop-gongdeok }
    - { use: gongdeok-change }
    - { use: subway-train, leg: line-6-gongdeok-itaewon }
    - { use: station-exit }

"{hub}-itaewon-taxi":
  hubs: [icn-t1, icn-t2]
  area: itaewon
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-itaewon }
