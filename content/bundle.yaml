release:
  version: 2027.01.1
  publishedAt: 2027-01-08
  sources:
    - national-station-positions
    - seoul-station-positions
    - seoul-metro-station-names
    - korail-station-positions
    - seoul-bus-stop-positions
    - national-bus-stop-positions
    - seoul-elevator-positions
    - osm-station-exits
    - osm-stations
    - osm-airports
    - osm-express-bus-terminal
    - koreabusinfo-bay-guide
    - ibs-sign-photos
    - airport-bus-stop-names
