# `minutes` is from Terminal 1.

bus-n6701-seoul-station:
  line: bus-n6701
  to: stop-seoul-station-exit-4
  # 60 min by the timetable, plus 15%.
  minutes: [60, 70]
  checks:
    ride:
      - &stop-not-last { en: Your stop is not the last one, ko: 종점이 아니니 지나치지 마세요 }
  figureSources: [nadri-airport-guide]

bus-n6701-myeongdong:
  line: bus-n6701
  to: stop-euljiro-1-ga-02639
  # 65 min by the timetable, plus 15%.
  minutes: [65, 75]
  checks:
    ride:
      - *stop-not-last
      - { en: This stop is at the north end of Myeongdong, ko: 명동 북쪽 끝에 있는 정류장이에요 }
  figureSources: [nadri-airport-guide]

bus-n6002-hongdae:
  line: bus-n6002
  to: stop-hongik
  # 45 min by the timetable, plus 15%.
  minutes: [45, 50]
  checks:
    ride:
      - en: Yours is the first stop in Seoul, so stay awake
        ko: 서울에서 첫 번째 정류장이니 지나치지 마세요
  figureSources: [nadri-airport-guide]

bus-n6000-gangnam:
  line: bus-n6000
  to: stop-gangnam-express-bus-terminal
  # 70 min by the timetable, plus 15%.
  minutes: [70, 80]
  checks:
    ride:
      - en: Gangnam Station is 2 to 3 km further. A taxi there is not in this fare
        ko: 강남역까지는 택시로 2~3km 더 가야 해요. 택시비는 별도예요
  figureSources: [nadri-airport-guide]

bus-n6701-dongdaemun:
  line: bus-n6701
  to: stop-ddp
  # 70 min by the timetable, plus 15%.
  minutes: [70, 80]
  checks:
    ride:
      - { en: Yours is the last stop, ko: 종점에서 내리세요 }
  figureSources: [nadri-airport-guide]

bus-n6002-jongno:
  line: bus-n6002
  to: stop-gwanghwamun-four-seasons
  # 60 min by the timetable, plus 15%.
  minutes: [60, 70]
  checks:
    ride:
      - *stop-not-last
      - en: Insadong is over 1 km east. With bags, take a taxi
        ko: 인사동은 동쪽으로 1km가 넘어요. 짐이 있으면 택시를 타세요
  figureSources: [nadri-airport-guide]

bus-n6703-jamsil:
  line: bus-n6703
  to: stop-jamsil-lotte-world
  # 70 min by the timetable, plus 15%.
  minutes: [70, 80]
  checks:
    ride:
      - *stop-not-last
  figureSources: [nadri-airport-guide]

bus-n6703-coex:
  line: bus-n6703
  to: stop-coex
  # 65 min by the timetable, plus 15%.
  minutes: [65, 75]
  checks:
    ride:
      - *stop-not-last
  figureSources: [nadri-airport-guide]
