# Estimates. The figures are from February 2026, before a rise of 9.2% on the one route with later
# data. Each range runs from the cheapest class then to the dearest fare with that rise.

# 61,900 x 1.092
express-bus-busan:
  { krw: [26700, 67600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 46,800 x 1.092
express-bus-daegu:
  { krw: [20300, 51100], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 25,800 x 1.092
express-bus-daejeon:
  { krw: [11400, 28200], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 48,000 x 1.092
express-bus-gwangju:
  { krw: [20800, 52400], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 28,600 x 1.092
express-bus-jeonju:
  { krw: [15000, 31200], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 52,300 x 1.092
express-bus-gyeongju:
  { krw: [22700, 57100], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 36,300 x 1.092
express-bus-gangneung:
  { krw: [24600, 39600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 28,900 x 1.092
express-bus-sokcho:
  { krw: [17200, 31600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 9,400 x 1.092
express-bus-pyeongtaek:
  { krw: [6100, 10300], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 10,100 x 1.092
express-bus-chuncheon:
  { krw: [10100, 11000], sources: [national-express-bus-data, bustago-daejeon-timetable] }
# 27,100 x 1.092
dong-seoul-bus-sokcho:
  { krw: [20900, 29600], sources: [national-express-bus-data, bustago-daejeon-timetable] }
