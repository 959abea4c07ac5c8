taxi:
  name: { en: Regular taxi, ko: 일반 택시 }
  badge: { en: Taxi, ko: 택시 }
  mode: taxi
  color: "#4B4F58"
  vehicleCapacity: 4
  runsAllDay: true
  toll: airport-expressway-toll
  surcharges: &seoul-night-surcharges
    - { start: "22:00", end: "23:00", percent: 20 }
    - { start: "23:00", end: "02:00", percent: 40 }
    - { start: "02:00", end: "04:00", percent: 20 }
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "6C" }
    icn-t2: { station: stop-icn-t2, bay: "7C" }
  checks:
    walk:
      - en: Join the Seoul queue. Deluxe and large taxis cost more
        ko: 서울행 줄에 서세요. 모범·대형 택시는 더 비싸요
      - &night-surcharge-check
        en: From 22:00 to 04:00 the meter adds a night surcharge
        ko: 22시부터 4시까지는 심야 할증이 붙어요
    exit:
      - en: The {fare:airport-expressway-toll} toll is added. No out-of-city surcharge applies
        ko: 통행료 {fare:airport-expressway-toll}이 더해져요. 시계외 할증은 없어요
  figureSources: [nadri-airport-guide]

seoul-taxi:
  name: { en: Regular taxi, ko: 일반 택시 }
  badge: { en: Taxi, ko: 택시 }
  mode: taxi
  color: "#4B4F58"
  vehicleCapacity: 4
  runsAllDay: true
  surcharges: *seoul-night-surcharges
  boarding:
    gmp: { station: stop-gimpo }
    seoul-station: { station: korail-seoul }
  checks:
    walk:
      - *night-surcharge-check
  figureSources: [nadri-airport-guide]

busan-taxi:
  name: { en: Regular taxi, ko: 일반 택시 }
  badge: { en: Taxi, ko: 택시 }
  mode: taxi
  color: "#4B4F58"
  vehicleCapacity: 4
  runsAllDay: true
  surcharges:
    - { start: "23:00", end: "00:00", percent: 20 }
    - { start: "00:00", end: "02:00", percent: 30 }
    - { start: "02:00", end: "04:00", percent: 20 }
  boarding:
    pus: { station: stop-gimhae }
  checks:
    walk:
      - en: From 23:00 to 04:00 the meter adds a night surcharge
        ko: 23시부터 4시까지는 심야 할증이 붙어요
    exit:
      - { en: Any tolls are added to the meter, ko: 통행료는 따로 더해져요 }
  figureSources: [go2busan-late-arrival]
