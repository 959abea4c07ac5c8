bus-n6000:
  name: { en: Night bus N6000, ko: N6000번 심야버스 }
  badge: { en: N6000, ko: N6000 }
  mode: airport_bus
  color: "#7A5A32"
  contact: airport-limousine
  fare: bus-n6000
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "6A"
      departures: ["24:10", "24:50", "25:30", "26:10", "27:40", "28:20"]
    icn-t2:
      station: stop-icn-t2
      bay: "28"
      departures: ["23:50", "24:30", "25:10", "25:50", "27:20", "28:00"]
      extraMinutes: 20
  stops:
    [stop-icn-t2, stop-icn-t1, stop-songjeong, stop-yeomchang, stop-gangnam-express-bus-terminal]
  figureSources: [airport-bus-data]

bus-n6002:
  name: { en: Night bus N6002, ko: N6002번 심야버스 }
  badge: { en: N6002, ko: N6002 }
  mode: airport_bus
  color: "#7A5A32"
  contact: airport-limousine
  fare: bus-n6002
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "6A"
      departures: ["24:00", "24:30", "25:00", "25:40", "28:00", "28:40"]
    icn-t2:
      station: stop-icn-t2
      bay: "30"
      departures: ["23:40", "24:10", "24:40", "25:20", "27:40", "28:20"]
      extraMinutes: 20
  stops: [stop-icn-t2, stop-icn-t1, stop-hongik, stop-gwanghwamun-four-seasons]
  figureSources: [airport-bus-data]

bus-n6701:
  name: { en: Night bus N6701, ko: N6701번 심야버스 }
  badge: { en: N6701, ko: N6701 }
  mode: airport_bus
  color: "#7A5A32"
  contact: k-airport-limousine
  fare: bus-n6701
  boarding:
    icn-t1:
      { station: stop-icn-t1, bay: "3B", departures: ["23:50", "24:40", "25:40", "27:45", "28:40"] }
    icn-t2:
      station: stop-icn-t2
      bay: "18"
      departures: ["23:30", "24:20", "25:20", "27:25", "28:20"]
      extraMinutes: 20
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-mapo,
      stop-seoul-station-exit-4,
      stop-euljiro-1-ga-02639,
      stop-ddp,
    ]
  figureSources: [airport-bus-data]

bus-n6703:
  name: { en: Night bus N6703, ko: N6703번 심야버스 }
  badge: { en: N6703, ko: N6703 }
  mode: airport_bus
  color: "#7A5A32"
  contact: k-airport-limousine
  fare: bus-n6703
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "3B"
      departures: ["23:40", "24:20", "25:05", "25:45", "27:50", "28:50"]
    icn-t2:
      station: stop-icn-t2
      bay: "19"
      departures: ["23:20", "23:58", "24:45", "25:25", "27:30", "28:30"]
      extraMinutes: 20
  stops:
    [stop-icn-t2, stop-icn-t1, stop-seorae-village-entrance, stop-coex, stop-jamsil-lotte-world]
  figureSources: [airport-bus-data]
