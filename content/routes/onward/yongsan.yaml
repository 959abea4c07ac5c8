yongsan-gwangju-express-bus:
  hubs: [yongsan]
  area: gwangju
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: cash-subway-ticket, fare: subway-up-to-15-km, ticketStop: seoul-9-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-1-yongsan-noryangjin }
    - { use: change }
    - { use: subway-train, leg: line-9-noryangjin-bus-terminal }
    - { use: to-central-city }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-gwangju }

yongsan-chuncheon-express-bus:
  hubs: [yongsan]
  area: chuncheon
  title: { en: Subway and express bus, ko: 지하철 + 고속버스 }
  segments:
    - { use: walk-to-subway }
    - { use: cash-subway-ticket, fare: subway-up-to-15-km, ticketStop: seoul-9-bus-terminal }
    - { use: subway-gate }
    - { use: subway-train, leg: line-1-yongsan-noryangjin }
    - { use: change }
    - { use: subway-train, leg: line-9-noryangjin-bus-terminal }
    - { use: to-gyeongbu-hall }
    - { use: express-bus-boarding }
    - { use: intercity-bus, leg: express-bus-chuncheon }
