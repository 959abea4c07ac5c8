suseo-busan-express-bus:
  hubs: [suseo]
  area: busan
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: subway-single-ticket, fare: subway-up-to-15-km }
    - { use: subway-gate }
    - { use: subway-train, leg: line-3-suseo-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-busan }
