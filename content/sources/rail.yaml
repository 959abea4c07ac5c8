# KTX and other Korail trains.

korail-fare-table:
  type: evidence
  label: { en: Korail fare table (copy), ko: 코레일 운임표(사본) }
  subject: { en: KTX fares since September 2026, ko: 2026년 9월 이후 KTX 운임 }
  url: https://github.com/kimghw/KRS_Ext_hana/blob/main/references/ktx-fares-official.yaml
  verifiedAt: 2026-10-03

merged-ktx-fare-table:
  type: evidence
  label: { en: SR fare table (copy), ko: 에스알 운임표(사본) }
  subject: { en: KTX fares after the merger with SRT, ko: SRT 통합 후 KTX 운임 }
  url: https://github.com/plazalabs/kr-rail-map/blob/main/data/ktx-fares.json
  verifiedAt: 2026-12-05

korail-timetable:
  type: evidence
  label: { en: Korail timetable (copy), ko: 코레일 시간표(사본) }
  subject: { en: KTX timetable of October 2026, ko: 2026년 10월 KTX 시간표 }
  url: https://github.com/xxiohc/easy-settlement-guide/blob/main/data/ktx_timetable.json
  verifiedAt: 2026-09-24

national-train-data:
  type: evidence
  label: { en: National train data (copy), ko: 국가 열차 데이터(사본) }
  subject: { en: ITX and Mugunghwa fares and times, ko: ITX·무궁화호 운임과 시간 }
  url: https://github.com/leeks92/train-mustarddata/tree/main/data
  verifiedAt: 2026-02-08

go2busan-ktx-booking:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: "Booking KTX, standing tickets and luggage", ko: "KTX 예매, 입석, 수하물" }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/main/guides/ktx-booking-guide/index.html
  verifiedAt: 2026-12-27

epickor-srt-merger:
  type: evidence
  label: { en: EpicKor guide, ko: EpicKor 가이드 }
  subject: { en: The merger of SRT into KTX, ko: SRT와 KTX 통합 }
  url: https://github.com/5414peace-hash/epickor-blog/blob/master/content/blog/380.md
  verifiedAt: 2026-09-01

epickor-ktx-or-bus:
  type: evidence
  label: { en: EpicKor guide, ko: EpicKor 가이드 }
  subject: { en: KTX compared with the express bus, ko: KTX와 고속버스 비교 }
  url: https://github.com/5414peace-hash/epickor-blog/blob/master/content/blog/225.md
  verifiedAt: 2026-09-05

segye-fare-penalty:
  type: evidence
  label: { en: Segye Ilbo, ko: 세계일보 }
  subject: { en: The penalty for riding without a ticket, ko: 무표 승차 부가운임 }
  url: https://m.segye.com/view/20250926511590
  verifiedAt: 2025-09-26

kukmin-ticket-rules:
  type: evidence
  label: { en: Kukmin Ilbo, ko: 국민일보 }
  subject: { en: Train refund fees and penalties, ko: 열차 환불 위약금과 부가운임 }
  url: https://www.kmib.co.kr/article/view.asp?arcid=0028727502
  verifiedAt: 2025-09-22

joongang-foreigner-counter:
  type: evidence
  label: { en: Korea JoongAng Daily, ko: 코리아중앙데일리 }
  subject: { en: The counter for foreigners at Seoul Station, ko: 서울역 외국인 우선 창구 }
  url: https://koreajoongangdaily.joins.com/news/2025-07-20/business/industry/Foreign-railway-passengers-in-Korea-reach-nearly-3-million-in-first-half-year/2356889
  verifiedAt: 2025-07-20

ibs-suseo-trains:
  type: evidence
  label: { en: IBS visitor guide, ko: 기초과학연구원 방문 안내 }
  subject:
    en: Trains from Suseo, and cards at the station
    ko: 수서역 출발 열차와 역 카드 결제
  url: https://github.com/sangiloum/travel/blob/main/_routes/suseo-daejeonktx.md
  verifiedAt: 2026-11-16

ibs-sign-photos:
  type: evidence
  label: { en: IBS visitor guide, ko: 기초과학연구원 방문 안내 }
  subject: { en: Photos of station signs and a bus ticket, ko: 역 표지판과 버스 승차권 사진 }
  url: https://github.com/sangiloum/travel/tree/main/assets/images
  verifiedAt: 2024-05-06

korea-experience-ktx-booking:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Booking on Korail's English site, ko: 코레일 영문 사이트 예매 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/ktx-vs-srt-high-speed-train-comparison-and-booking.md
  verifiedAt: 2026-10-31

korea-experience-korail-pass:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Korail Pass prices and rules, ko: 코레일패스 가격과 이용 규정 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/korea-rail-pass-worth-it-for-short-term-travelers.md
  verifiedAt: 2026-11-24

korea-experience-bus-6770:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Bus 6770 and Gwangmyeong Station, ko: 6770번 버스와 광명역 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/gwangmyeong-station-to-incheon-airport-bus-6770.md
  verifiedAt: 2026-11-30

korea-experience-holidays:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Public holidays in 2027, ko: 2027년 공휴일 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/korean-holiday-calendar-navigating-closed-days.md
  verifiedAt: 2026-11-24

korea-experience-seoul-or-yongsan:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Seoul Station or Yongsan for KTX, ko: KTX 서울역과 용산역 구분 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/seoul-station-or-yongsan-for-ktx.md
  verifiedAt: 2026-11-24

korea-experience-gyeongju-station:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Gyeongju Station to the old town, ko: 경주역에서 시내까지 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/gyeongju-ktx-to-hwangnidan.md
  verifiedAt: 2026-11-24
