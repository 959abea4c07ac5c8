# Amounts that only the guides state. A fare that a route also uses belongs in that mode's file.

tmoney-card:
  krw: [3000, 5000]
  sources: [concierge-transit-facts]

tmoney-top-up:
  krw: [1000, 90000]
  sources: [nadri-airport-guide]

tmoney-refund-fee:
  krw: 500
  sources: [nadri-subway-guide, oneload-transit-notes]

# The limit that every chain honors. Sources disagree on which chains refund more.
tmoney-store-refund-limit:
  krw: 20000
  sources: [nadri-subway-guide, oneload-transit-notes]

tmoney-station-refund-limit:
  krw: 50000
  sources: [nadri-subway-guide, oneload-transit-notes]

missed-tap-out-charge:
  krw: 1550
  sources: [nadri-subway-guide, oneload-transit-notes]

seoul-city-bus:
  krw: 1500
  sources: [nadri-city-guides]

climate-card:
  krw: 3000
  sources: [concierge-transit-facts, nadri-subway-guide]

climate-pass-1-day:
  krw: 5000
  sources: [concierge-transit-facts, nadri-subway-guide]

climate-pass-2-days:
  krw: 8000
  sources: [concierge-transit-facts, nadri-subway-guide]

climate-pass-3-days:
  krw: 10000
  sources: [concierge-transit-facts, nadri-subway-guide]

climate-pass-5-days:
  krw: 15000
  sources: [concierge-transit-facts, nadri-subway-guide]

climate-pass-7-days:
  krw: 20000
  sources: [concierge-transit-facts, nadri-subway-guide]

# Reserved online, or bought at a machine.
wowpass-card:
  krw: [5500, 6000]
  sources: [nadri-city-guides]

wowpass-withdrawal-fee:
  krw: 1000
  sources: [nadri-airport-guide]

korail-pass-2-days:
  krw: 131000
  sources: [korea-experience-korail-pass]

korail-pass-3-days:
  krw: 186000
  sources: [korea-experience-korail-pass]

korail-pass-4-days:
  krw: 234000
  sources: [korea-experience-korail-pass]

korail-pass-5-days:
  krw: 275000
  sources: [korea-experience-korail-pass]
