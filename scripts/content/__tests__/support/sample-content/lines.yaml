bus:
  name: { en: Bus 1, ko: 1번 버스 }
  badge: { en: "1", ko: "1" }
  mode: airport_bus
  color: "#7A5A32"
  fare: bus
  boarding:
    t1: { station: t1-stop, bay: 5B, hours: ["06:00", "23:30"] }
    t2: { station: t2-stop, bay: "28", departures: ["21:00", "25:20"], extraMinutes: 20 }
  stops: [t2-stop, t1-stop, plaza]

loop:
  name: { en: Line 2, ko: 2호선 }
  badge: { en: "2", ko: "2" }
  mode: subway
  color: "#00A84D"
  fare: subway
  isLoop: true
  isOnMap: true
  stops: [north, east, south, west]

taxi:
  name: { en: Taxi, ko: 택시 }
  badge: { en: Taxi, ko: 택시 }
  mode: taxi
  color: "#4B4F58"
  fare: taxi
  toll: toll
  vehicleCapacity: 4
  surcharges: [{ start: "23:00", end: "02:00", percent: 40 }]
  runsAllDay: true
