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
    # Estimate: the All-Stop takes 7 min more from Terminal 2. No source prices the extra distance.
    icn-t2: { station: stop-icn-t2, bay: "7C", extraMinutes: 7 }
  checks:
    walk:
      - en: Join the Seoul queue. Deluxe and large taxis cost more
        ko: 서울행 줄에 서세요. 모범·대형 택시는 더 비싸요
    exit:
      - &night-surcharge-check
        en: The fare below is a daytime estimate. From 22:00 to 04:00 add 20 to 40%
        ko: 아래는 주간 예상 요금이에요. 22시~4시에는 20~40% 할증돼요
      - en: It includes the {fare:airport-expressway-toll} toll that is added to the meter. No out-of-city surcharge applies
        ko: 미터 요금에 더해지는 통행료 {fare:airport-expressway-toll}을 포함했어요. 시계외 할증은 없어요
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
    exit:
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
    exit:
      - en: The fare below is a daytime estimate. From 23:00 to 04:00 add 20 to 30%
        ko: 아래는 주간 예상 요금이에요. 23시~4시에는 20~30% 할증돼요
      - { en: Any tolls are added to the meter, ko: 통행료는 따로 더해져요 }
  figureSources: [go2busan-late-arrival]
