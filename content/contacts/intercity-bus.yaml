# A line that several companies run has no contact: the ticket names the company.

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
