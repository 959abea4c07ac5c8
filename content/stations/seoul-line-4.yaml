# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-4-gireum:
  name: { en: Gireum, ko: 길음 }
  position: [37.60339, 127.02505]

seoul-4-sungshin-womens-univ:
  name: { en: Sungshin Women's Univ., ko: 성신여대입구 }
  position: [37.59288, 127.01691]

seoul-4-hansung-univ:
  name: { en: Hansung Univ., ko: 한성대입구 }
  position: [37.58838, 127.00595]

seoul-4-hyehwa:
  name: { en: Hyehwa, ko: 혜화 }
  position: [37.58212, 127.00193]

seoul-4-dongdaemun:
  name: { en: Dongdaemun, ko: 동대문 }
  position: [37.57099, 127.00925]

seoul-4-ddp:
  name: { en: "Dongdaemun History & Culture Park", ko: 동대문역사문화공원 }
  position: [37.56514, 127.00781]
  arrival:
    exit: "1"
    checks:
      - en: Exit 1 is for DDP. Dongdaemun Market is one stop further
        ko: DDP는 1번 출구예요. 동대문시장은 한 정거장 더 가야 해요
    stepFreeNote:
      en: "Dongdaemun History & Culture Park: elevator near Exit 1 (2020 data). Way from the platform not confirmed."
      ko: "동대문역사문화공원역: 1번 출구 근처 엘리베이터(2020년 자료). 승강장에서 가는 길은 미확인."
    sources: [concierge-station-exits]
  entrances:
    - { exit: "1", position: [37.56575, 127.00918] }
    - { exit: "2", position: [37.56539, 127.01042] }
    - { exit: "3", position: [37.56487, 127.01044] }
    - { exit: "4", position: [37.56438, 127.00781] }
    - { exit: "5", position: [37.56412, 127.00636] }
    - { exit: "6", position: [37.56465, 127.00371] }
    - { exit: "7", position: [37.56483, 127.00426] }
    - { exit: "8", position: [37.5651, 127.00726] }
    - { exit: "9", position: [37.56546, 127.00762] }
    - { exit: "10", position: [37.56561, 127.00804], isApproximate: true }
    - { exit: "11", position: [37.56574, 127.00744], isApproximate: true }
    - { exit: "12", position: [37.56601, 127.0073] }
    - { exit: "13", position: [37.5662, 127.0075] }
    - { exit: "14", position: [37.56645, 127.00781] }
    - { position: [37.56587, 127.0091] }
    - { position: [37.56484, 127.00413], isApproximate: true }

seoul-4-chungmuro:
  name: { en: Chungmuro, ko: 충무로 }
  position: [37.56135, 126.99457]

seoul-4-myeongdong:
  name: { en: Myeong-dong, ko: 명동 }
  position: [37.56095, 126.98627]
  arrival:
    exit: "6"
    checks:
      - { en: Exit 6 is for the shopping street, ko: 6번 출구가 쇼핑 거리 쪽이에요 }
      - en: With heavy bags, take the elevator near Exit 1
        ko: 짐이 무거우면 1번 출구 근처 엘리베이터를 타세요
    stepFreeNote:
      en: "Myeong-dong: elevators run from the platform to the street near Exit 1."
      ko: "명동역: 승강장에서 1번 출구 근처까지 엘리베이터 있음."
    sources: [concierge-station-exits, horang-transit-guide]
  entrances:
    - { exit: "1", position: [37.56086, 126.98726] }
    - { exit: "2", position: [37.56078, 126.9859] }
    - { exit: "3", position: [37.56073, 126.98549] }
    - { exit: "4", position: [37.56068, 126.98482] }
    - { exit: "5", position: [37.56087, 126.98472] }
    - { exit: "6", position: [37.56093, 126.98492] }
    - { exit: "7", position: [37.56096, 126.98542] }
    - { exit: "8", position: [37.56099, 126.98586] }
    - { exit: "9", position: [37.56112, 126.98732], isApproximate: true }
    - { exit: "10", position: [37.56117, 126.98787], isApproximate: true }
    - { position: [37.5608, 126.98592], isApproximate: true }
    - { position: [37.56103, 126.98584], isApproximate: true }

seoul-4-hoehyeon:
  name: { en: Hoehyeon, ko: 회현 }
  position: [37.5587, 126.97835]

seoul-4-seoul-station:
  name: { en: Seoul Station, ko: 서울역 }
  position: [37.55317, 126.97271]

seoul-4-sookmyung-womens-univ:
  name: { en: Sookmyung Women's Univ., ko: 숙대입구 }
  position: [37.54478, 126.9721]

seoul-4-samgakji:
  name: { en: Samgakji, ko: 삼각지 }
  position: [37.53446, 126.97299]

seoul-4-sinyongsan:
  name: { en: Sinyongsan, ko: 신용산 }
  position: [37.52909, 126.96788]

seoul-4-ichon:
  name: { en: Ichon, ko: 이촌 }
  position: [37.52248, 126.97382]

seoul-4-dongjak:
  name: { en: Dongjak, ko: 동작 }
  position: [37.50357, 126.98017]

seoul-4-chongshin-univ:
  name: { en: Chongshin Univ., ko: 총신대입구 }
  position: [37.48752, 126.98231]

seoul-4-sadang:
  name: { en: Sadang, ko: 사당 }
  position: [37.47626, 126.98164]
