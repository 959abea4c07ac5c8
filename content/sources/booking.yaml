# Official booking sites. `verifiedAt` is the date of the page that cited the site.

korail-booking:
  type: booking
  mode: train
  label: { en: Korail, ko: 코레일 }
  subject: { en: "KTX and other trains, including the former SRT", ko: KTX(옛 SRT 포함)와 일반열차 }
  url: https://www.korail.com/global/eng/ticket/reservation
  verifiedAt: 2026-10-31

kobus-booking:
  type: booking
  mode: intercity_bus
  label: { en: Kobus, ko: 코버스 }
  subject: { en: Express buses, ko: 고속버스 }
  url: https://www.kobus.co.kr/main.do
  verifiedAt: 2026-10-31

txbus-booking:
  type: booking
  mode: intercity_bus
  label: { en: TxBus, ko: 티머니 시외버스 }
  subject: { en: "Intercity buses, also from Incheon Airport", ko: 시외버스(인천공항 출발 포함) }
  url: https://intercitybuse.tmoney.co.kr/
  verifiedAt: 2026-11-22

bustago-booking:
  type: booking
  mode: intercity_bus
  label: { en: Bustago, ko: 버스타고 }
  subject: { en: Intercity buses, ko: 시외버스 }
  url: https://www.bustago.or.kr/newweb/en/index.do
  verifiedAt: 2026-10-31

arex-booking:
  type: booking
  mode: airport_express
  label: { en: AREX, ko: 공항철도 }
  subject: { en: The Express train to Seoul Station, ko: 서울역행 직통열차 }
  url: https://www.airportrailroad.com/ticket/rsv
  verifiedAt: 2026-11-26

international-taxi-booking:
  type: booking
  mode: taxi
  label: { en: International Taxi, ko: 인터내셔널 택시 }
  subject: { en: Flat-fare taxis from Incheon Airport, ko: 인천공항 출발 정액 요금 택시 }
  url: https://www.intltaxi.co.kr
  verifiedAt: 2026-09-19
