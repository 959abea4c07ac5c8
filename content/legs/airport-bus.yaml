# At Incheon Airport, `minutes` is from Terminal 1.

bus-6001-seoul-station:
  line: bus-6001
  to: stop-seoul-square
  # Estimate: from the night bus time of 60 min to the general 80 min plus 25% for traffic.
  minutes: [60, 100]
  checks:
    ride:
      - &stop-not-last { en: Your stop is not the last one, ko: 종점이 아니니 지나치지 마세요 }
  figureSources: [nadri-airport-guide]

bus-6015-myeongdong:
  line: bus-6015
  to: stop-myeongdong
  # About 80 min, plus 25% for traffic.
  minutes: [80, 100]
  checks:
    ride:
      - en: Myeong-dong Station comes last. For Lotte Hotel, get off at the ibis
        ko: 명동역은 마지막에 서요. 롯데호텔에 가려면 이비스호텔 정류장에서 내리세요
  figureSources: [koreatrip-myeongdong-bus]

bus-6002-hongdae:
  line: bus-6002
  to: stop-hongik
  # Estimate: from the night bus time of 45 min to the general 80 min.
  minutes: [45, 80]
  checks:
    ride:
      - *stop-not-last
  figureSources: [nadri-airport-guide]

bus-6020-gangnam:
  line: bus-6020
  to: stop-gangnam
  # Estimate: 72 to 82 min in the other direction, plus 25% for traffic.
  minutes: [72, 105]
  checks:
    ride:
      - *stop-not-last
  figureSources: [seoul-limousine-timetable]

bus-6702-dongdaemun:
  line: bus-6702
  to: stop-ddp
  # Estimate: bus-6001-seoul-station plus 10 stops at 1.5 to 2 min.
  minutes: [75, 120]
  checks:
    ride:
      - *stop-not-last
  figureSources: [nadri-airport-guide]

bus-6011-jongno:
  line: bus-6011
  to: stop-anguk
  # Estimate: from the night bus time of 60 min to the general 80 min plus 25% for traffic.
  minutes: [60, 100]
  checks:
    ride:
      - *stop-not-last
      - { en: Insadong starts by subway Exit 6, ko: 인사동은 안국역 6번 출구 쪽이에요 }
  figureSources: [nadri-airport-guide]
  sources: [concierge-station-exits]

bus-6705a-jamsil:
  line: bus-6705a
  to: stop-jamsil-lotte-world
  # Estimate: bus 6200 takes 65 to 75 min in the other direction; plus 25% for traffic.
  minutes: [65, 95]
  checks:
    ride:
      - en: Yours is the first stop in Seoul, so stay awake
        ko: 서울에서 첫 번째 정류장이니 지나치지 마세요
  figureSources: [seoul-limousine-timetable]

bus-6103-coex:
  line: bus-6103
  to: stop-coex-city-airport
  # Estimate: from the night bus time of 65 min to the general 80 min plus 25% for traffic.
  minutes: [65, 100]
  checks:
    ride:
      - { en: Yours is the last stop, ko: 종점에서 내리세요 }
  figureSources: [nadri-airport-guide]

bus-6777-songdo:
  line: bus-6777
  to: stop-songdo-central-park
  # Estimate: bus 6770 passes Songdo (17 km) on a 50 min run of 38 km; from 50 x 17 / 38 to all 50.
  minutes: [25, 50]
  checks:
    ride:
      - *stop-not-last
  figureSources: [korea-experience-bus-6770]

bus-4100-suwon:
  line: bus-4100
  to: stop-suwon-station
  # Estimate: 52 km in a straight line, at 1.3 (bus 6770) to 1.6 (bus 8864) min per km, plus 25% for
  # traffic.
  minutes: [70, 105]
  checks:
    ride:
      - *stop-not-last
  figureSources: [korea-experience-bus-6770, airport-bound-coach-timetable]

bus-8864-pyeongtaek:
  line: bus-8864
  to: terminal-pyeongtaek
  # Estimate: 125 min in the other direction, plus 15%.
  minutes: [125, 145]
  checks:
    ride:
      - { en: It does not stop at Camp Humphreys, ko: 캠프 험프리스에는 서지 않아요 }
  figureSources: [airport-bound-coach-timetable]

bus-6770-gwangmyeong:
  line: bus-6770
  to: korail-gwangmyeong
  # Estimate: 50 min in the other direction, plus 25% for traffic.
  minutes: [50, 65]
  checks:
    ride:
      - { en: Yours is the last stop, ko: 종점에서 내리세요 }
  figureSources: [korea-experience-bus-6770]

gimhae-limousine-1:
  line: gimhae-limousine-1
  to: stop-haeundae-beach
  # Estimate: a taxi takes 70 min; plus up to 50% for stops and traffic.
  minutes: [70, 105]
  checks:
    ride:
      - *stop-not-last
  figureSources: [go2busan-late-arrival]

gimhae-limousine-2:
  line: gimhae-limousine-2
  to: stop-seomyeon
  # Estimate: a taxi takes 45 min; plus up to 50% for stops and traffic.
  minutes: [45, 70]
  checks:
    ride:
      - *stop-not-last
  figureSources: [go2busan-late-arrival]
