fare-table:
  label: { en: Fare table, ko: 운임표 }
  url: https://example.com/fares
  verifiedAt: 2026-12-01

timetable:
  label: { en: Timetable, ko: 시간표 }
  url: https://example.com/times
  verifiedAt: 2026-10-01

sign-photos:
  label: { en: Sign photos, ko: 표지판 사진 }
  url: https://example.com/signs
  verifiedAt: 2024-05-06

ticket-site:
  label: { en: Ticket site, ko: 예매 사이트 }
  url: https://example.com/tickets
  verifiedAt: 2026-12-20
  type: booking
