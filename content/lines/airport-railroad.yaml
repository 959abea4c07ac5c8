arex-express:
  name: { en: Airport Express, ko: 공항철도 직통열차 }
  badge: { en: Express, ko: 직통 }
  mode: airport_express
  color: "#F2711C"
  contact: arex-lost-items
  fare: arex-express
  # 28 trains each way in 17.4 hours.
  headwayMinutes: 40
  boarding:
    icn-t1: { station: arex-icn-t1, hours: ["05:24", "22:48"] }
    icn-t2: { station: arex-icn-t2, hours: ["05:16", "22:40"], extraMinutes: 8 }
  stops: [arex-icn-t2, arex-icn-t1, arex-seoul-station]
  figureSources: [concierge-transit-facts]

# The hours end with the last train to Seoul Station. One later train ends at Digital Media City.
arex-all-stop:
  name: { en: All-Stop train, ko: 공항철도 일반열차 }
  badge: { en: All-Stop, ko: 일반 }
  mode: airport_rail
  color: "#0090D2"
  contact: arex-lost-items
  isOnMap: true
  boarding:
    icn-t1: { station: arex-icn-t1, hours: ["05:14", "23:38"] }
    icn-t2: { station: arex-icn-t2, hours: ["05:08", "23:32"], extraMinutes: 7 }
    gmp: { station: arex-gimpo, hours: ["05:42", "24:16"] }
  stops:
    [
      arex-icn-t2,
      arex-icn-t1,
      arex-cargo-terminal,
      arex-unseo,
      arex-yeongjong,
      arex-cheongna,
      arex-geomam,
      arex-gyeyang,
      arex-gimpo,
      arex-magongnaru,
      arex-dmc,
      arex-hongik,
      arex-gongdeok,
      arex-seoul-station,
    ]
  checks:
    ride:
      - en: Board toward Seoul Station, not Terminal 2
        ko: 인천공항2터미널행이 아니라 서울역 방면 열차를 타세요
  figureSources: [capital-rail-timetable]
