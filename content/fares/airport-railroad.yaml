arex-express: { krw: 13000, sources: [concierge-transit-facts] }
all-stop-icn-t1-seoul-station: { krw: 4750, sources: [oneload-transit-notes] }
all-stop-icn-t2-seoul-station: { krw: 5350, sources: [oneload-transit-notes] }
all-stop-icn-t1-hongdae: { krw: 4650, sources: [oneload-transit-notes] }
all-stop-icn-t2-hongdae: { krw: 5250, sources: [oneload-transit-notes] }
all-stop-icn-t1-gimpo: { krw: 4350, sources: [oneload-transit-notes] }
all-stop-icn-t2-gimpo: { krw: 4950, sources: [oneload-transit-notes] }
# Estimated through fares: the Airport Railroad fare plus about 100 per 5 km on the subway.
# "central" covers Myeongdong, Jongno, Dongdaemun, Itaewon and Yongsan; "south" covers the Express
# Bus Terminal, Gangnam, COEX and Jamsil.
all-stop-icn-t1-central: { krw: [4650, 4950], sources: [oneload-transit-notes, nadri-subway-guide] }
all-stop-icn-t2-central: { krw: [5250, 5550], sources: [oneload-transit-notes, nadri-subway-guide] }
all-stop-icn-t1-south: { krw: [4750, 5150], sources: [oneload-transit-notes, nadri-subway-guide] }
all-stop-icn-t2-south: { krw: [5350, 5750], sources: [oneload-transit-notes, nadri-subway-guide] }
all-stop-icn-t1-songdo: { krw: [4350, 4850], sources: [oneload-transit-notes, nadri-subway-guide] }
all-stop-icn-t2-songdo: { krw: [4950, 5450], sources: [oneload-transit-notes, nadri-subway-guide] }
# From Gimpo: the transit card fare, up to 100 more for a single ticket.
all-stop-gmp-hongdae: { krw: [1650, 1750], sources: [arex-fare-table] }
all-stop-gmp-seoul-station: { krw: [1750, 1850], sources: [arex-fare-table] }
# Estimate: the Seoul Station fare plus up to 100 for 5 km on the subway.
all-stop-gmp-central: { krw: [1750, 1950], sources: [arex-fare-table, nadri-subway-guide] }
