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

go2busan-seomyeon:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: Gimhae Airport to Seomyeon, ko: 김해공항에서 서면 가는 길 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/cb59ae35/guides/gimhae-airport-to-seomyeon/index.html
  verifiedAt: 2026-12-19

go2busan-gwangalli:
  type: evidence
  label: { en: Go2Busan guide, ko: Go2Busan 가이드 }
  subject: { en: The Gimhae Airport limousine's help line, ko: 김해공항 리무진 고객센터 }
  url: https://github.com/xkrrudfbs45-afk/busan-travel-guide/blob/cb59ae35/guides/gimhae-airport-to-gwangalli/index.html
  verifiedAt: 2026-12-19
