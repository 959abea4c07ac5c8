# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-6-dmc:
  name: { en: Digital Media City, ko: 디지털미디어시티 }
  position: [37.57608, 126.90134]

seoul-6-world-cup-stadium:
  name: { en: World Cup Stadium, ko: 월드컵경기장 }
  position: [37.56944, 126.89908]

seoul-6-mapo-gu-office:
  name: { en: Mapo-gu Office, ko: 마포구청 }
  position: [37.56353, 126.90336]

seoul-6-mangwon:
  name: { en: Mangwon, ko: 망원 }
  position: [37.55603, 126.91013]

seoul-6-hapjeong:
  name: { en: Hapjeong, ko: 합정 }
  position: [37.54903, 126.91355]

seoul-6-sangsu:
  name: { en: Sangsu, ko: 상수 }
  position: [37.5477, 126.92292]

seoul-6-gwangheungchang:
  name: { en: Gwangheungchang, ko: 광흥창 }
  position: [37.54746, 126.93197]

seoul-6-daeheung:
  name: { en: Daeheung, ko: 대흥 }
  position: [37.54773, 126.94221]

seoul-6-gongdeok:
  name: { en: Gongdeok, ko: 공덕 }
  position: [37.54359, 126.95166]

seoul-6-hyochang-park:
  name: { en: Hyochang Park, ko: 효창공원앞 }
  position: [37.53928, 126.96135]

seoul-6-samgakji:
  name: { en: Samgakji, ko: 삼각지 }
  position: [37.53556, 126.974]

seoul-6-noksapyeong:
  name: { en: Noksapyeong, ko: 녹사평 }
  position: [37.53469, 126.98665]

seoul-6-itaewon:
  name: { en: Itaewon, ko: 이태원 }
  position: [37.53448, 126.99437]
  arrival:
    exit: "1"
    checks:
      - en: With heavy bags, take the elevator near Exit 2
        ko: 짐이 무거우면 2번 출구 근처 엘리베이터를 타세요
    stepFreeNote:
      en: "Itaewon: elevator near Exit 2 (2020 data). Way from the platform not confirmed."
      ko: "이태원역: 2번 출구 근처 엘리베이터(2020년 자료). 승강장에서 가는 길은 미확인."
    sources: [concierge-station-exits]
  entrances:
    - { exit: "1", position: [37.5345, 126.99366] }
    - { exit: "2", position: [37.53453, 126.99413] }
    - { exit: "3", position: [37.53441, 126.99411] }
    - { exit: "4", position: [37.53439, 126.9937] }
    - { position: [37.53461, 126.99408] }

seoul-6-hangangjin:
  name: { en: Hangangjin, ko: 한강진 }
  position: [37.53956, 127.00173]

seoul-6-beotigogae:
  name: { en: Beotigogae, ko: 버티고개 }
  position: [37.54793, 127.00695]

seoul-6-yaksu:
  name: { en: Yaksu, ko: 약수 }
  position: [37.55409, 127.01024]

seoul-6-cheonggu:
  name: { en: Cheonggu, ko: 청구 }
  position: [37.56022, 127.01378]

seoul-6-sindang:
  name: { en: Sindang, ko: 신당 }
  position: [37.56617, 127.01616]

seoul-6-dongmyo:
  name: { en: Dongmyo, ko: 동묘앞 }
  position: [37.57227, 127.01567]

seoul-6-changsin:
  name: { en: Changsin, ko: 창신 }
  position: [37.57977, 127.01525]

seoul-6-bomun:
  name: { en: Bomun, ko: 보문 }
  position: [37.58543, 127.01972]

seoul-6-anam:
  name: { en: Anam, ko: 안암 }
  position: [37.58626, 127.02903]

seoul-6-korea-univ:
  name: { en: Korea Univ., ko: 고려대 }
  position: [37.59034, 127.03626]
