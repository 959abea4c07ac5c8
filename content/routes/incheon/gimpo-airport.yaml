"{hub}-gimpo-airport-all-stop":
  hubs: [icn-t1, icn-t2]
  area: gimpo-airport
  segments:
    - { use: "{hub}-to-rail" }
    - { use: all-stop-gate, fare: "all-stop-{hub}-gimpo" }
    - { use: all-stop-train, leg: "all-stop-{hub}-gimpo-airport" }
    - { use: gimpo-terminal-exit }

"{hub}-gimpo-airport-taxi":
  hubs: [icn-t1, icn-t2]
  area: gimpo-airport
  segments:
    - { use: icn-taxi-stand }
    - { use: metered-taxi, leg: taxi-gimpo-airport }
