# The capital area: subway, transit cards, Gimpo Airport and help lines.

nadri-subway-guide:
  type: evidence
  label: { en: Nadri guide, ko: 나드리 가이드 }
  subject: { en: "Seoul subway fares, cards and gates", ko: "서울 지하철 요금, 교통카드, 개찰구" }
  url: https://github.com/gibyeol/gibyeol-board/blob/9842638a83fd/content/en/seoul-subway.md
  verifiedAt: 2026-11-26

nadri-city-guides:
  type: evidence
  label: { en: Nadri guide, ko: 나드리 가이드 }
  subject:
    en: Seoul buses, taxis, money and emergencies
    ko: 서울 버스, 택시, 결제, 긴급 상황
  url: https://github.com/gibyeol/gibyeol-board/tree/9842638a83fd/content/en
  verifiedAt: 2026-11-26

horang-transit-guide:
  type: evidence
  label: { en: Horang guide, ko: 호랑 가이드 }
  subject:
    en: AREX and subway gates, transfers and elevators
    ko: 공항철도·지하철 개찰구, 환승, 엘리베이터
  url: https://github.com/seungwoo7050/horang/tree/ada886c6c4c5/src/content
  verifiedAt: 2026-10-01

concierge-station-exits:
  type: evidence
  label: { en: Korea Trip Concierge, ko: 코리아 트립 컨시어지 }
  subject: { en: Which subway exit to take, ko: 지하철역 출구 안내 }
  url: https://github.com/bb4rjfl/korea-trip-concierge/blob/825c9764dd46/src/lib/exits.ts
  verifiedAt: 2026-12-26

korea-trip-hub-fares:
  type: evidence
  label: { en: Korea Trip Hub, ko: 코리아 트립 허브 }
  subject: { en: Seoul subway and taxi fares, ko: 서울 지하철·택시 요금 }
  url: https://github.com/carre2/korea-trip-hub/blob/5a3cf84fe34c/data/facts.json
  verifiedAt: 2026-11-03

korea-experience-central-park:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Getting to Songdo Central Park, ko: 송도 센트럴파크 가는 길 }
  url: https://github.com/tepero80/korea-experience/blob/52cf370b6412/content/posts/songdo-central-park-visit-plan.md
  verifiedAt: 2026-11-24

korea-experience-coex:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Getting to COEX, ko: 코엑스 가는 길 }
  url: https://github.com/tepero80/korea-experience/blob/52cf370b6412/content/posts/coex-mall-complete-shopping-and-dining-guide.md
  verifiedAt: 2026-12-21

rail-map-line-data:
  type: evidence
  label: { en: kr-rail-map, ko: kr-rail-map 철도 지도 }
  subject:
    en: Line 9 express stops, fares and line colors
    ko: 9호선 급행 정차역, 요금, 노선 색상
  url: https://github.com/plazalabs/kr-rail-map/tree/f46d415202a8
  verifiedAt: 2026-11-14

arex-fare-table:
  type: evidence
  label: { en: AREX fare table (copy), ko: 공항철도 운임표(사본) }
  subject: { en: All-Stop fares between stations, ko: 일반열차 구간별 요금 }
  url: https://github.com/plazalabs/kr-rail-map/blob/main/data/fares-special.json
  verifiedAt: 2026-11-15

seoul-subway-timetable:
  type: evidence
  label: { en: Seoul subway data (copy), ko: 서울 지하철 데이터(사본) }
  subject: { en: Run times and last trains, ko: 역간 소요 시간과 막차 }
  url: https://github.com/seongilp/mini-seoul-3d/tree/4f88778094bb/public/data
  verifiedAt: 2026-08-29

seoul-metro-transfer-data:
  type: evidence
  label: { en: Seoul Metro data (copy), ko: 서울교통공사 데이터(사본) }
  subject:
    en: Transfer walks, directions and station order
    ko: 환승 거리, 운행 방면, 역 순서
  url: https://github.com/SKNETWORKS-FAMILY-AICAMP/SKN32-FINAL-6TEAM/tree/ca3477ecbea5/datasets/mobility/processed/mobility
  verifiedAt: 2026-09-29

aju-news-reentry:
  type: evidence
  label: { en: Aju News, ko: 아주경제 }
  subject: { en: Free subway re-entry within 15 minutes, ko: 지하철 15분 내 무료 재승차 }
  url: https://m.ajunews.com/amp/20230925140638652
  verifiedAt: 2023-09-25

guide-h-gimpo:
  type: evidence
  label: { en: Guide H, ko: 가이드 H }
  subject: { en: Gimpo Airport to Myeongdong, ko: 김포공항에서 명동까지 }
  url: https://github.com/i-am-h/i-am-h.github.io/blob/52cb00844d9c4c61fc011998634f6611899e3a5d/_posts/en/2025-09-14-korea-gimpo-airport-to-seoul.md
  verifiedAt: 2025-09-14

mustarddata-airport-taxis:
  type: evidence
  label: { en: Mustarddata airport guide, ko: 머스타드데이터 공항 안내 }
  subject: { en: Taxi estimates from Gimpo Airport, ko: 김포공항 택시 예상 요금 }
  url: https://github.com/leeks92/flight-mustarddata/blob/main/src/lib/airport-parking.ts
  verifiedAt: 2026-02-16

korea-experience-subway-gates:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Subway apps and gate errors, ko: 지하철 앱과 개찰구 오류 }
  url: https://github.com/tepero80/korea-experience/blob/52cf370b6412/content/deep-dive/subway-apps-kakaometro-vs-seoul-subway-2026.md
  verifiedAt: 2026-02-17
