gmp-seoul-station-all-stop:
  hubs: [gmp]
  area: seoul-station
  segments:
    - { use: gmp-to-arex }
    - { use: arex-single-ticket, fare: all-stop-gmp-seoul-station }
    - { use: subway-gate }
    - { use: all-stop-train, leg: all-stop-gmp-seoul-station }
    - { use: station-exit }

gmp-hongdae-all-stop:
  hubs: [gmp]
  area: hongdae
  segments:
    - { use: gmp-to-arex }
    - { use: arex-single-ticket, fare: all-stop-gmp-hongdae }
    - { use: subway-gate }
    - { use: all-stop-train, leg: all-stop-gmp-hongik }
    - { use: station-exit }

gmp-myeongdong-all-stop:
  hubs: [gmp]
  area: myeongdong
  segments:
    - { use: gmp-to-arex }
    - { use: arex-single-ticket, fare: all-stop-gmp-central, ticketStop: seoul-4-myeongdong }
    - { use: subway-gate }
    - { use: all-stop-train, leg: all-stop-gmp-seoul-station }
    - { use: seoul-station-change }
    - { use: subway-train, leg: line-4-seoul-myeongdong }
    - { use: station-exit }

gmp-dongdaemun-all-stop:
  hubs: [gmp]
  area: dongdaemun
  segments:
    - { use: gmp-to-arex }
    - { use: arex-single-ticket, fare: all-stop-gmp-central, ticketStop: seoul-4-ddp }
    - { use: subway-gate }
    - { use: all-stop-train, leg: all-stop-gmp-seoul-station }
    - { use: seoul-station-change }
    - { use: subway-train, leg: line-4-seoul-ddp }
    - { use: station-exit }

gmp-itaewon-all-stop:
  hubs: [gmp]
  area: itaewon
  segments:
    - { use: gmp-to-arex }
    - { use: arex-single-ticket, fare: all-stop-gmp-central, ticketStop: seoul-6-itaewon }
    - { use: subway-gate }
    - { use: all-stop-train, leg: all-stop-gmp-gongdeok }
    - { use: gongdeok-change }
    - { use: subway-train, leg: line-6-gongdeok-itaewon }
    - { use: station-exit }

gmp-jongno-line-5:
  hubs: [gmp]
  area: jongno
  segments:
    - { use: gmp-to-rail }
    - { use: subway-single-ticket, fare: subway-15-to-30-km }
    - { use: subway-gate }
    - { use: subway-train, leg: line-5-gimpo-jongno-3-ga }
    - { use: station-exit }

gmp-gangnam-line-9:
  hubs: [gmp]
  area: gangnam
  segments:
    - { use: gmp-to-rail }
    - { use: cash-subway-ticket, fare: subway-15-to-30-km }
    - { use: subway-gate }
    - { use: subway-train, leg: line-9-gimpo-sinnonhyeon }
    - { use: station-exit }

gmp-coex-line-9:
  hubs: [gmp]
  area: coex
  segments:
    - { use: gmp-to-rail }
    - { use: cash-subway-ticket, fare: subway-15-to-30-km }
    - { use: subway-gate }
    - { use: subway-train, leg: line-9-gimpo-bongeunsa }
    - { use: station-exit }

gmp-seoul-station-taxi:
  hubs: [gmp]
  area: seoul-station
  segments:
    - { use: taxi-stand }
    - { use: metered-taxi, leg: taxi-gmp-seoul-station }

gmp-myeongdong-taxi:
  hubs: [gmp]
  area: myeongdong
  segments:
    - { use: taxi-stand }
    - { use: metered-taxi, leg: taxi-gmp-myeongdong }

gmp-hongdae-taxi:
  hubs: [gmp]
  area: hongdae
  segments:
    - { use: taxi-stand }
    - { use: metered-taxi, leg: taxi-gmp-hongdae }

gmp-gangnam-taxi:
  hubs: [gmp]
  area: gangnam
  segments:
    - { use: taxi-stand }
    - { use: metered-taxi, leg: taxi-gmp-gangnam }
