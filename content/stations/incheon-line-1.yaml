# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

incheon-1-gyeyang:
  name: { en: Gyeyang, ko: 계양 }
  position: [37.57154, 126.73632]

incheon-1-gyulhyeon:
  name: { en: Gyulhyeon, ko: 귤현 }
  position: [37.56636, 126.7425]

incheon-1-bakchon:
  name: { en: Bakchon, ko: 박촌 }
  position: [37.55353, 126.74495]

incheon-1-imhak:
  name: { en: Imhak, ko: 임학 }
  position: [37.54506, 126.73864]

incheon-1-gyesan:
  name: { en: Gyesan, ko: 계산 }
  position: [37.54324, 126.72844]

incheon-1-gyeong-in:
  name: { en: Gyeong-in Nat'l Univ. of Education, ko: 경인교대입구 }
  position: [37.53827, 126.7226]

incheon-1-jakjeon:
  name: { en: Jakjeon, ko: 작전 }
  position: [37.53027, 126.72255]

incheon-1-galsan:
  name: { en: Galsan, ko: 갈산 }
  position: [37.51712, 126.72157]

incheon-1-bupyeong-gu-office:
  name: { en: Bupyeong-gu Office, ko: 부평구청 }
  position: [37.50877, 126.72055]

incheon-1-bupyeong-market:
  name: { en: Bupyeong Market, ko: 부평시장 }
  position: [37.49849, 126.72228]

incheon-1-bupyeong:
  name: { en: Bupyeong, ko: 부평 }
  position: [37.49054, 126.72344]

incheon-1-dongsu:
  name: { en: Dongsu, ko: 동수 }
  position: [37.48541, 126.71846]

incheon-1-bupyeongsamgeori:
  name: { en: Bupyeongsamgeori, ko: 부평삼거리 }
  position: [37.47827, 126.71049]

incheon-1-ganseogogeori:
  name: { en: Ganseogogeori, ko: 간석오거리 }
  position: [37.46692, 126.70786]

incheon-1-incheon-city-hall:
  name: { en: Incheon City Hall, ko: 인천시청 }
  position: [37.45761, 126.70222]

incheon-1-arts-center:
  name: { en: Arts Center, ko: 예술회관 }
  position: [37.44933, 126.70099]

incheon-1-incheon-bus-terminal:
  name: { en: Incheon Bus Terminal, ko: 인천터미널 }
  position: [37.44192, 126.69973]

incheon-1-munhak-sports-complex:
  name: { en: Munhak Sports Complex, ko: 문학경기장 }
  position: [37.43496, 126.69837]

incheon-1-seonhak:
  name: { en: Seonhak, ko: 선학 }
  position: [37.42699, 126.69887]

incheon-1-sinyeonsu:
  name: { en: Sinyeonsu, ko: 신연수 }
  position: [37.41803, 126.69385]

incheon-1-woninjae:
  name: { en: Woninjae, ko: 원인재 }
  position: [37.41236, 126.68789]

incheon-1-dongchun:
  name: { en: Dongchun, ko: 동춘 }
  position: [37.40468, 126.68084]

incheon-1-dongmak:
  name: { en: Dongmak, ko: 동막 }
  position: [37.39817, 126.67356]

incheon-1-campus-town:
  name: { en: Campus Town, ko: 캠퍼스타운 }
  position: [37.38821, 126.66199]

incheon-1-technopark:
  name: { en: Technopark, ko: 테크노파크 }
  position: [37.38231, 126.65636]

incheon-1-bit-zone:
  name: { en: BIT Zone, ko: 지식정보단지 }
  position: [37.37802, 126.64541]

incheon-1-incheon-natl-univ:
  name: { en: Incheon Nat'l Univ., ko: 인천대입구 }
  position: [37.38624, 126.63935]

incheon-1-central-park:
  name: { en: Central Park, ko: 센트럴파크 }
  position: [37.39283, 126.635]
  arrival:
    exit: "3"
    checks:
      - { en: Exits 3 and 2 both lead to the park, ko: 3번과 2번 출구 모두 공원으로 이어져요 }
    stepFreeNote:
      en: "Central Park: elevators are not confirmed."
      ko: "센트럴파크역: 엘리베이터 미확인."
    sources: [korea-experience-central-park]
