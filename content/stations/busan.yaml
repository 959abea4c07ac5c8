# Positions: osm-stations. Order, and the positions at Sasang: busan-rail-timetable.

light-rail-gimhae-airport:
  name: { en: Gimhae Airport, ko: 공항 }
  position: [35.17187, 128.9486]

light-rail-seobusan-yutongjigu:
  name: { en: Seobusan Yutongjigu, ko: 서부산유통지구 }
  position: [35.16639, 128.95494]

light-rail-gwaebeop-renecite:
  name: { en: Gwaebeop Renecite, ko: 괘법르네시떼 }
  position: [35.16328, 128.97759]

light-rail-sasang:
  name: { en: Sasang, ko: 사상 }
  position: [35.16228, 128.98594]

busan-2-sasang:
  name: { en: Sasang, ko: 사상 }
  position: [35.16251, 128.98451]

busan-2-gamjeon:
  name: { en: Gamjeon, ko: 감전 }
  position: [35.15569, 128.99087]

busan-2-jurye:
  name: { en: Jurye, ko: 주례 }
  position: [35.15049, 129.00314]

busan-2-naengjeong:
  name: { en: Naengjeong, ko: 냉정 }
  position: [35.15127, 129.01242]

busan-2-gaegeum:
  name: { en: Gaegeum, ko: 개금 }
  position: [35.15325, 129.02046]

busan-2-dong-eui-university:
  name: { en: Dong-Eui University, ko: 동의대 }
  position: [35.15396, 129.03214]

busan-2-gaya:
  name: { en: Gaya, ko: 가야 }
  position: [35.15583, 129.04279]

busan-2-buam:
  name: { en: Buam, ko: 부암 }
  position: [35.15742, 129.0505]

busan-2-seomyeon:
  name: { en: Seomyeon, ko: 서면 }
  position: [35.15777, 129.05926]

busan-2-jeonpo:
  name: { en: Jeonpo, ko: 전포 }
  position: [35.15282, 129.06534]

busan-2-bifc:
  name: { en: BIFC / Busan Bank, ko: 국제금융센터·부산은행 }
  position: [35.14572, 129.06669]

busan-2-munhyeon:
  name: { en: Munhyeon, ko: 문현 }
  position: [35.13914, 129.06731]

busan-2-jigegol:
  name: { en: Jigegol, ko: 지게골 }
  position: [35.13565, 129.07422]

busan-2-motgol:
  name: { en: Motgol, ko: 못골 }
  position: [35.13474, 129.08478]

busan-2-daeyeon:
  name: { en: Daeyeon, ko: 대연 }
  position: [35.13513, 129.09217]

busan-2-kyungsung-univ:
  name: { en: Kyungsung Univ. / Pukyong Univ., ko: 경성대·부경대 }
  position: [35.13754, 129.10052]

busan-2-namcheon:
  name: { en: Namcheon, ko: 남천 }
  position: [35.14212, 129.10786]

busan-2-geumnyeonsan:
  name: { en: Geumnyeonsan, ko: 금련산 }
  position: [35.14974, 129.11098]

busan-2-gwangan:
  name: { en: Gwangan, ko: 광안 }
  position: [35.15791, 129.11312]

busan-2-suyeong:
  name: { en: Suyeong, ko: 수영 }
  position: [35.16541, 129.1147]

busan-2-millak:
  name: { en: Millak, ko: 민락 }
  position: [35.16739, 129.12172]

busan-2-centum-city:
  name: { en: Centum City, ko: 센텀시티 }
  position: [35.16859, 129.13122]

busan-2-bexco:
  name: { en: BEXCO, ko: 벡스코 }
  position: [35.16889, 129.13875]

busan-2-dongbaek:
  name: { en: Dongbaek, ko: 동백 }
  position: [35.16125, 129.14809]

busan-2-haeundae:
  name: { en: Haeundae, ko: 해운대 }
  position: [35.16375, 129.15875]

busan-1-seomyeon:
  name: { en: Seomyeon, ko: 서면 }
  position: [35.15777, 129.05926]

busan-1-beomnaegol:
  name: { en: Beomnaegol, ko: 범내골 }
  position: [35.1474, 129.0592]

busan-1-beomil:
  name: { en: Beomil, ko: 범일 }
  position: [35.14095, 129.05937]

busan-1-jwacheon:
  name: { en: Jwacheon, ko: 좌천 }
  position: [35.13434, 129.05435]

busan-1-busanjin:
  name: { en: Busanjin, ko: 부산진 }
  position: [35.12903, 129.04922]

busan-1-choryang:
  name: { en: Choryang, ko: 초량 }
  position: [35.1212, 129.04297]

busan-1-busan-station:
  name: { en: Busan Station, ko: 부산역 }
  position: [35.11573, 129.0399]

busan-1-jungang:
  name: { en: Jungang, ko: 중앙 }
  position: [35.10384, 129.03633]

busan-1-nampo:
  name: { en: Nampo, ko: 남포 }
  position: [35.09792, 129.03495]
