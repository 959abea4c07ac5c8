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
