# Each range runs from the transit card fare to the single ticket, which costs 100 more.
subway-up-to-10-km: { krw: [1550, 1650], sources: [nadri-subway-guide] }
# Estimates: the base fare plus 100 per 5 km beyond 10 km.
subway-up-to-15-km: { krw: [1550, 1750], sources: [nadri-subway-guide] }
subway-15-to-30-km: { krw: [1750, 2050], sources: [nadri-subway-guide] }
single-ticket-deposit: { krw: 500, sources: [nadri-subway-guide] }
tmoney-preloaded: { krw: 15000, sources: [nadri-airport-guide] }
tmoney-preloaded-credit: { krw: 10000, sources: [nadri-airport-guide] }
# Single tickets, on the light rail and on the metro alike.
busan-one-zone: { krw: 1700, sources: [huang-busan-guide] }
busan-two-zones: { krw: 1900, sources: [huang-busan-guide] }
# Estimate: 32 km in a straight line, so 35 to 50 km by rail.
subway-seoul-suwon: { krw: [2050, 2450], sources: [nadri-subway-guide] }
