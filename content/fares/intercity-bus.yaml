# Estimate: daytime deluxe, up to premium at night (x 44,400 / 28,500, as on the Daejeon bus).
bus-busan: { krw: [58400, 91000], sources: [airport-bus-data, bustago-daejeon-timetable] }
# Estimate: daytime deluxe, plus 20% at night.
bus-daegu: { krw: [45200, 54200], sources: [airport-bus-data, bustago-daejeon-timetable] }
# Estimate: daytime deluxe, up to premium at night (x 44,400 / 28,500, as on the Daejeon bus).
bus-daejeon: { krw: [30100, 46900], sources: [airport-bus-data, bustago-daejeon-timetable] }
# Estimate: daytime deluxe, up to premium at night (x 44,400 / 28,500, as on the Daejeon bus).
bus-gwangju: { krw: [43500, 67800], sources: [airport-bus-data, bustago-daejeon-timetable] }
# 29,800 by way of Gimpo and 34,000 direct. The top is an estimate: 29,800 plus 20% at night.
bus-jeonju: { krw: [29800, 35800], sources: [airport-bus-data, bustago-daejeon-timetable] }
# Estimate: between the fares to Dongdaegu (45,200) and to Pohang (54,800), plus 20% at night.
bus-gyeongju: { krw: [45200, 65800], sources: [airport-bus-data, bustago-daejeon-timetable] }
bus-gangneung: { krw: 41000, sources: [airport-bus-data] }
bus-sokcho: { krw: 39600, sources: [airport-bus-data] }
# Estimate: daytime deluxe, plus 20% at night.
bus-chuncheon: { krw: [29000, 34800], sources: [airport-bus-data, bustago-daejeon-timetable] }
bus-yeosu: { krw: 54500, sources: [airport-bus-data] }
