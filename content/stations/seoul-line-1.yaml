# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-1-cheongnyangni:
  name: { en: Cheongnyangni, ko: 청량리 }
  position: [37.58015, 127.04506]

seoul-1-jegi-dong:
  name: { en: Jegi-dong, ko: 제기동 }
  position: [37.57812, 127.0349]

seoul-1-sinseol-dong:
  name: { en: Sinseol-dong, ko: 신설동 }
  position: [37.57612, 127.02471]

seoul-1-dongmyo:
  name: { en: Dongmyo, ko: 동묘앞 }
  position: [37.57326, 127.01646]

seoul-1-dongdaemun:
  name: { en: Dongdaemun, ko: 동대문 }
  position: [37.57165, 127.01069]

seoul-1-jongno-5-ga:
  name: { en: Jongno 5-ga, ko: 종로5가 }
  position: [37.57097, 127.0019]

seoul-1-jongno-3-ga:
  name: { en: Jongno 3-ga, ko: 종로3가 }
  position: [37.57043, 126.9921]

seoul-1-jonggak:
  name: { en: Jonggak, ko: 종각 }
  position: [37.5702, 126.98312]

seoul-1-city-hall:
  name: { en: City Hall, ko: 시청 }
  position: [37.56521, 126.97721]

seoul-1-seoul-station:
  name: { en: Seoul Station, ko: 서울역 }
  position: [37.55585, 126.9721]

seoul-1-namyeong:
  name: { en: Namyeong, ko: 남영 }
  position: [37.5406, 126.97117]

seoul-1-yongsan:
  name: { en: Yongsan, ko: 용산 }
  position: [37.52989, 126.96478]
  hub: yongsan

seoul-1-noryangjin:
  name: { en: Noryangjin, ko: 노량진 }
  position: [37.51407, 126.94167]

seoul-1-daebang:
  name: { en: Daebang, ko: 대방 }
  position: [37.51339, 126.92641]

seoul-1-singil:
  name: { en: Singil, ko: 신길 }
  position: [37.51702, 126.91774]

seoul-1-yeongdeungpo:
  name: { en: Yeongdeungpo, ko: 영등포 }
  position: [37.51576, 126.90741]

seoul-1-sindorim:
  name: { en: Sindorim, ko: 신도림 }
  position: [37.50898, 126.89151]

seoul-1-guro:
  name: { en: Guro, ko: 구로 }
  position: [37.50318, 126.88204]

seoul-1-gasan-digital-complex:
  name: { en: Gasan Digital Complex, ko: 가산디지털단지 }
  position: [37.48157, 126.88263]

seoul-1-doksan:
  name: { en: Doksan, ko: 독산 }
  position: [37.46599, 126.88951]

seoul-1-geumcheon-gu-office:
  name: { en: Geumcheon-gu Office, ko: 금천구청 }
  position: [37.45576, 126.89434]

seoul-1-seoksu:
  name: { en: Seoksu, ko: 석수 }
  position: [37.43516, 126.90223]

seoul-1-gwanak:
  name: { en: Gwanak, ko: 관악 }
  position: [37.41958, 126.90848]

seoul-1-anyang:
  name: { en: Anyang, ko: 안양 }
  position: [37.40193, 126.92265]

seoul-1-myeonghak:
  name: { en: Myeonghak, ko: 명학 }
  position: [37.38444, 126.93558]

seoul-1-geumjeong:
  name: { en: Geumjeong, ko: 금정 }
  position: [37.37196, 126.94341]

seoul-1-gunpo:
  name: { en: Gunpo, ko: 군포 }
  position: [37.35373, 126.94852]

seoul-1-dangjeong:
  name: { en: Dangjeong, ko: 당정 }
  position: [37.34338, 126.94839]

seoul-1-uiwang:
  name: { en: Uiwang, ko: 의왕 }
  position: [37.32065, 126.9481]

seoul-1-sungkyunkwan-univ:
  name: { en: Sungkyunkwan Univ., ko: 성균관대 }
  position: [37.30034, 126.97086]

seoul-1-hwaseo:
  name: { en: Hwaseo, ko: 화서 }
  position: [37.28399, 126.98958]

seoul-1-suwon:
  name: { en: Suwon, ko: 수원 }
  position: [37.26616, 126.99982]
