# Positions: korail-station-positions, national-station-positions and osm-stations.

korail-seoul:
  name: { en: Seoul Station, ko: 서울역 }
  position: [37.55473, 126.9708]
  hub: seoul-station

korail-yongsan:
  name: { en: Yongsan Station, ko: 용산역 }
  position: [37.52991, 126.9648]
  hub: yongsan

korail-gwangmyeong:
  name: { en: Gwangmyeong Station, ko: 광명역 }
  position: [37.4162, 126.88482]

korail-suseo:
  name: { en: Suseo Station, ko: 수서역 }
  position: [37.48637, 127.10161]
  isApproximate: true
  hub: suseo

korail-suwon:
  name: { en: Suwon Station, ko: 수원역 }
  position: [37.26608, 126.99923]

korail-pyeongtaek:
  name: { en: Pyeongtaek Station, ko: 평택역 }
  position: [36.99056, 127.0855]

korail-daejeon:
  name: { en: Daejeon Station, ko: 대전역 }
  position: [36.33251, 127.4342]

korail-daegu:
  name: { en: Dongdaegu Station, ko: 동대구역 }
  position: [35.87979, 128.62862]

korail-gyeongju:
  name: { en: Gyeongju Station, ko: 경주역 }
  position: [35.79877, 129.13875]
  arrival:
    checks:
      - en: "The old town is a ride away: bus 50, 51, 60, 61 or 70, or a taxi"
        ko: 시내까지는 50·51·60·61·70번 버스나 택시를 타세요
    sources: [korea-experience-gyeongju-station]

korail-busan:
  name: { en: Busan Station, ko: 부산역 }
  position: [35.11449, 129.03933]
  isApproximate: true

korail-jeonju:
  name: { en: Jeonju Station, ko: 전주역 }
  position: [35.84977, 127.16184]

korail-gangneung:
  name: { en: Gangneung Station, ko: 강릉역 }
  position: [37.76456, 128.89949]

korail-gwangju:
  name: { en: Gwangju-Songjeong Station, ko: 광주송정역 }
  position: [35.13771, 126.79011]

korail-yeosu:
  name: { en: Yeosu Expo Station, ko: 여수엑스포역 }
  position: [34.75551, 127.74924]

korail-chuncheon:
  name: { en: Chuncheon Station, ko: 춘천역 }
  position: [37.88456, 127.71666]
