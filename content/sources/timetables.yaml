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

go2busan-seomyeon:
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: Gimhae Airport to Seomyeon, ko: 김해공항에서 서면 가는 길 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/cb59ae35/guides/gimhae-airport-to-seomyeon/index.html
  verifiedAt: 2026-12-19
