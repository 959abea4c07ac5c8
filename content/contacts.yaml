# Phone numbers that Recovery sheets display. `openingHours` is absent where no source gives it.
# A line that several companies run has no contact: the ticket names the company.

airport-limousine:
  name: { en: Airport Limousine, ko: 공항리무진 }
  phoneNumber: 02-2664-9898
  sources: [airport-bus-data]

k-airport-limousine:
  name: { en: K Airport Limousine, ko: K공항리무진 }
  phoneNumber: 02-2667-0386
  sources: [airport-bus-data]

seoul-airport-limousine:
  name: { en: Seoul Airport Limousine, ko: 서울공항리무진 }
  phoneNumber: 02-577-1343
  sources: [airport-bus-data]

calt:
  name: { en: CALT City Airport Limousine, ko: 한국도심공항 }
  phoneNumber: 02-551-0077
  sources: [airport-bus-data]

sinheung:
  name: { en: Sinheung Transport, ko: 신흥교통 }
  phoneNumber: 032-888-3516
  sources: [airport-bus-data]

gyeonggi-airport-limousine:
  name: { en: Gyeonggi Airport Limousine, ko: 경기공항리무진버스 }
  phoneNumber: 031-269-9500
  sources: [airport-bus-data]

gyeonggi-express:
  name: { en: Gyeonggi Express, ko: 경기고속 }
  phoneNumber: 02-455-2114
  sources: [airport-bus-data]

daehan-limousine:
  name: { en: Daehan Limousine, ko: 대한관광리무진 }
  phoneNumber: 1670-5477
  sources: [airport-bus-data]

kumgang-express:
  name: { en: Kumgang Express, ko: 금강고속 }
  phoneNumber: 031-562-8300
  sources: [airport-bus-data]

gangwon-express:
  name: { en: Gangwon Express, ko: 강원고속 }
  phoneNumber: 033-255-3205
  sources: [airport-bus-data]

kumho-express:
  name: { en: Kumho Express, ko: 금호고속 }
  phoneNumber: 062-360-8114
  sources: [airport-bus-data]

gimhae-limousine:
  name: { en: Gimhae Airport Limousine, ko: 김해공항 리무진 고객센터 }
  phoneNumber: 070-4620-2727
  sources: [go2busan-gwangalli]

arex:
  name: { en: AREX customer center, ko: 공항철도 고객센터 }
  phoneNumber: 1599-7788
  openingHours: { en: "06:30–23:00", ko: "06:30~23:00" }
  sources: [oneload-transit-notes]

arex-lost-items:
  name: { en: AREX lost and found, ko: 공항철도 유실물센터 }
  phoneNumber: 032-745-7777
  sources: [oneload-transit-notes]

korail:
  name: { en: Korail help line, ko: 코레일 외국어 안내 }
  phoneNumber: 1599-7777
  openingHours: { en: "08:00–20:00", ko: "08:00~20:00" }
  sources: [korea-experience-ktx-booking]

incheon-airport:
  name: { en: Incheon Airport help line, ko: 인천공항 고객센터 }
  phoneNumber: 1577-2600
  openingHours: { en: "07:00–22:00", ko: "07:00~22:00" }
  sources: [keta-airport-guide, nadri-airport-guide]

icn-t1-lost-and-found:
  name: { en: Terminal 1 lost and found, ko: 제1터미널 유실물센터 }
  phoneNumber: 032-741-3110
  openingHours: { en: "07:00–21:30", ko: "07:00~21:30" }
  sources: [korea-experience-lost-property]

icn-t2-lost-and-found:
  name: { en: Terminal 2 lost and found, ko: 제2터미널 유실물센터 }
  phoneNumber: 032-741-8988
  openingHours: { en: "07:00–21:30", ko: "07:00~21:30" }
  sources: [korea-experience-lost-property]

international-taxi:
  name: { en: International Taxi, ko: 인터내셔널 택시 }
  phoneNumber: 1644-2255
  sources: [nadri-airport-guide, seoul-taxi-fares]

seoul-120:
  name: { en: Seoul city help line, ko: 120 다산콜센터 }
  phoneNumber: 02-120
  openingHours:
    en: Press 9 for languages. Weekdays 09:00–18:00
    ko: 외국어 상담은 9번, 평일 09:00~18:00
  sources: [oneload-transit-notes]

tmoney:
  name: { en: T-money taxi help line, ko: 티머니 택시 고객센터 }
  phoneNumber: 1644-1188
  sources: [nadri-city-guides]
