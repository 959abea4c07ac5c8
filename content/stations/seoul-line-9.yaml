# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-9-gimpo:
  name: { en: Gimpo Int'l Airport, ko: 김포공항 }
  position: [37.56206, 126.80163]

seoul-9-airport-market:
  name: { en: Airport Market, ko: 공항시장 }
  position: [37.56373, 126.81068]

seoul-9-sinbanghwa:
  name: { en: Sinbanghwa, ko: 신방화 }
  position: [37.5675, 126.81667]

seoul-9-magongnaru:
  name: { en: Magongnaru, ko: 마곡나루 }
  position: [37.56672, 126.82761]

seoul-9-yangcheon-hyanggyo:
  name: { en: Yangcheon Hyanggyo, ko: 양천향교 }
  position: [37.56833, 126.84139]

seoul-9-gayang:
  name: { en: Gayang, ko: 가양 }
  position: [37.56111, 126.85508]

seoul-9-jeungmi:
  name: { en: Jeungmi, ko: 증미 }
  position: [37.55785, 126.86107]

seoul-9-deungchon:
  name: { en: Deungchon, ko: 등촌 }
  position: [37.55111, 126.86472]

seoul-9-yeomchang:
  name: { en: Yeomchang, ko: 염창 }
  position: [37.54694, 126.87472]

seoul-9-sinmokdong:
  name: { en: Sinmokdong, ko: 신목동 }
  position: [37.54417, 126.88306]

seoul-9-seonyudo:
  name: { en: Seonyudo, ko: 선유도 }
  position: [37.53778, 126.89389]

seoul-9-dangsan:
  name: { en: Dangsan, ko: 당산 }
  position: [37.53384, 126.90222]

seoul-9-national-assembly:
  name: { en: National Assembly, ko: 국회의사당 }
  position: [37.5281, 126.91787]

seoul-9-yeouido:
  name: { en: Yeouido, ko: 여의도 }
  position: [37.52174, 126.92417]

seoul-9-saetgang:
  name: { en: Saetgang, ko: 샛강 }
  position: [37.5173, 126.9284]

seoul-9-noryangjin:
  name: { en: Noryangjin, ko: 노량진 }
  position: [37.51367, 126.94092]

seoul-9-nodeul:
  name: { en: Nodeul, ko: 노들 }
  position: [37.51273, 126.9531]

seoul-9-heukseok:
  name: { en: Heukseok, ko: 흑석 }
  position: [37.50889, 126.96361]

seoul-9-dongjak:
  name: { en: Dongjak, ko: 동작 }
  position: [37.50288, 126.97828]

seoul-9-gubanpo:
  name: { en: Gubanpo, ko: 구반포 }
  position: [37.50139, 126.98722]

seoul-9-sinbanpo:
  name: { en: Sinbanpo, ko: 신반포 }
  position: [37.5035, 126.99604]

seoul-9-bus-terminal:
  name: { en: Express Bus Terminal, ko: 고속터미널 }
  position: [37.50593, 127.00404]
  hub: express-bus-terminal

seoul-9-sapyeong:
  name: { en: Sapyeong, ko: 사평 }
  position: [37.50416, 127.01522]

seoul-9-sinnonhyeon:
  name: { en: Sinnonhyeon, ko: 신논현 }
  position: [37.50444, 127.02442]
  arrival:
    exit: "6"
    checks:
      - en: Gangnam Station is about 600 m south of Exit 6
        ko: 강남역은 6번 출구에서 남쪽으로 약 600m예요
    stepFreeNote:
      en: "Sinnonhyeon: elevator near Exits 2 and 8 (2020 data). Way from the platform not confirmed."
      ko: "신논현역: 2·8번 출구 근처 엘리베이터(2020년 자료). 승강장에서 가는 길은 미확인."
    sources: [osm-station-exits]
  entrances:
    - { exit: "1", position: [37.5044, 127.024] }
    - { exit: "2", position: [37.50465, 127.02417], isApproximate: true }
    - { exit: "3", position: [37.50472, 127.02463], isApproximate: true }
    - { exit: "4", position: [37.50463, 127.02522] }
    - { exit: "5", position: [37.50419, 127.02489], isApproximate: true }
    - { exit: "6", position: [37.5031, 127.02541], isApproximate: true }
    - { exit: "7", position: [37.50295, 127.02502], isApproximate: true }
    - { exit: "8", position: [37.50404, 127.02445], isApproximate: true }
    - { exit: "9", position: [37.50411, 127.02398], isApproximate: true }
    - { position: [37.50422, 127.02426] }
    - { position: [37.50462, 127.02408] }

seoul-9-eonju:
  name: { en: Eonju, ko: 언주 }
  position: [37.50729, 127.03387]

seoul-9-seonjeongneung:
  name: { en: Seonjeongneung, ko: 선정릉 }
  position: [37.51028, 127.04376]

seoul-9-samseong-jungang:
  name: { en: Samseong Jungang, ko: 삼성중앙 }
  position: [37.51301, 127.05328]

seoul-9-bongeunsa:
  name: { en: Bongeunsa, ko: 봉은사 }
  position: [37.51422, 127.06024]
  arrival:
    exit: "7"
    checks:
      - en: Exit 7 leads into COEX through ASEM Plaza
        ko: 7번 출구에서 아셈플라자를 지나면 코엑스예요
    stepFreeNote:
      en: "Bongeunsa: elevator near Exit 7 (2020 data). Way from the platform not confirmed."
      ko: "봉은사역: 7번 출구 근처 엘리베이터(2020년 자료). 승강장에서 가는 길은 미확인."
    sources: [korea-experience-coex]
  entrances:
    - { exit: "1", position: [37.51414, 127.05932] }
    - { exit: "2", position: [37.51452, 127.05984] }
    - { exit: "3", position: [37.51473, 127.06023] }
    - { exit: "4", position: [37.51448, 127.06109] }
    - { exit: "5", position: [37.51426, 127.06111] }
    - { exit: "6", position: [37.51403, 127.06077] }
    - { exit: "7", position: [37.51384, 127.06002] }
    - { position: [37.5146, 127.0606] }
    - { position: [37.51385, 127.05984] }

seoul-9-sports-complex:
  name: { en: Sports Complex, ko: 종합운동장 }
  position: [37.51116, 127.07692]

seoul-9-samjeon:
  name: { en: Samjeon, ko: 삼전 }
  position: [37.50453, 127.08721]

seoul-9-seokchon-gobun:
  name: { en: Seokchon Gobun, ko: 석촌고분 }
  position: [37.50244, 127.09661]

seoul-9-seokchon:
  name: { en: Seokchon, ko: 석촌 }
  position: [37.50508, 127.10694]

seoul-9-songpanaru:
  name: { en: Songpanaru, ko: 송파나루 }
  position: [37.51055, 127.11245]

seoul-9-hanseong-baekje:
  name: { en: Hanseong Baekje, ko: 한성백제 }
  position: [37.51637, 127.11621]

seoul-9-olympic-park:
  name: { en: Olympic Park, ko: 올림픽공원 }
  position: [37.51611, 127.13033]
