seoul-station-busan-ktx:
  hubs: [seoul-station]
  area: busan
  segments:
    - { use: train-counter }
    - { use: train, leg: ktx-seoul-busan }

seoul-station-daegu-ktx:
  hubs: [seoul-station]
  area: daegu
  segments:
    - { use: train-counter }
    - { use: train, leg: ktx-seoul-daegu }

seoul-station-daejeon-ktx:
  hubs: [seoul-station]
  area: daejeon
  segments:
    - { use: train-counter }
    - { use: train, leg: ktx-seoul-daejeon }

seoul-station-gyeongju-ktx:
  hubs: [seoul-station]
  area: gyeongju
  segments:
    - { use: train-counter }
    - { use: train, leg: ktx-seoul-gyeongju }

seoul-station-gangneung-ktx:
  hubs: [seoul-station]
  area: gangneung
  segments:
    - { use: train-counter }
    - { use: train, leg: ktx-seoul-gangneung }

seoul-station-busan-express-bus:
  hubs: [seoul-station]
  area: busan
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-busan }

seoul-station-daegu-express-bus:
  hubs: [seoul-station]
  area: daegu
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-daegu }

seoul-station-daejeon-express-bus:
  hubs: [seoul-station]
  area: daejeon
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-daejeon }

seoul-station-gyeongju-express-bus:
  hubs: [seoul-station]
  area: gyeongju
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-gyeongju }

seoul-station-gwangju-express-bus:
  hubs: [seoul-station]
  area: gwangju
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-central-city }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-gwangju }

seoul-station-gangneung-express-bus:
  hubs: [seoul-station]
  area: gangneung
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-gangneung }

seoul-station-chuncheon-express-bus:
  hubs: [seoul-station]
  area: chuncheon
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-chuncheon }

seoul-station-pyeongtaek-express-bus:
  hubs: [seoul-station]
  area: pyeongtaek
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-3-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-pyeongtaek }

seoul-station-suwon-line-1:
  hubs: [seoul-station]
  area: suwon
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-seoul-suwon }
    - { use: subway-gate }
    - { use: subway-train, leg: line-1-seoul-suwon }
    - { use: any-exit }

seoul-station-busan-suseo-ktx:
  hubs: [seoul-station]
  area: busan
  title: { en: Subway and KTX from Suseo, ko: 지하철 + 수서발 KTX }
  segments:
    - { use: city-train-reservation, leg: ktx-suseo-busan }
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-15-to-30-km, ticketStop: seoul-3-suseo }
    - { use: subway-gate }
    - { use: subway-train, leg: line-4-seoul-chungmuro }
    - { use: change }
    - { use: subway-train, leg: line-3-chungmuro-suseo }
    - { use: subway-to-train-hall }
    - { use: train, leg: ktx-suseo-busan }

seoul-station-myeongdong-taxi:
  hubs: [seoul-station]
  area: myeongdong
  segments:
    - { use: taxi-stand }
    - { use: metered-taxi, leg: taxi-seoul-myeongdong }

seoul-station-dongdaemun-taxi:
  hubs: [seoul-station]
  area: dongdaemun
  segments:
    - { use: taxi-stand }
    - { use: metered-taxi, leg: taxi-seoul-dongdaemun }
