# `minutes` runs from the timetable time to 15% more.

express-bus-busan:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-busan
  minutes: [240, 275]
  fare: express-bus-busan
  hours: ["06:00", "26:00"]
  figureSources: [national-express-bus-data]

express-bus-daegu:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-dongdaegu
  minutes: [210, 240]
  fare: express-bus-daegu
  hours: ["06:00", "25:30"]
  figureSources: [national-express-bus-data]

express-bus-daejeon:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-daejeon
  minutes: [120, 140]
  fare: express-bus-daejeon
  hours: ["06:00", "24:00"]
  figureSources: [national-express-bus-data]

express-bus-gwangju:
  line: express-bus
  from: terminal-central-city
  to: terminal-gwangju
  minutes: [200, 230]
  fare: express-bus-gwangju
  hours: ["05:30", "26:00"]
  checks:
    buy:
      - en: Korea has two Gwangjus. The ticket must say 유·스퀘어, not 경기
        ko: 광주는 두 곳이에요. 표가 ‘경기’가 아닌 ‘유·스퀘어’인지 확인하세요
  figureSources: [national-express-bus-data]

express-bus-jeonju:
  line: express-bus
  from: terminal-central-city
  to: terminal-jeonju-express
  minutes: [160, 185]
  fare: express-bus-jeonju
  hours: ["05:30", "24:00"]
  figureSources: [national-express-bus-data]

express-bus-gyeongju:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-gyeongju-express
  minutes: [210, 240]
  fare: express-bus-gyeongju
  hours: ["06:50", "22:00"]
  checks:
    buy:
      - &long-headway-check
        en: Buses can be over two hours apart. Check the time first
        ko: 배차 간격이 2시간을 넘기도 해요. 시각부터 확인하세요
  figureSources: [national-express-bus-data]

express-bus-gangneung:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-gangneung-express
  minutes: [170, 195]
  fare: express-bus-gangneung
  hours: ["06:00", "23:00"]
  figureSources: [national-express-bus-data]

express-bus-sokcho:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-sokcho-express
  minutes: [140, 160]
  fare: express-bus-sokcho
  hours: ["06:00", "23:30"]
  checks:
    ride:
      - &sokcho-express-intercity
        en: Sokcho's express and intercity terminals are far apart. Note which is yours
        ko: 속초는 고속터미널과 시외터미널이 멀리 떨어져 있어요
  figureSources: [national-express-bus-data]
  sources: [korea-experience-sokcho-terminals]

express-bus-pyeongtaek:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-pyeongtaek-express
  minutes: [55, 65]
  fare: express-bus-pyeongtaek
  hours: ["06:00", "23:30"]
  figureSources: [national-express-bus-data]

express-bus-chuncheon:
  line: express-bus
  from: terminal-gyeongbu
  to: terminal-chuncheon-express
  minutes: [90, 105]
  fare: express-bus-chuncheon
  hours: ["06:50", "21:00"]
  checks:
    buy:
      - *long-headway-check
  figureSources: [national-express-bus-data]

dong-seoul-bus-sokcho:
  line: dong-seoul-bus
  from: terminal-dong-seoul
  to: terminal-sokcho-express
  minutes: [150, 170]
  fare: dong-seoul-bus-sokcho
  hours: ["07:00", "20:00"]
  checks:
    ride:
      - *sokcho-express-intercity
  figureSources: [national-express-bus-data]
  sources: [korea-experience-sokcho-terminals]
