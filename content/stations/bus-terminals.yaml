# Positions: national-bus-stop-positions and osm-express-bus-terminal.

terminal-gyeongbu:
  name: { en: Seoul Express Bus Terminal, ko: 고속터미널(경부선) }
  kind: bus_terminal
  position: [37.50542, 127.0062]
  hub: express-bus-terminal

terminal-central-city:
  name: { en: Central City Terminal, ko: 센트럴시티터미널 }
  kind: bus_terminal
  position: [37.50395, 127.00387]
  hub: express-bus-terminal

terminal-dong-seoul:
  name: { en: Dong Seoul Bus Terminal, ko: 동서울터미널 }
  kind: bus_terminal
  position: [37.53448, 127.0935]

terminal-busan:
  name: { en: Busan Central Terminal (Nopo), ko: 부산종합버스터미널(노포) }
  kind: bus_terminal
  position: [35.28525, 129.09612]

terminal-haeundae:
  name: { en: Busan Haeundae, ko: 부산 해운대 }
  kind: bus_terminal
  position: [35.1609, 129.15335]

terminal-dongdaegu:
  name: { en: Dongdaegu Terminal, ko: 동대구터미널 }
  kind: bus_terminal
  position: [35.87833, 128.63075]

terminal-daejeon:
  name: { en: Daejeon Bus Terminal, ko: 대전복합터미널 }
  kind: bus_terminal
  position: [36.35103, 127.43677]

terminal-gwangju:
  name: { en: Gwangju U-Square, ko: 광주 유스퀘어 }
  kind: bus_terminal
  position: [35.16052, 126.88122]

terminal-jeonju-limousine:
  name: { en: Jeonju Limousine Terminal, ko: 전주 대한리무진터미널 }
  kind: bus_terminal

terminal-gyeongju:
  name: { en: Gyeongju Intercity Terminal, ko: 경주시외버스터미널 }
  kind: bus_terminal
  position: [35.83993, 129.2028]

terminal-gangneung:
  name: { en: Gangneung Intercity Terminal, ko: 강릉시외버스터미널 }
  kind: bus_terminal
  position: [37.7546, 128.87795]

terminal-gangneung-express:
  name: { en: Gangneung Express Terminal, ko: 강릉고속버스터미널 }
  kind: bus_terminal

terminal-sokcho:
  name: { en: Sokcho Intercity Terminal, ko: 속초시외버스터미널 }
  kind: bus_terminal
  position: [38.211, 128.59083]

terminal-chuncheon:
  name: { en: Chuncheon Intercity Terminal, ko: 춘천시외버스터미널 }
  kind: bus_terminal
  position: [37.86348, 127.7177]

terminal-chuncheon-express:
  name: { en: Chuncheon Express Terminal, ko: 춘천고속버스터미널 }
  kind: bus_terminal

terminal-yeosu:
  name: { en: Yeosu Bus Terminal, ko: 여수종합버스터미널 }
  kind: bus_terminal
  position: [34.75837, 127.7171]

terminal-pyeongtaek:
  name: { en: Pyeongtaek Bus Terminal, ko: 평택터미널 }
  kind: bus_terminal

terminal-pyeongtaek-express:
  name: { en: Pyeongtaek Express Terminal, ko: 평택고속버스터미널 }
  kind: bus_terminal

terminal-jeonju-express:
  name: { en: Jeonju Express Terminal, ko: 전주고속버스터미널 }
  kind: bus_terminal
  position: [35.83418, 127.13032]
  isApproximate: true

terminal-gyeongju-express:
  name: { en: Gyeongju Express Terminal, ko: 경주고속버스터미널 }
  kind: bus_terminal
  position: [35.83868, 129.20431]
  isApproximate: true

terminal-sokcho-express:
  name: { en: Sokcho Express Terminal, ko: 속초고속버스터미널 }
  kind: bus_terminal
  position: [38.18992, 128.59757]
  isApproximate: true
