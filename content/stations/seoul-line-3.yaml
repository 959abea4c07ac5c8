# Positions: national-station-positions, osm-station-exits and seoul-elevator-positions.

seoul-3-hongje:
  name: { en: Hongje, ko: 홍제 }
  position: [37.58885, 126.94409]

seoul-3-muakjae:
  name: { en: Muakjae, ko: 무악재 }
  position: [37.58266, 126.95013]

seoul-3-dongnimmun:
  name: { en: Dongnimmun, ko: 독립문 }
  position: [37.57453, 126.9579]

seoul-3-gyeongbokgung:
  name: { en: Gyeongbokgung, ko: 경복궁 }
  position: [37.57584, 126.97358]

seoul-3-anguk:
  name: { en: Anguk, ko: 안국 }
  position: [37.57656, 126.98547]
  entrances:
    - { exit: "1", position: [37.57613, 126.98437], isApproximate: true }
    - { exit: "2", position: [37.57711, 126.98613] }
    - { exit: "3", position: [37.57701, 126.98639] }
    - { exit: "4", position: [37.57661, 126.98639] }
    - { exit: "5", position: [37.5765, 126.98605] }
    - { exit: "6", position: [37.57586, 126.9842] }
    - { position: [37.57623, 126.98516] }

seoul-3-jongno-3-ga:
  name: { en: Jongno 3-ga, ko: 종로3가 }
  position: [37.57154, 126.99184]

seoul-3-euljiro-3-ga:
  name: { en: Euljiro 3-ga, ko: 을지로3가 }
  position: [37.5663, 126.99262]

seoul-3-chungmuro:
  name: { en: Chungmuro, ko: 충무로 }
  position: [37.56138, 126.99417]

seoul-3-dongguk-univ:
  name: { en: Dongguk Univ., ko: 동대입구 }
  position: [37.55906, 127.00527]

seoul-3-yaksu:
  name: { en: Yaksu, ko: 약수 }
  position: [37.55455, 127.01086]

seoul-3-geumho:
  name: { en: Geumho, ko: 금호 }
  position: [37.54827, 127.01578]

seoul-3-oksu:
  name: { en: Oksu, ko: 옥수 }
  position: [37.54165, 127.0173]

seoul-3-apgujeong:
  name: { en: Apgujeong, ko: 압구정 }
  position: [37.52617, 127.0285]

seoul-3-sinsa:
  name: { en: Sinsa, ko: 신사 }
  position: [37.51644, 127.02025]

seoul-3-jamwon:
  name: { en: Jamwon, ko: 잠원 }
  position: [37.51299, 127.01161]

seoul-3-bus-terminal:
  name: { en: Express Bus Terminal, ko: 고속터미널 }
  position: [37.50495, 127.00492]
  hub: express-bus-terminal
  entrances:
    - { exit: "1", position: [37.50599, 127.0055], isApproximate: true }
    - { exit: "2", position: [37.50391, 127.00555], isApproximate: true }
    - { exit: "3", position: [37.50342, 127.00551], isApproximate: true }
    - { exit: "4", position: [37.50277, 127.00344], isApproximate: true }
    - { exit: "5", position: [37.50253, 127.00282], isApproximate: true }
    - { exit: "6", position: [37.50267, 127.00271], isApproximate: true }
    - { exit: "7", position: [37.50385, 127.00535], isApproximate: true }
    - { exit: "8", position: [37.50581, 127.00432], isApproximate: true }
    - { exit: "8-1", position: [37.50601, 127.00382], isApproximate: true }
    - { exit: "8-2", position: [37.50623, 127.00455], isApproximate: true }
    - { position: [37.50593, 127.00488] }
    - { position: [37.50248, 127.00275] }
    - { position: [37.50611, 127.00397] }

seoul-3-gyodae:
  name: { en: Seoul Nat'l Univ. of Education, ko: 교대 }
  position: [37.49306, 127.0138]

seoul-3-nambu-bus-terminal:
  name: { en: Nambu Bus Terminal, ko: 남부터미널 }
  position: [37.48494, 127.01629]

seoul-3-yangjae:
  name: { en: Yangjae, ko: 양재 }
  position: [37.48458, 127.03423]

seoul-3-maebong:
  name: { en: Maebong, ko: 매봉 }
  position: [37.48711, 127.04691]

seoul-3-dogok:
  name: { en: Dogok, ko: 도곡 }
  position: [37.49113, 127.05569]

seoul-3-daechi:
  name: { en: Daechi, ko: 대치 }
  position: [37.4946, 127.06345]

seoul-3-hangnyeoul:
  name: { en: Hangnyeoul, ko: 학여울 }
  position: [37.49679, 127.07086]

seoul-3-daecheong:
  name: { en: Daecheong, ko: 대청 }
  position: [37.49361, 127.07953]

seoul-3-irwon:
  name: { en: Irwon, ko: 일원 }
  position: [37.48389, 127.08416]

seoul-3-suseo:
  name: { en: Suseo, ko: 수서 }
  position: [37.4875, 127.10192]
  hub: suseo
