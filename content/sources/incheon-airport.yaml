# Incheon Airport: terminals, AREX, airport buses and taxis.

airport-bus-data:
  type: evidence
  label: { en: Incheon Airport bus data (copy), ko: 인천공항 버스 데이터(사본) }
  subject:
    en: Fares, bays, stops and hours of airport buses
    ko: 공항버스 요금, 승차장, 정류장, 운행 시간
  url: https://github.com/shpdragonfly-bit/callsign-finder/blob/0f99d98547bd/web/bus.json
  verifiedAt: 2027-01-02

seoul-limousine-timetable:
  type: evidence
  label: { en: Seoul Airport Limousine (copy), ko: 서울공항리무진(사본) }
  subject: { en: Timetables toward the airport, ko: 공항 방면 시간표 }
  url: https://github.com/shpdragonfly-bit/callsign-finder/blob/0f99d98547bd/web/busgo.json
  verifiedAt: 2026-11-17

concierge-transit-facts:
  type: evidence
  label: { en: Korea Trip Concierge, ko: 코리아 트립 컨시어지 }
  subject:
    en: AREX fares and hours, night buses and transit cards
    ko: 공항철도 요금과 운행 시간, 심야버스, 교통카드
  url: https://github.com/bb4rjfl/korea-trip-concierge/blob/825c9764dd46/src/lib/facts.ts
  verifiedAt: 2026-12-28

nadri-airport-guide:
  type: evidence
  label: { en: Nadri guide, ko: 나드리 가이드 }
  subject:
    en: Incheon Airport to Seoul by train, bus and taxi
    ko: 인천공항에서 서울까지 철도, 버스, 택시
  url: https://github.com/gibyeol/gibyeol-board/blob/9842638a83fd/content/en/airport-to-seoul.md
  verifiedAt: 2026-11-26

korea-experience-gimpo-transfer:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Incheon Airport to Gimpo Airport, ko: 인천공항에서 김포공항까지 }
  url: https://github.com/tepero80/korea-experience/blob/52cf370b6412/content/posts/incheon-airport-to-gimpo-domestic-transfer.md
  verifiedAt: 2026-11-27

korea-experience-lost-property:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Lost property at Incheon Airport, ko: 인천공항 유실물 }
  url: https://github.com/tepero80/korea-experience/blob/52cf370b6412/content/posts/incheon-airport-lost-item-which-office.md
  verifiedAt: 2026-11-09

oneload-transit-notes:
  type: evidence
  label: { en: Oneload notes, ko: 원로드 자료 }
  subject:
    en: AREX fares and rules, T-money and WOWPASS
    ko: 공항철도 요금과 약관, 티머니, 와우패스
  url: https://github.com/team-onetruck/oneload-rag/tree/f99704d3ced3/knowledge
  verifiedAt: 2026-10-22

oneload-traveler-reports:
  type: evidence
  label: { en: Oneload notes, ko: 원로드 자료 }
  subject: { en: Travelers' reports on paying for AREX, ko: 공항철도 결제 여행자 후기 }
  url: https://github.com/team-onetruck/oneload-rag/blob/f99704d3ced3/knowledge/doc-community-arex-payments.md
  verifiedAt: 2026-10-22

airport-curbside-guide:
  type: evidence
  label: { en: Journey Support Pass, ko: 저니 서포트 패스 }
  subject:
    en: Doors, bus bays and taxi stands at Incheon Airport
    ko: 인천공항 출입구, 버스·택시 승차장
  url: https://github.com/rkdals0121/journey-support-pass/blob/5dd7ae2fa525/src/lib/landside-places.ts
  verifiedAt: 2026-10-27

keta-airport-guide:
  type: evidence
  label: { en: Independent K-ETA guide, ko: 비공식 K-ETA 가이드 }
  subject:
    en: Terminals, airlines, transit cards and help numbers
    ko: 터미널, 항공사, 교통카드, 안내 전화
  url: https://github.com/mediaxsaburoai0818-design/kr-keta-en-site/tree/e3d753a49f93/data
  verifiedAt: 2026-10-12

mp-navi-airport-guide:
  type: evidence
  label: { en: mp-navi guide, ko: mp-navi 가이드 }
  subject:
    en: Incheon Airport floors and the terminal shuttle
    ko: 인천공항 층별 안내와 터미널 셔틀버스
  url: https://github.com/emhwang3-boop/mp-navi/blob/288bfad018d1/airport.js
  verifiedAt: 2026-11-11

koreatrip-limousine-tickets:
  type: evidence
  label: { en: Koreatrip notes, ko: 코리아트립 여행 노트 }
  subject: { en: Buying an airport bus ticket, ko: 공항버스 승차권 구매 }
  url: https://github.com/buffedlizard55-lab/Koreatrip3/blob/7d86e3b9bda3/full-itinerary/day-1.html
  verifiedAt: 2026-10-26

koreatrip-myeongdong-bus:
  type: evidence
  label: { en: Koreatrip notes, ko: 코리아트립 여행 노트 }
  subject: { en: Ride time of bus 6015, ko: 6015번 버스 소요 시간 }
  url: https://github.com/buffedlizard55-lab/Koreatrip4/blob/aa8df8f7710d/COORDINATION.md
  verifiedAt: 2026-10-21

seoul-taxi-fares:
  type: evidence
  label: { en: Seoul taxi fares (copy), ko: 서울 택시 요금표(사본) }
  subject:
    en: Meter rates, tolls and International Taxi zones
    ko: 미터 요금, 통행료, 인터내셔널 택시 구간
  url: https://github.com/SKNETWORKS-FAMILY-AICAMP/SKN32-FINAL-6TEAM/blob/538d7e764e33/final_project_cs/app/domains/travel_ops/instances/mobility/engine/rules/rules_v0.3.json
  verifiedAt: 2026-09-19

ibs-airline-terminals:
  type: evidence
  label: { en: IBS visitor guide, ko: 기초과학연구원 방문 안내 }
  subject: { en: Airlines at each Incheon Airport terminal, ko: 인천공항 터미널별 항공사 }
  url: https://github.com/sangiloum/travel/tree/6220ef407613
  verifiedAt: 2026-01-20

koreabusinfo-bay-guide:
  type: evidence
  label: { en: Koreabusinfo guide, ko: 코리아버스인포 }
  subject:
    en: Photos of airport signs, bays and ticket machines
    ko: 공항 표지판, 승차장, 발권기 사진
  url: https://github.com/experiarchive/incheon-airport-bus-info/tree/67126f60d3a5/astro-frontend/src
  verifiedAt: 2025-12-11

airport-bus-stop-names:
  type: evidence
  label: { en: Experiarchive bus list, ko: Experiarchive 버스 목록 }
  subject: { en: English names of airport bus stops, ko: 공항버스 정류장 영문 이름 }
  url: https://github.com/experiarchive/airport-bus/tree/62c1aee3e284/data/csv
  verifiedAt: 2025-12-07
