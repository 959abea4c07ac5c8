express-bus-terminal-busan-suseo-ktx:
  hubs: [express-bus-terminal]
  area: busan
  title: &subway-ktx-from { en: Subway and KTX from Suseo, ko: 지하철 + 수서발 KTX }
  segments:
    - { use: city-train-reservation, leg: ktx-suseo-busan }
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km }
    - { use: subway-gate }
    - { use: subway-train, leg: line-3-bus-terminal-suseo }
    - { use: subway-to-train-hall }
    - { use: train, leg: ktx-suseo-busan }

express-bus-terminal-jeonju-suseo-ktx:
  hubs: [express-bus-terminal]
  area: jeonju
  title: *subway-ktx-from
  segments:
    - { use: city-train-reservation, leg: ktx-suseo-jeonju }
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km }
    - { use: subway-gate }
    - { use: subway-train, leg: line-3-bus-terminal-suseo }
    - { use: subway-to-train-hall }
    - { use: train, leg: ktx-suseo-jeonju }

express-bus-terminal-sokcho-dong-seoul-bus:
  hubs: [express-bus-terminal]
  area: sokcho
  title: { en: Subway and bus from Dong Seoul, ko: 지하철 + 동서울발 버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km, ticketStop: seoul-2-gangbyeon }
    - { use: subway-gate }
    - { use: subway-train, leg: line-3-bus-terminal-gyodae }
    - { use: change }
    - { use: subway-train, leg: line-2-gyodae-gangbyeon }
    - { use: to-dong-seoul }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: dong-seoul-bus-sokcho }
