pus-seomyeon-rail:
  hubs: [pus]
  area: seomyeon
  title: { en: Light rail and metro, ko: 경전철 + 지하철 }
  segments:
    - { use: light-rail-boarding, fare: busan-one-zone }
    - { use: subway-gate }
    - { use: subway-train, leg: light-rail-sasang }
    - { use: sasang-change }
    - { use: subway-gate }
    - { use: subway-train, leg: busan-2-seomyeon }
    - { use: any-exit }

pus-haeundae-rail:
  hubs: [pus]
  area: haeundae
  title: { en: Light rail and metro, ko: 경전철 + 지하철 }
  segments:
    - { use: light-rail-boarding, fare: busan-one-zone }
    - { use: subway-gate }
    - { use: subway-train, leg: light-rail-sasang }
    - { use: sasang-change }
    - { use: subway-gate }
    - { use: subway-train, leg: busan-2-haeundae }
    - { use: any-exit }

pus-busan-station-rail:
  hubs: [pus]
  area: busan-station
  title: { en: Light rail and metro, ko: 경전철 + 지하철 }
  segments:
    - { use: light-rail-boarding, fare: busan-one-zone }
    - { use: subway-gate }
    - { use: subway-train, leg: light-rail-sasang }
    - { use: sasang-change, fare: busan-two-zones, ticketStop: busan-1-busan-station }
    - { use: subway-gate }
    - { use: subway-train, leg: busan-2-seomyeon }
    - { use: change }
    - { use: subway-train, leg: busan-1-busan-station }
    - { use: any-exit }

pus-nampo-rail:
  hubs: [pus]
  area: nampo
  title: { en: Light rail and metro, ko: 경전철 + 지하철 }
  segments:
    - { use: light-rail-boarding, fare: busan-one-zone }
    - { use: subway-gate }
    - { use: subway-train, leg: light-rail-sasang }
    - { use: sasang-change, fare: busan-two-zones, ticketStop: busan-1-nampo }
    - { use: subway-gate }
    - { use: subway-train, leg: busan-2-seomyeon }
    - { use: change }
    - { use: subway-train, leg: busan-1-nampo }
    - { use: any-exit }

pus-haeundae-limousine:
  hubs: [pus]
  area: haeundae
  segments:
    - { use: gimhae-limousine-boarding }
    - { use: airport-bus, leg: gimhae-limousine-1 }

pus-seomyeon-limousine:
  hubs: [pus]
  area: seomyeon
  segments:
    - { use: gimhae-limousine-boarding }
    - { use: airport-bus, leg: gimhae-limousine-2 }

pus-seomyeon-taxi:
  hubs: [pus]
  area: seomyeon
  segments:
    - { use: pus-taxi-stand }
    - { use: metered-taxi, leg: taxi-pus-seomyeon }

pus-haeundae-taxi:
  hubs: [pus]
  area: haeundae
  segments:
    - { use: pus-taxi-stand }
    - { use: metered-taxi, leg: taxi-pus-haeundae }

pus-nampo-taxi:
  hubs: [pus]
  area: nampo
  segments:
    - { use: pus-taxi-stand }
    - { use: metered-taxi, leg: taxi-pus-nampo }
