# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-2-city-hall:
  name: { en: City Hall, ko: 시청 }
  position: [37.56353, 126.97527]

seoul-2-euljiro-1-ga:
  name: { en: Euljiro 1-ga, ko: 을지로입구 }
  position: [37.566, 126.98257]
  entrances:
    - { exit: "1", position: [37.56627, 126.98214] }
    - { exit: "1-1", position: [37.56611, 126.98113], isApproximate: true }
    - { exit: "2", position: [37.56641, 126.98231] }
    - { exit: "3", position: [37.56652, 126.98301] }
    - { exit: "4", position: [37.56637, 126.98322] }
    - { exit: "5", position: [37.56576, 126.98318] }
    - { exit: "6", position: [37.56562, 126.98296] }
    - { exit: "7", position: [37.56547, 126.98235], isApproximate: true }
    - { exit: "8", position: [37.56589, 126.98201] }
    - { position: [37.5659, 126.98302] }
    - { position: [37.56634, 126.98219] }

seoul-2-euljiro-3-ga:
  name: { en: Euljiro 3-ga, ko: 을지로3가 }
  position: [37.56629, 126.99087]

seoul-2-euljiro-4-ga:
  name: { en: Euljiro 4-ga, ko: 을지로4가 }
  position: [37.56661, 126.99762]

seoul-2-ddp:
  name: { en: "Dongdaemun History & Culture Park", ko: 동대문역사문화공원 }
  position: [37.56561, 127.00908]

seoul-2-sindang:
  name: { en: Sindang, ko: 신당 }
  position: [37.56567, 127.01943]

seoul-2-sangwangsimni:
  name: { en: Sangwangsimni, ko: 상왕십리 }
  position: [37.56444, 127.02932]

seoul-2-wangsimni:
  name: { en: Wangsimni, ko: 왕십리 }
  position: [37.56129, 127.03706]

seoul-2-hanyang-univ:
  name: { en: Hanyang Univ., ko: 한양대 }
  position: [37.55576, 127.04366]

seoul-2-ttukseom:
  name: { en: Ttukseom, ko: 뚝섬 }
  position: [37.54718, 127.04741]

seoul-2-seongsu:
  name: { en: Seongsu, ko: 성수 }
  position: [37.54463, 127.05598]

seoul-2-konkuk-univ:
  name: { en: Konkuk Univ., ko: 건대입구 }
  position: [37.54041, 127.06923]

seoul-2-guui:
  name: { en: Guui, ko: 구의 }
  position: [37.53716, 127.08621]

seoul-2-gangbyeon:
  name: { en: Gangbyeon, ko: 강변 }
  position: [37.53516, 127.09468]

seoul-2-jamsillaru:
  name: { en: Jamsillaru, ko: 잠실나루 }
  position: [37.52069, 127.10384]

seoul-2-jamsil:
  name: { en: Jamsil, ko: 잠실 }
  position: [37.51331, 127.10013]
  arrival:
    exit: "1"
    checks:
      - en: An underground passage leads to the Lotte mall
        ko: 롯데월드몰은 지하 통로로 이어져요
    stepFreeNote:
      en: "Jamsil: elevator near Exit 2 (2020 data). Way from the platform not confirmed."
      ko: "잠실역: 2번 출구 근처 엘리베이터(2020년 자료). 승강장에서 가는 길은 미확인."
    sources: [concierge-station-exits]
  entrances:
    - { exit: "1", position: [37.51328, 127.10118] }
    - { exit: "2", position: [37.51285, 127.1009], isApproximate: true }
    - { exit: "2-1", position: [37.51288, 127.10047], isApproximate: true }
    - { exit: "2-2", position: [37.51101, 127.10237], isApproximate: true }
    - { exit: "2-3", position: [37.51081, 127.10167], isApproximate: true }
    - { exit: "3", position: [37.51238, 127.10023], isApproximate: true }
    - { exit: "4", position: [37.51266, 127.09922] }
    - { exit: "5", position: [37.51313, 127.09887] }
    - { exit: "6", position: [37.51405, 127.09912] }
    - { exit: "7", position: [37.51426, 127.09973] }
    - { exit: "8", position: [37.51382, 127.10118] }
    - { exit: "9", position: [37.51479, 127.10431] }
    - { exit: "10", position: [37.51444, 127.10454] }
    - { exit: "11", position: [37.51428, 127.10424] }
    - { position: [37.51465, 127.10498] }
    - { position: [37.51306, 127.10089] }
    - { position: [37.51503, 127.10434] }

seoul-2-jamsilsaenae:
  name: { en: Jamsilsaenae, ko: 잠실새내 }
  position: [37.51165, 127.08622]

seoul-2-sports-complex:
  name: { en: Sports Complex, ko: 종합운동장 }
  position: [37.51113, 127.07384]

seoul-2-samseong:
  name: { en: Samseong, ko: 삼성 }
  position: [37.50883, 127.0632]
  entrances:
    - { exit: "1", position: [37.50888, 127.064] }
    - { exit: "2", position: [37.50846, 127.06375] }
    - { exit: "3", position: [37.50826, 127.06313] }
    - { exit: "4", position: [37.50838, 127.06262] }
    - { exit: "5", position: [37.50892, 127.06233] }
    - { exit: "6", position: [37.50928, 127.0625] }
    - { exit: "7", position: [37.50953, 127.06327] }
    - { exit: "8", position: [37.50938, 127.06374] }
    - { position: [37.50836, 127.06258] }
    - { position: [37.5088, 127.06406] }
    - { position: [37.50935, 127.06375] }
    - { position: [37.5093, 127.06249] }

seoul-2-seolleung:
  name: { en: Seolleung, ko: 선릉 }
  position: [37.50426, 127.04817]

seoul-2-yeoksam:
  name: { en: Yeoksam, ko: 역삼 }
  position: [37.50066, 127.03643]

seoul-2-gangnam:
  name: { en: Gangnam, ko: 강남 }
  position: [37.49805, 127.02795]
  entrances:
    - { exit: "1", position: [37.49805, 127.02863] }
    - { exit: "2", position: [37.49719, 127.02811], isApproximate: true }
    - { exit: "3", position: [37.49667, 127.02848], isApproximate: true }
    - { exit: "4", position: [37.49549, 127.02907], isApproximate: true }
    - { exit: "5", position: [37.49536, 127.02862], isApproximate: true }
    - { exit: "6", position: [37.49653, 127.02805], isApproximate: true }
    - { exit: "7", position: [37.4971, 127.02772] }
    - { exit: "8", position: [37.49755, 127.02707] }
    - { exit: "9", position: [37.498, 127.0269] }
    - { exit: "10", position: [37.49863, 127.02702] }
    - { exit: "11", position: [37.49873, 127.02741], isApproximate: true }
    - { exit: "12", position: [37.49842, 127.02854], isApproximate: true }
    - { position: [37.49834, 127.0271] }
    - { position: [37.49616, 127.02817] }
    - { position: [37.49746, 127.0274] }
    - { position: [37.49758, 127.02713] }
    - { position: [37.49807, 127.02876] }
    - { position: [37.49884, 127.02749], isApproximate: true }
    - { position: [37.49659, 127.02863] }

seoul-2-gyodae:
  name: { en: Seoul Nat'l Univ. of Education, ko: 교대 }
  position: [37.49396, 127.01443]

seoul-2-seocho:
  name: { en: Seocho, ko: 서초 }
  position: [37.49191, 127.00768]

seoul-2-bangbae:
  name: { en: Bangbae, ko: 방배 }
  position: [37.48147, 126.99763]

seoul-2-sadang:
  name: { en: Sadang, ko: 사당 }
  position: [37.47654, 126.98163]

seoul-2-nakseongdae:
  name: { en: Nakseongdae, ko: 낙성대 }
  position: [37.47713, 126.96358]

seoul-2-seoul-natl-univ:
  name: { en: Seoul Nat'l Univ., ko: 서울대입구 }
  position: [37.48123, 126.95274]

seoul-2-bongcheon:
  name: { en: Bongcheon, ko: 봉천 }
  position: [37.48242, 126.9417]

seoul-2-sillim:
  name: { en: Sillim, ko: 신림 }
  position: [37.48422, 126.92957]

seoul-2-sindaebang:
  name: { en: Sindaebang, ko: 신대방 }
  position: [37.4876, 126.91348]

seoul-2-guro-digital-complex:
  name: { en: Guro Digital Complex, ko: 구로디지털단지 }
  position: [37.48529, 126.90146]

seoul-2-daerim:
  name: { en: Daerim, ko: 대림 }
  position: [37.49328, 126.89498]

seoul-2-sindorim:
  name: { en: Sindorim, ko: 신도림 }
  position: [37.50881, 126.89122]

seoul-2-mullae:
  name: { en: Mullae, ko: 문래 }
  position: [37.51799, 126.89477]

seoul-2-yeongdeungpo-gu-office:
  name: { en: Yeongdeungpo-gu Office, ko: 영등포구청 }
  position: [37.52577, 126.89663]

seoul-2-dangsan:
  name: { en: Dangsan, ko: 당산 }
  position: [37.53481, 126.90261]

seoul-2-hapjeong:
  name: { en: Hapjeong, ko: 합정 }
  position: [37.55002, 126.91456]

seoul-2-hongik:
  name: { en: Hongik Univ., ko: 홍대입구 }
  position: [37.55675, 126.92364]

seoul-2-sinchon:
  name: { en: Sinchon, ko: 신촌 }
  position: [37.55515, 126.93689]

seoul-2-ewha-womans-univ:
  name: { en: Ewha Womans Univ., ko: 이대 }
  position: [37.55673, 126.9459]

seoul-2-ahyeon:
  name: { en: Ahyeon, ko: 아현 }
  position: [37.55741, 126.95608]

seoul-2-chungjeongno:
  name: { en: Chungjeongno, ko: 충정로 }
  position: [37.55974, 126.96446]
