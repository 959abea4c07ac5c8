airport-expressway-toll: { krw: 3200, sources: [seoul-taxi-fares] }
# From Incheon Airport, without the toll. Myeongdong is 48.7 km away in a straight line.
taxi-central-seoul: { krw: [65000, 85000], sources: [korea-trip-hub-fares] }
# Estimate: taxi-central-seoul x 43.2 / 48.7 km.
taxi-hongdae: { krw: [58000, 75000], sources: [korea-trip-hub-fares] }
# Estimate: taxi-central-seoul x 51.0 / 48.7 km.
taxi-gangnam: { krw: [68000, 89000], sources: [korea-trip-hub-fares] }
# Estimate: taxi-central-seoul x 57.5 / 48.7 km.
taxi-jamsil: { krw: [77000, 100000], sources: [korea-trip-hub-fares] }
# Estimate: taxi-central-seoul x 54.1 / 48.7 km.
taxi-coex: { krw: [72000, 94000], sources: [korea-trip-hub-fares] }
# Estimate: taxi-central-seoul x 33.2 / 48.7 km.
taxi-gimpo-airport: { krw: [44000, 58000], sources: [korea-trip-hub-fares] }
# Estimate: up to 7 km on the meter (4,800 for 1.6 km, then 100 per 131 m), plus 25% for traffic.
taxi-short-ride: { krw: [4800, 11200], sources: [korea-trip-hub-fares] }
# From Gimpo Airport. Myeongdong is 16.3 km away in a straight line.
taxi-gmp-central: { krw: [20000, 35000], sources: [mustarddata-airport-taxis] }
# Estimate: taxi-gmp-central x 10.8 / 16.3 km.
taxi-gmp-hongdae: { krw: [13000, 23000], sources: [mustarddata-airport-taxis] }
# Estimate: taxi-gmp-central x 21.2 / 16.3 km.
taxi-gmp-gangnam: { krw: [26000, 46000], sources: [mustarddata-airport-taxis] }
# The airport's estimate of 18,000, plus 25% for traffic.
taxi-pus-seomyeon: { krw: [18000, 23000], sources: [go2busan-late-arrival] }
# The airport's estimate of 25,000, plus 25% for traffic.
taxi-pus-haeundae: { krw: [25000, 31000], sources: [go2busan-late-arrival] }
# The airport's estimate of 20,000, plus 25% for traffic.
taxi-pus-nampo: { krw: [20000, 25000], sources: [go2busan-late-arrival] }
# Flat fares for a mid-size car, toll included.
international-taxi-zone-b: { krw: 75000, sources: [nadri-airport-guide] }
international-taxi-zone-c: { krw: 85000, sources: [nadri-airport-guide] }
international-taxi-zone-d: { krw: 90000, sources: [nadri-airport-guide] }
