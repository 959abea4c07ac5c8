taxi-seoul-station:
  line: taxi
  to: korail-seoul
  # 60 to 70 min, plus 25% for traffic.
  minutes: [60, 90]
  fare: taxi-central-seoul
  figureSources: [korea-trip-hub-fares]

taxi-myeongdong:
  line: taxi
  to: seoul-4-myeongdong
  # 60 to 70 min, plus 25% for traffic.
  minutes: [60, 90]
  fare: taxi-central-seoul
  figureSources: [korea-trip-hub-fares]

taxi-hongdae:
  line: taxi
  to: arex-hongik
  # Estimate: 60 to 70 min x 43.2 / 48.7 km, plus 25% for traffic.
  minutes: [55, 80]
  fare: taxi-hongdae
  figureSources: [korea-trip-hub-fares]

taxi-gangnam:
  line: taxi
  to: seoul-2-gangnam
  # Estimate: 60 to 70 min x 51.0 / 48.7 km, plus 25% for traffic.
  minutes: [65, 90]
  fare: taxi-gangnam
  figureSources: [korea-trip-hub-fares]

taxi-dongdaemun:
  line: taxi
  to: seoul-4-ddp
  # 60 to 70 min, plus 25% for traffic.
  minutes: [60, 90]
  fare: taxi-central-seoul
  figureSources: [korea-trip-hub-fares]

taxi-jongno:
  line: taxi
  to: seoul-5-jongno-3-ga
  # 60 to 70 min, plus 25% for traffic.
  minutes: [60, 90]
  fare: taxi-central-seoul
  figureSources: [korea-trip-hub-fares]

taxi-itaewon:
  line: taxi
  to: seoul-6-itaewon
  # 60 to 70 min, plus 25% for traffic.
  minutes: [60, 90]
  fare: taxi-central-seoul
  figureSources: [korea-trip-hub-fares]

taxi-jamsil:
  line: taxi
  to: seoul-2-jamsil
  # Estimate: 60 to 70 min x 57.5 / 48.7 km, plus 25% for traffic.
  minutes: [70, 105]
  fare: taxi-jamsil
  figureSources: [korea-trip-hub-fares]

taxi-coex:
  line: taxi
  to: seoul-9-bongeunsa
  # Estimate: 60 to 70 min x 54.1 / 48.7 km, plus 25% for traffic.
  minutes: [65, 95]
  fare: taxi-coex
  figureSources: [korea-trip-hub-fares]

taxi-gimpo-airport:
  line: taxi
  to: stop-gimpo
  # Estimate: 60 to 70 min x 33.2 / 48.7 km, plus 25% for traffic.
  minutes: [40, 60]
  fare: taxi-gimpo-airport
  checks:
    ride:
      - en: "Say Domestic (국내선) or International (국제선): they are separate buildings"
        ko: 국내선인지 국제선인지 말하세요. 건물이 달라요
  figureSources: [korea-trip-hub-fares]

taxi-seoul-myeongdong:
  line: seoul-taxi
  to: seoul-4-myeongdong
  # Estimate: Line 4 takes 4 min; up to about three times that in traffic.
  minutes: [5, 15]
  fare: taxi-short-ride
  figureSources: [korea-trip-hub-fares]

taxi-seoul-dongdaemun:
  line: seoul-taxi
  to: seoul-4-ddp
  # Estimate: Line 4 takes 8 min; up to about three times that in traffic.
  minutes: [10, 25]
  fare: taxi-short-ride
  figureSources: [korea-trip-hub-fares]

taxi-gmp-seoul-station:
  line: seoul-taxi
  to: korail-seoul
  # 30 to 40 min, plus 25% for traffic.
  minutes: [30, 50]
  fare: taxi-gmp-central
  figureSources: [mustarddata-airport-taxis]

taxi-gmp-myeongdong:
  line: seoul-taxi
  to: seoul-4-myeongdong
  # 30 to 40 min, plus 25% for traffic.
  minutes: [30, 50]
  fare: taxi-gmp-central
  figureSources: [mustarddata-airport-taxis]

taxi-gmp-hongdae:
  line: seoul-taxi
  to: arex-hongik
  # Estimate: 30 to 40 min x 10.8 / 16.3 km, plus 25% for traffic.
  minutes: [20, 35]
  fare: taxi-gmp-hongdae
  figureSources: [mustarddata-airport-taxis]

taxi-gmp-gangnam:
  line: seoul-taxi
  to: seoul-2-gangnam
  # Estimate: 30 to 40 min x 21.2 / 16.3 km, plus 25% for traffic.
  minutes: [40, 65]
  fare: taxi-gmp-gangnam
  figureSources: [mustarddata-airport-taxis]

taxi-pus-seomyeon:
  line: busan-taxi
  to: busan-2-seomyeon
  # 45 min, plus 25% for traffic.
  minutes: [45, 55]
  fare: taxi-pus-seomyeon
  figureSources: [go2busan-late-arrival]

taxi-pus-haeundae:
  line: busan-taxi
  to: busan-2-haeundae
  # 70 min, plus 25% for traffic.
  minutes: [70, 90]
  fare: taxi-pus-haeundae
  figureSources: [go2busan-late-arrival]

taxi-pus-nampo:
  line: busan-taxi
  to: busan-1-nampo
  # 60 min, plus 25% for traffic.
  minutes: [60, 75]
  fare: taxi-pus-nampo
  figureSources: [go2busan-late-arrival]
