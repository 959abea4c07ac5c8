# Gimhae Airport and Busan.

korea-experience-gimhae-airport:
  type: evidence
  label: { en: Korea Experience, ko: 코리아 익스피리언스 }
  subject: { en: Gimhae Airport to Busan, ko: 김해공항에서 부산 시내까지 }
  url: https://github.com/tepero80/korea-experience/blob/main/content/posts/gimhae-airport-to-busan.md
  verifiedAt: 2026-11-09

go2busan-late-arrival:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: Limousine buses and taxis at Gimhae Airport, ko: 김해공항 리무진버스와 택시 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/main/guides/late-arrival-gimhae-airport/index.html
  verifiedAt: 2026-11-13

go2busan-transit-card:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: Paying for transit in Busan, ko: 부산 대중교통 결제 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/main/guides/busan-transit-card/index.html
  verifiedAt: 2026-12-28

go2busan-limousine-notice:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: Busan's airport limousine timetable, ko: 부산 공항리무진 시간표 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/main/docs/ai-workspace/RESEARCH-EARLY-GIMHAE-FLIGHT-2026-11-24.md
  verifiedAt: 2026-11-24

go2busan-haeundae:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: Gimhae Airport to Haeundae, ko: 김해공항에서 해운대까지 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/main/guides/gimhae-airport-to-haeundae/index.html
  verifiedAt: 2027-01-01

huang-busan-guide:
  type: evidence
  label: { en: Huang's Busan guide, ko: Huang 부산 가이드 }
  subject:
    en: Busan rail and limousine fares and times
    ko: 부산 도시철도·리무진 요금과 소요 시간
  url: https://github.com/HuangYuhsiang8810/Korea--/blob/main/dist/guide-data.js
  verifiedAt: 2026-11-22

busan-ilbo-limousine:
  type: evidence
  label: { en: Busan Ilbo, ko: 부산일보 }
  subject: { en: Gimhae Airport limousine routes, ko: 김해공항 리무진 노선 }
  url: https://www.busan.com/view/busan/view.php?code=2025123109281065744
  verifiedAt: 2025-12-31

newspim-limousine:
  type: evidence
  label: { en: Newspim, ko: 뉴스핌 }
  subject:
    en: Tickets and bags on the Gimhae Airport limousine
    ko: 김해공항 리무진 승차권과 수하물
  url: https://newspim.com/news/view/20250724000036
  verifiedAt: 2025-07-24

haps-busan-metro-fares:
  type: evidence
  label: { en: Haps Korea, ko: 햅스 코리아 }
  subject: { en: Busan Metro fares, ko: 부산 도시철도 요금 }
  url: https://www.hapskorea.com/busan-metro-fares-rise-by-150-won-from-today/
  verifiedAt: 2024-05-02
