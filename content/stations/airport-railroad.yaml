# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

arex-seoul-station:
  name: { en: Seoul Station, ko: 서울역 }
  position: [37.55302, 126.96976]
  hub: seoul-station
  arrival:
    exit: "15"
    checks:
      - en: The platform is on B7. Take the elevators up
        ko: 승강장은 지하 7층이에요. 엘리베이터로 올라가세요
    stepFreeNote:
      en: "Seoul Station: elevators run from the platform to Exit 15."
      ko: "서울역: 승강장에서 15번 출구까지 엘리베이터 있음."
    sources: [horang-transit-guide]
  entrances:
    - { exit: "1", position: [37.55437, 126.97186] }
    - { exit: "1", position: [37.55505, 126.9717], isApproximate: true }
    - { exit: "1", position: [37.55644, 126.97164], isApproximate: true }
    - { exit: "2", position: [37.55454, 126.9717], isApproximate: true }
    - { exit: "2", position: [37.55625, 126.97209], isApproximate: true }
    - { exit: "3", position: [37.55449, 126.96991], isApproximate: true }
    - { exit: "3", position: [37.55766, 126.97274] }
    - { exit: "4", position: [37.55739, 126.97306] }
    - { exit: "5", position: [37.55706, 126.97298] }
    - { exit: "6", position: [37.55674, 126.97326] }
    - { exit: "7", position: [37.55665, 126.97359] }
    - { exit: "8", position: [37.55615, 126.97345] }
    - { exit: "9", position: [37.55593, 126.97326] }
    - { exit: "9-1", position: [37.55495, 126.97277], isApproximate: true }
    - { exit: "10", position: [37.55407, 126.97376] }
    - { exit: "11", position: [37.55344, 126.97312], isApproximate: true }
    - { exit: "12", position: [37.55251, 126.97273] }
    - { exit: "13", position: [37.55263, 126.9723] }
    - { exit: "14", position: [37.55357, 126.97246] }
    - { exit: "15", position: [37.55346, 126.96928] }
    - { position: [37.5564, 126.97168] }
    - { position: [37.55495, 126.97163] }
    - { position: [37.55633, 126.97207] }
    - { position: [37.5563, 126.97313] }
    - { position: [37.55422, 126.97369], isApproximate: true }
    - { position: [37.55501, 126.97279], isApproximate: true }
    - { position: [37.5573, 126.97312] }
    - { position: [37.5527, 126.97277] }

arex-gongdeok:
  name: { en: Gongdeok, ko: 공덕 }
  position: [37.54271, 126.95163]
  entrances:
    - { exit: "1", position: [37.54388, 126.95055] }
    - { exit: "2", position: [37.54426, 126.95077] }
    - { exit: "3", position: [37.54528, 126.95164] }
    - { exit: "4", position: [37.54511, 126.95205] }
    - { exit: "5", position: [37.54423, 126.95168] }
    - { exit: "6", position: [37.54362, 126.95261] }
    - { exit: "7", position: [37.54307, 126.95263] }
    - { exit: "8", position: [37.54342, 126.95087] }
    - { exit: "9", position: [37.54278, 126.95167], isApproximate: true }
    - { exit: "10", position: [37.54194, 126.9531] }
    - { position: [37.54438, 126.95157] }
    - { position: [37.54291, 126.95173] }
    - { position: [37.54439, 126.95108] }

arex-hongik:
  name: { en: Hongik Univ., ko: 홍대입구 }
  position: [37.55774, 126.92649]
  arrival:
    exit: "9"
    checks:
      - en: Exit 9 is for the main street, Exit 3 for Yeonnam-dong
        ko: 홍대 거리는 9번, 연남동은 3번 출구예요
      - en: Exit 9 is on the Line 2 side, about 350 m along the passage
        ko: 9번 출구는 2호선 쪽에 있어 통로로 약 350m 걸어야 해요
      - en: With heavy bags, take the elevator between Exits 8 and 9
        ko: 짐이 무거우면 8·9번 출구 사이 엘리베이터를 타세요
    stepFreeNote:
      en: "Hongik Univ.: elevators lead to the Line 2 side, and to the street between Exits 8 and 9."
      ko: "홍대입구역: 2호선 쪽을 거쳐 8·9번 출구 사이까지 엘리베이터 있음."
    sources: [concierge-station-exits, horang-transit-guide, seoul-metro-transfer-data]
  entrances:
    - { exit: "1", position: [37.55628, 126.92268] }
    - { exit: "2", position: [37.55716, 126.92389] }
    - { exit: "3", position: [37.55851, 126.9253] }
    - { exit: "4", position: [37.55808, 126.92596] }
    - { exit: "5", position: [37.5577, 126.92699] }
    - { exit: "6", position: [37.55662, 126.9287] }
    - { exit: "7", position: [37.55697, 126.92738] }
    - { exit: "8", position: [37.55689, 126.92412] }
    - { exit: "9", position: [37.55604, 126.92292] }
    - { position: [37.55692, 126.92419] }
    - { position: [37.55603, 126.92299] }
    - { position: [37.5573, 126.92717] }
    - { position: [37.55669, 126.92386] }

arex-dmc:
  name: { en: Digital Media City, ko: 디지털미디어시티 }
  position: [37.57735, 126.89803]

arex-magongnaru:
  name: { en: Magongnaru, ko: 마곡나루 }
  position: [37.56582, 126.82764]

arex-gimpo:
  name: { en: Gimpo Int'l Airport, ko: 김포공항 }
  position: [37.56212, 126.80154]
  hub: gmp
  entrances:
    - { exit: "1", position: [37.56152, 126.80087] }
    - { exit: "2", position: [37.56349, 126.80113] }
    - { exit: "3", position: [37.56257, 126.80182] }
    - { exit: "4", position: [37.56158, 126.8021] }
    - { position: [37.56153, 126.80216] }
    - { position: [37.56171, 126.8039] }
    - { position: [37.56281, 126.80164] }

arex-gyeyang:
  name: { en: Gyeyang, ko: 계양 }
  position: [37.57177, 126.73632]

arex-geomam:
  name: { en: Geomam, ko: 검암 }
  position: [37.56916, 126.67354]

arex-cheongna:
  name: { en: Cheongna Int'l City, ko: 청라국제도시 }
  position: [37.55651, 126.62472]

arex-yeongjong:
  name: { en: Yeongjong, ko: 영종 }
  position: [37.5121, 126.52425]

arex-unseo:
  name: { en: Unseo, ko: 운서 }
  position: [37.49284, 126.49366]

arex-cargo-terminal:
  name: { en: Cargo Terminal, ko: 공항화물청사 }
  position: [37.45903, 126.47743]

arex-icn-t1:
  name: { en: Terminal 1, ko: 인천공항1터미널 }
  position: [37.44761, 126.45234]
  hub: icn-t1

arex-icn-t2:
  name: { en: Terminal 2, ko: 인천공항2터미널 }
  position: [37.46866, 126.43341]
  hub: icn-t2
