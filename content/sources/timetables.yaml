capital-rail-timetable:
  label: { en: Subway timetable data (copy), ko: 지하철 시각표 데이터(사본) }
  subject: { en: First and last trains by destination, ko: 행선지별 첫차와 막차 }
  url: https://github.com/SKNETWORKS-FAMILY-AICAMP/SKN32-FINAL-6TEAM/blob/37a450e7588b/datasets/mobility/processed/mobility/timetable_v1.jsonl.gz
  verifiedAt: 2026-09-09

airport-bound-coach-timetable:
  label: { en: Bus operators' timetables (copy), ko: 버스 회사 시간표(사본) }
  subject: { en: Intercity buses to Incheon Airport, ko: 인천공항행 시외버스 }
  url: https://github.com/shpdragonfly-bit/callsign-finder/blob/0f99d98547bd/web/busgo.json
  verifiedAt: 2026-11-16

# Dated by its metro timetables. Those of the light rail are from 2026-10-20.
busan-rail-timetable:
  label: { en: Busan Metro GTFS (copy), ko: 부산 도시철도 GTFS(사본) }
  subject: { en: Busan metro and light rail timetables, ko: 부산 도시철도·경전철 시간표 }
  url: https://github.com/azlkiniue/busan-metro-gtfs/tree/9e5427adf1f5/gtfs
  verifiedAt: 2025-06-02
