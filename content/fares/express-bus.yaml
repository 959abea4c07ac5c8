# Estimates. The source's fares are from February 2026, before a rise of 9.2% on the one route with
# later data. Each range runs from the cheapest class to the dearest fare, both with that rise.

# 26,700 to 61,900, x 1.092
express-bus-busan:
  { krw: [29200, 67600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 20,300 to 46,800, x 1.092
express-bus-daegu:
  { krw: [22200, 51100], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 11,400 to 25,800, x 1.092
express-bus-daejeon:
  { krw: [12400, 28200], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 20,800 to 48,000, x 1.092
express-bus-gwangju:
  { krw: [22700, 52400], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 15,000 to 28,600, x 1.092
express-bus-jeonju:
  { krw: [16400, 31200], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 22,700 to 52,300, x 1.092
express-bus-gyeongju:
  { krw: [24800, 57100], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 24,600 to 36,300, x 1.092
express-bus-gangneung:
  { krw: [26900, 39600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 17,200 to 28,900, x 1.092
express-bus-sokcho:
  { krw: [18800, 31600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 6,100 to 9,400, x 1.092
express-bus-pyeongtaek:
  { krw: [6700, 10300], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 10,100 x 1.092
express-bus-chuncheon:
  { krw: 11000, sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 20,900 to 27,100, x 1.092
dong-seoul-bus-sokcho:
  { krw: [22800, 29600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
