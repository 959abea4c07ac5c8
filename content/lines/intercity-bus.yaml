bus-busan:
  name: { en: Direct bus to Busan, ko: 부산행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  fare: bus-busan
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "10B"
      departures:
        [
          "06:30",
          "07:50",
          "09:00",
          "09:50",
          "10:30",
          "11:10",
          "12:10",
          "13:10",
          "14:00",
          "15:00",
          "16:00",
          "17:00",
          "19:40",
          "21:00",
          "22:20",
          "23:50",
        ]
    icn-t2:
      station: stop-icn-t2
      bay: "4"
      departures:
        [
          "06:10",
          "07:30",
          "08:40",
          "09:30",
          "10:10",
          "10:50",
          "11:50",
          "12:50",
          "13:40",
          "14:40",
          "15:40",
          "16:40",
          "19:20",
          "20:40",
          "22:00",
          "23:30",
        ]
      extraMinutes: 20
  stops: [stop-icn-t2, stop-icn-t1, terminal-busan, terminal-haeundae]
  checks:
    buy:
      - en: For the Central Terminal at Nopo, ask for 부산동부 instead
        ko: 노포동 종합터미널에 가려면 ‘부산동부’ 표를 사세요
    ride:
      - en: For the Central Terminal at Nopo, get off one stop early
        ko: 노포동 종합터미널에 가려면 한 정류장 먼저 내리세요
  figureSources: [airport-bus-data]

bus-daegu:
  name: { en: Direct bus to Daegu, ko: 대구행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  fare: bus-daegu
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "10B", hours: ["05:40", "24:00"] }
    icn-t2: { station: stop-icn-t2, bay: "3", hours: ["05:20", "23:40"], extraMinutes: 20 }
  stops: [stop-icn-t2, stop-icn-t1, terminal-dongdaegu]
  checks:
    ride:
      - &rest-stop-check {
          en: "At a rest stop, ask when the bus leaves",
          ko: 휴게소에 서면 출발 시각을 확인하세요,
        }
    buy:
      - en: Ask for the non-stop bus. Your ticket may say 대구동부
        ko: 직통 버스 표를 사세요. 표에는 ‘대구동부’로 적힐 수 있어요
  figureSources: [airport-bus-data]

bus-daejeon:
  name: { en: Direct bus to Daejeon, ko: 대전행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  fare: bus-daejeon
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "11A", hours: ["05:20", "24:30"] }
    icn-t2: { station: stop-icn-t2, bay: "5", hours: ["04:55", "24:05"], extraMinutes: 25 }
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-north-daejeon-ic,
      stop-doryong,
      stop-daejeon-government-complex,
      terminal-daejeon,
    ]
  checks:
    ride:
      - en: It makes four stops in Daejeon. The terminal is the last
        ko: 대전에서 네 번 서고, 터미널이 종점이에요
  figureSources: [airport-bus-data]

bus-gwangju:
  name: { en: Direct bus to Gwangju, ko: 광주행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  fare: bus-gwangju
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "12B", hours: ["06:00", "23:30"] }
    icn-t2: { station: stop-icn-t2, bay: "11", hours: ["05:35", "23:05"], extraMinutes: 25 }
  stops: [stop-icn-t2, stop-icn-t1, terminal-gwangju]
  checks:
    ride:
      - *rest-stop-check
    buy:
      - en: Korea has two Gwangjus. The ticket must say 유·스퀘어, not 경기
        ko: 광주는 두 곳이에요. 표가 ‘경기’가 아닌 ‘유·스퀘어’인지 확인하세요
  figureSources: [airport-bus-data]

bus-jeonju:
  name: { en: Direct bus to Jeonju, ko: 전주행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  contact: daehan-limousine
  fare: bus-jeonju
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "12B"
      departures:
        [
          "06:10",
          "06:55",
          "07:55",
          "08:50",
          "09:35",
          "11:10",
          "12:25",
          "13:20",
          "14:25",
          "15:25",
          "16:55",
          "17:25",
          "18:20",
          "18:55",
          "19:35",
          "20:15",
          "21:10",
          "22:10",
          "23:10",
        ]
    icn-t2:
      station: stop-icn-t2
      bay: "9"
      departures:
        [
          "05:45",
          "06:30",
          "07:30",
          "08:25",
          "09:10",
          "10:45",
          "12:00",
          "12:55",
          "14:00",
          "15:00",
          "16:30",
          "17:00",
          "17:55",
          "18:30",
          "19:10",
          "19:50",
          "20:45",
          "21:45",
          "22:45",
        ]
      extraMinutes: 25
  checks:
    ride:
      - en: Stay on at Gimpo Airport and Iksan. Jeonju is the last stop
        ko: 김포공항과 익산에서 내리지 마세요. 전주가 종점이에요
  figureSources: [airport-bus-data]

bus-gyeongju:
  name: { en: Direct bus to Gyeongju, ko: 경주행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  fare: bus-gyeongju
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "10B"
      departures:
        ["07:20", "09:20", "11:20", "12:20", "13:20", "15:30", "17:20", "19:20", "21:20", "24:00"]
    icn-t2:
      station: stop-icn-t2
      bay: "2"
      departures:
        ["07:00", "09:00", "11:00", "12:00", "13:00", "15:10", "17:00", "19:00", "21:00", "23:40"]
      extraMinutes: 20
  checks:
    ride:
      - en: Gyeongju is not the last stop. The bus goes on to Pohang
        ko: 경주는 종점이 아니에요. 버스는 포항까지 가요
    board:
      - { en: The bus is signed for Pohang (포항), ko: 버스에는 ‘포항’이라고 적혀 있어요 }
  figureSources: [airport-bus-data]

bus-gangneung:
  name: { en: Direct bus to Gangneung, ko: 강릉행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  contact: gyeonggi-express
  fare: bus-gangneung
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "13A"
      departures: ["07:40", "09:40", "12:00", "13:00", "15:00", "16:30", "18:00", "19:10", "21:40"]
    icn-t2:
      station: stop-icn-t2
      bay: "10"
      departures: ["07:20", "09:10", "11:40", "12:30", "14:40", "16:00", "17:40", "18:50", "21:10"]
      extraMinutes: 30
  stops: [stop-icn-t2, stop-icn-t1, stop-gimpo, stop-jangpyeong, terminal-gangneung]
  checks:
    ride:
      - &calls-gimpo-airport
        en: It calls at Gimpo Airport first. Stay on board
        ko: 김포공항을 거쳐 가요. 내리지 마세요
  figureSources: [airport-bus-data]

bus-sokcho:
  name: { en: Direct bus to Sokcho, ko: 속초행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  contact: kumgang-express
  fare: bus-sokcho
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "13A", departures: ["07:30", "10:40", "13:40", "15:40"] }
    icn-t2:
      station: stop-icn-t2
      bay: "10"
      departures: ["07:00", "10:10", "13:10", "15:10"]
      extraMinutes: 30
  stops: [stop-icn-t2, stop-icn-t1, stop-gimpo, stop-yangyang, terminal-sokcho]
  checks:
    ride:
      - *calls-gimpo-airport
  figureSources: [airport-bus-data]

bus-chuncheon:
  name: { en: Direct bus to Chuncheon, ko: 춘천행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  contact: gangwon-express
  fare: bus-chuncheon
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "13A"
      departures:
        [
          "07:00",
          "08:00",
          "09:00",
          "10:00",
          "11:00",
          "11:50",
          "12:50",
          "13:50",
          "14:30",
          "15:20",
          "16:10",
          "17:00",
          "17:50",
          "18:40",
          "19:30",
          "20:20",
          "21:30",
          "22:30",
        ]
    icn-t2:
      station: stop-icn-t2
      bay: "10"
      departures:
        [
          "06:30",
          "07:30",
          "08:30",
          "09:30",
          "10:30",
          "11:20",
          "12:20",
          "13:20",
          "14:00",
          "14:50",
          "15:40",
          "16:35",
          "17:20",
          "18:10",
          "19:00",
          "19:50",
          "21:00",
          "22:00",
        ]
      extraMinutes: 30
  checks:
    ride:
      - en: Stay on at Gimpo Airport and Gapyeong. Chuncheon is the last stop
        ko: 김포공항과 가평에서 내리지 마세요. 춘천이 종점이에요
  figureSources: [airport-bus-data]

bus-yeosu:
  name: { en: Direct bus to Yeosu, ko: 여수행 공항버스 }
  badge: { en: Bus, ko: 버스 }
  mode: intercity_bus
  color: "#7A5A32"
  contact: kumho-express
  fare: bus-yeosu
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "12B", departures: ["08:05", "09:25", "14:35", "17:35"] }
    icn-t2:
      station: stop-icn-t2
      bay: "8"
      departures: ["07:40", "09:00", "14:10", "17:10"]
      extraMinutes: 25
  stops: [stop-icn-t2, stop-icn-t1, stop-suncheon, terminal-yeosu]
  checks:
    ride:
      - en: Stay on at Suncheon. Yeosu is the last stop
        ko: 순천에서 내리지 마세요. 여수가 종점이에요
  figureSources: [airport-bus-data]

express-bus:
  name: { en: express bus, ko: 고속버스 }
  badge: { en: Express bus, ko: 고속버스 }
  mode: intercity_bus
  color: "#7A5A32"
  checks:
    ride:
      - *rest-stop-check

dong-seoul-bus:
  name: { en: express bus from Dong Seoul, ko: 동서울발 고속버스 }
  badge: { en: Express bus, ko: 고속버스 }
  mode: intercity_bus
  color: "#7A5A32"
  checks:
    ride:
      - *rest-stop-check
