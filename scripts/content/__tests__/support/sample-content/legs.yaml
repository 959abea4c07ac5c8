bus-plaza: { line: bus, to: plaza, minutes: [60, 80], figureSources: [timetable] }
taxi-plaza: { line: taxi, from: t1-stop, to: plaza, minutes: 55, figureSources: [timetable] }

north-south:
  line: loop
  from: north
  via: west
  to: south
  minutes: 5
  hours: ["05:30", "24:30"]
  weekendHours: ["05:30", "23:30"]
  figureSources: [timetable]
