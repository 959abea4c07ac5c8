# Map positions. `verifiedAt` is the data set's date, or the copy's date if it states none.

national-station-positions:
  type: evidence
  label: { en: Korea National Railway (copy), ko: 국가철도공단(사본) }
  subject: { en: Positions of urban rail stations, ko: 도시철도 역 위치 }
  url: https://github.com/SKNETWORKS-FAMILY-AICAMP/SKN32-FINAL-6TEAM/blob/38cd59d4d5/datasets/mobility/processed/mobility/station_coords.json
  verifiedAt: 2026-06-30

seoul-station-positions:
  type: evidence
  label: { en: Seoul Open Data (copy), ko: 서울 열린데이터(사본) }
  subject: { en: Positions of subway stations, ko: 지하철역 위치 }
  url: https://github.com/editpanda-dev/maximus-analysis-archive/blob/2257551/data/raw/seoul_station_master_20260902.csv
  verifiedAt: 2026-09-02

seoul-metro-station-names:
  type: evidence
  label: { en: Seoul Metro data (copy), ko: 서울교통공사 데이터(사본) }
  subject: { en: Station names and numbers, ko: 역 이름과 역 번호 }
  url: https://github.com/Hayden-Shin-Dev/canopy-data-platform/blob/e64eb36/data/processed/transit_context/seoul_station_lines.csv
  verifiedAt: 2026-09-20

korail-station-positions:
  type: evidence
  label: { en: Korail station data (copy), ko: 코레일 역 데이터(사본) }
  subject: { en: Positions of Korail stations, ko: 코레일 역 위치 }
  url: https://github.com/Hayden-Shin-Dev/canopy-data-platform/blob/e64eb36/data/processed/transit_context/korail_stations.csv
  verifiedAt: 2024-04-01

seoul-bus-stop-positions:
  type: evidence
  label: { en: Seoul Open Data (copy), ko: 서울 열린데이터(사본) }
  subject: { en: Stops of each Seoul bus route, ko: 서울 버스 노선별 정류소 }
  url: https://github.com/editpanda-dev/maximus-analysis-archive/blob/2257551/data/raw/%EC%84%9C%EC%9A%B8%EC%8B%9C%EB%B2%84%EC%8A%A4%EB%85%B8%EC%84%A0%EB%B3%84%EC%A0%95%EB%A5%98%EC%86%8C%EC%A0%95%EB%B3%B4_20260902.xlsx
  verifiedAt: 2026-09-02

national-bus-stop-positions:
  type: evidence
  label: { en: Transport ministry data (copy), ko: 국토교통부 데이터(사본) }
  subject: { en: Positions of bus stops nationwide, ko: 전국 버스 정류장 위치 }
  url: https://github.com/Engineering-Excellence/AI-Champion/tree/39413f3/champion_blue/day2/analysis/input
  verifiedAt: 2025-10-31

seoul-elevator-positions:
  type: evidence
  label: { en: Seoul Open Data (copy), ko: 서울 열린데이터(사본) }
  subject: { en: Positions of subway elevators in 2020, ko: 2020년 기준 지하철 엘리베이터 위치 }
  url: https://github.com/SeoulTech-MCLP/mclp/tree/639154e/data
  verifiedAt: 2023-11-09

osm-station-exits:
  type: evidence
  label: { en: OpenStreetMap (copy), ko: 오픈스트리트맵(사본) }
  subject: { en: Positions of station exits, ko: 역 출구 위치 }
  url: https://github.com/plazalabs/kr-rail-map/blob/c53bdb2/data/_exits_raw.json
  verifiedAt: 2026-10-24

osm-stations:
  type: evidence
  label: { en: OpenStreetMap (copy), ko: 오픈스트리트맵(사본) }
  subject: { en: Positions of stations, ko: 역 위치 }
  url: https://github.com/plazalabs/kr-rail-map/blob/6714536/data/stations.geojson
  verifiedAt: 2026-12-25

osm-airports:
  type: evidence
  label: { en: OpenStreetMap (copy), ko: 오픈스트리트맵(사본) }
  subject: { en: Airport buildings and runways, ko: 공항 건물과 활주로 }
  url: https://github.com/NuclearPlane787/flight-sim/tree/1844c7e/data/airports
  verifiedAt: 2026-11-23

osm-express-bus-terminal:
  type: evidence
  label: { en: OpenStreetMap (copy), ko: 오픈스트리트맵(사본) }
  subject: { en: The area of the Express Bus Terminal, ko: 고속버스터미널 일대 }
  url: https://github.com/woontakyuh/takmd_webpage/blob/99d731a/scripts/fixtures/banpo-park-osm-2026-09-12.json.gz
  verifiedAt: 2026-09-12
