# Express and intercity buses.

national-express-bus-data:
  type: evidence
  label: { en: National express bus data (copy), ko: 국가 고속버스 데이터(사본) }
  subject: { en: Times and fares before the 2026 fare rise, ko: 2026년 요금 인상 전 시간과 요금 }
  url: https://github.com/leeks92/bus-mustarddata/blob/main/data/express-routes.json
  verifiedAt: 2026-02-07

national-intercity-bus-data:
  type: evidence
  label: { en: National intercity bus data (copy), ko: 국가 시외버스 데이터(사본) }
  subject: { en: Ride times of intercity buses, ko: 시외버스 소요 시간 }
  url: https://github.com/leeks92/bus-mustarddata/blob/main/data/intercity-routes.json
  verifiedAt: 2026-02-04

scenaro-gangneung-bus:
  type: evidence
  label: { en: Scenaro trip planner, ko: Scenaro 여행 플래너 }
  subject: { en: The airport bus to Gangneung, ko: 강릉행 공항버스 }
  url: https://github.com/Earthworm-jk/Korail_ICN_Hackerthon_2026_Scenaro/blob/829018e37f502b2c72adb608ea554c1185297c56/data/gateway-legs.json
  verifiedAt: 2026-08-09

bustago-daejeon-timetable:
  type: evidence
  label: { en: Bustago timetable (copy), ko: 버스타고 시간표(사본) }
  subject:
    en: Times and fares from Incheon Airport to Daejeon
    ko: 인천공항발 대전행 시간과 요금
  url: https://github.com/sangiloum/travel/tree/main/_data/schedules
  verifiedAt: 2026-12-07

ibs-daejeon-bus:
  type: evidence
  label: { en: IBS visitor guide, ko: 기초과학연구원 방문 안내 }
  subject: { en: Riding the airport bus to Daejeon, ko: 대전행 공항버스 이용 방법 }
  url: https://github.com/sangiloum/travel/blob/main/_routes/icn-govcomplex.md
  verifiedAt: 2026-11-22

ibs-bus-app:
  type: evidence
  label: { en: IBS visitor guide, ko: 기초과학연구원 방문 안내 }
  subject: { en: Phone tickets and cancellation fees, ko: 모바일 승차권과 취소 수수료 }
  url: https://github.com/sangiloum/travel/blob/main/return/tmoneygo.md
  verifiedAt: 2026-09-14

ibs-bus-booking-cards:
  type: evidence
  label: { en: IBS visitor guide, ko: 기초과학연구원 방문 안내 }
  subject: { en: Foreign cards on bus booking sites, ko: 버스 예매 사이트 해외 카드 결제 }
  url: https://github.com/sangiloum/travel/blob/main/return/icn.md
  verifiedAt: 2026-08-15

ket-express-bus-refunds:
  type: evidence
  label: { en: KET news, ko: KET 뉴스 }
  subject: { en: Express bus cancellation fees, ko: 고속버스 취소 수수료 }
  url: https://www.ket.kr/mobile/article_comment.html?no=30481
  verifiedAt: 2025-03-18

korea-experience-bus-booking:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: "Bus networks, terminals and booking", ko: 고속·시외버스 터미널과 예매 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/intercity-bus-travel-booking-apps-and-routes.md
  verifiedAt: 2026-10-31

korea-experience-central-city:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Central City Terminal to Jeonju, ko: 센트럴시티터미널에서 전주까지 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/seoul-central-city-to-jeonju-express-bus.md
  verifiedAt: 2026-11-23

korea-experience-sokcho-terminals:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: The two bus terminals of Sokcho, ko: 속초 시외·고속버스터미널 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/sokcho-intercity-vs-express-bus-terminal.md
  verifiedAt: 2026-11-23

korea-experience-bus-classes:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Bus classes and rest stops, ko: 버스 등급과 휴게소 }
  url: https://github.com/tepero80/korea-experience/blob/00cfff9c2f84/content/posts/intercity-bus-travel-booking-apps-and-routes.md
  verifiedAt: 2026-01-12
