# `minutes` is from Terminal 1.

bus-busan:
  line: bus-busan
  to: terminal-haeundae
  # 360 min from Terminal 2, less 20, plus 15%.
  minutes: [340, 390]
  figureSources: [national-intercity-bus-data]

bus-daegu:
  line: bus-daegu
  to: terminal-dongdaegu
  # Estimate: 261 km in a straight line, at 0.93 (Gwangju bus) to 1.1 (Daejeon bus) min per km.
  minutes: [245, 290]
  figureSources: [airport-bound-coach-timetable, ibs-daejeon-bus]

bus-daejeon:
  line: bus-daejeon
  to: terminal-daejeon
  # Estimate: 165 min to the Government Complex, plus 10 to 15 for one more stop, plus 15%.
  minutes: [175, 205]
  figureSources: [ibs-daejeon-bus]

bus-gwangju:
  line: bus-gwangju
  to: terminal-gwangju
  # Estimate: 240 min in the other direction, plus 15%.
  minutes: [240, 275]
  figureSources: [airport-bound-coach-timetable]

bus-jeonju:
  line: bus-jeonju
  to: terminal-jeonju-limousine
  # Estimate: 190 km in a straight line, at 0.93 (Gwangju bus) to 1.1 (Daejeon bus) min per km, plus
  # 40 min by way of Gimpo.
  minutes: [175, 250]
  figureSources: [airport-bound-coach-timetable, ibs-daejeon-bus]

bus-gyeongju:
  line: bus-gyeongju
  to: terminal-gyeongju
  # Estimate: 304 km in a straight line, at 0.93 (Gwangju bus) to 1.1 (Daejeon bus) min per km.
  minutes: [285, 335]
  figureSources: [airport-bound-coach-timetable, ibs-daejeon-bus]

bus-gangneung:
  line: bus-gangneung
  to: terminal-gangneung
  # 235 min, plus 15%.
  minutes: [235, 270]
  figureSources: [scenaro-gangneung-bus]

bus-sokcho:
  line: bus-sokcho
  to: terminal-sokcho
  # Estimate: 235 min to Gangneung x 206 / 216 km, plus 15%.
  minutes: [225, 260]
  checks:
    ride:
      - en: Sokcho's express and intercity terminals are far apart. Note which is yours
        ko: 속초는 고속터미널과 시외터미널이 멀리 떨어져 있어요
  figureSources: [scenaro-gangneung-bus]
  sources: [korea-experience-sokcho-terminals]

bus-chuncheon:
  line: bus-chuncheon
  to: terminal-chuncheon
  # Estimate: 121 km in a straight line, at 1.1 (Daejeon bus) to 1.6 (bus 8864) min per km.
  minutes: [130, 195]
  figureSources: [airport-bound-coach-timetable, ibs-daejeon-bus]

bus-yeosu:
  line: bus-yeosu
  to: terminal-yeosu
  # Estimate: 350 min in the other direction, plus 15%.
  minutes: [350, 400]
  figureSources: [airport-bound-coach-timetable]
