# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-5-gimpo:
  name: { en: Gimpo Int'l Airport, ko: 김포공항 }
  position: [37.56217, 126.80127]

seoul-5-songjeong:
  name: { en: Songjeong, ko: 송정 }
  position: [37.5612, 126.81205]

seoul-5-magok:
  name: { en: Magok, ko: 마곡 }
  position: [37.56017, 126.82542]

seoul-5-balsan:
  name: { en: Balsan, ko: 발산 }
  position: [37.55869, 126.83763]

seoul-5-ujangsan:
  name: { en: Ujangsan, ko: 우장산 }
  position: [37.54886, 126.83633]

seoul-5-hwagok:
  name: { en: Hwagok, ko: 화곡 }
  position: [37.54158, 126.84044]

seoul-5-kkachisan:
  name: { en: Kkachisan, ko: 까치산 }
  position: [37.5322, 126.84645]

seoul-5-sinjeong:
  name: { en: Sinjeong, ko: 신정 }
  position: [37.525, 126.85618]

seoul-5-mok-dong:
  name: { en: Mok-dong, ko: 목동 }
  position: [37.52609, 126.8643]

seoul-5-omokgyo:
  name: { en: Omokgyo, ko: 오목교 }
  position: [37.52456, 126.87505]

seoul-5-yangpyeong:
  name: { en: Yangpyeong, ko: 양평 }
  position: [37.52561, 126.88618]

seoul-5-yeongdeungpo-gu-office:
  name: { en: Yeongdeungpo-gu Office, ko: 영등포구청 }
  position: [37.52421, 126.89502]

seoul-5-yeongdeungpo-market:
  name: { en: Yeongdeungpo Market, ko: 영등포시장 }
  position: [37.52276, 126.90514]

seoul-5-singil:
  name: { en: Singil, ko: 신길 }
  position: [37.51763, 126.91489]

seoul-5-yeouido:
  name: { en: Yeouido, ko: 여의도 }
  position: [37.52168, 126.92432]

seoul-5-yeouinaru:
  name: { en: Yeouinaru, ko: 여의나루 }
  position: [37.52705, 126.93281]

seoul-5-mapo:
  name: { en: Mapo, ko: 마포 }
  position: [37.53972, 126.94604]

seoul-5-gongdeok:
  name: { en: Gongdeok, ko: 공덕 }
  position: [37.544, 126.95106]

seoul-5-aeogae:
  name: { en: Aeogae, ko: 애오개 }
  position: [37.55359, 126.95673]

seoul-5-chungjeongno:
  name: { en: Chungjeongno, ko: 충정로 }
  position: [37.56006, 126.96278]

seoul-5-seodaemun:
  name: { en: Seodaemun, ko: 서대문 }
  position: [37.56581, 126.96664]

seoul-5-gwanghwamun:
  name: { en: Gwanghwamun, ko: 광화문 }
  position: [37.57164, 126.97657]

seoul-5-jongno-3-ga:
  name: { en: Jongno 3-ga, ko: 종로3가 }
  position: [37.57255, 126.99045]
  arrival:
    exit: "4"
    checks:
      - en: Exit 4 is for Ikseon-dong. Three lines meet here, so go by the exit number
        ko: 익선동은 4번 출구예요. 세 노선이 만나는 역이니 출구 번호를 보고 가세요
    stepFreeNote:
      en: "Jongno 3-ga: elevator near Exit 8 (2020 data). Way from the platform not confirmed."
      ko: "종로3가역: 8번 출구 근처 엘리베이터(2020년 자료). 승강장에서 가는 길은 미확인."
    sources: [concierge-station-exits]
  entrances:
    - { exit: "1", position: [37.57055, 126.99135] }
    - { exit: "2", position: [37.57058, 126.99176], isApproximate: true }
    - { exit: "2-1", position: [37.57085, 126.99191], isApproximate: true }
    - { exit: "3", position: [37.5725, 126.9912] }
    - { exit: "4", position: [37.57246, 126.98956] }
    - { exit: "5", position: [37.57247, 126.98889], isApproximate: true }
    - { exit: "6", position: [37.57262, 126.99111] }
    - { exit: "7", position: [37.57262, 126.99173] }
    - { exit: "8", position: [37.57248, 126.99175] }
    - { exit: "9", position: [37.57117, 126.99217] }
    - { exit: "10", position: [37.57063, 126.99249] }
    - { exit: "11", position: [37.57064, 126.99274] }
    - { exit: "12", position: [37.57037, 126.99277] }
    - { exit: "13", position: [37.57036, 126.99251] }
    - { exit: "14", position: [37.57025, 126.9918] }
    - { exit: "15", position: [37.57023, 126.9914] }
    - { position: [37.57249, 126.99183] }
    - { position: [37.57267, 126.99185], isApproximate: true }
    - { position: [37.57254, 126.9919], isApproximate: true }
    - { position: [37.57266, 126.99104], isApproximate: true }
    - { position: [37.57253, 126.99108], isApproximate: true }
    - { position: [37.57107, 126.99215], isApproximate: true }
    - { position: [37.57057, 126.99187], isApproximate: true }
    - { position: [37.57059, 126.99234], isApproximate: true }
    - { position: [37.57245, 126.98885], isApproximate: true }
    - { position: [37.57026, 126.99261] }
    - { position: [37.57096, 126.99194] }

seoul-5-euljiro-4-ga:
  name: { en: Euljiro 4-ga, ko: 을지로4가 }
  position: [37.56728, 126.99813]

seoul-5-ddp:
  name: { en: "Dongdaemun History & Culture Park", ko: 동대문역사문화공원 }
  position: [37.56468, 127.00533]

seoul-5-cheonggu:
  name: { en: Cheonggu, ko: 청구 }
  position: [37.56024, 127.01379]

seoul-5-singeumho:
  name: { en: Singeumho, ko: 신금호 }
  position: [37.5545, 127.0204]

seoul-5-haengdang:
  name: { en: Haengdang, ko: 행당 }
  position: [37.5573, 127.02948]

seoul-5-wangsimni:
  name: { en: Wangsimni, ko: 왕십리 }
  position: [37.56197, 127.03726]

seoul-5-majang:
  name: { en: Majang, ko: 마장 }
  position: [37.56607, 127.04292]

seoul-5-dapsimni:
  name: { en: Dapsimni, ko: 답십리 }
  position: [37.56683, 127.05266]

seoul-5-janghanpyeong:
  name: { en: Janghanpyeong, ko: 장한평 }
  position: [37.56144, 127.0646]

seoul-5-gunja:
  name: { en: Gunja, ko: 군자 }
  position: [37.5571, 127.07956]

seoul-5-achasan:
  name: { en: Achasan, ko: 아차산 }
  position: [37.55201, 127.08961]

seoul-5-gwangnaru:
  name: { en: Gwangnaru, ko: 광나루 }
  position: [37.5453, 127.10348]

seoul-5-cheonho:
  name: { en: Cheonho, ko: 천호 }
  position: [37.53857, 127.12354]

seoul-5-gangdong:
  name: { en: Gangdong, ko: 강동 }
  position: [37.53581, 127.13249]
