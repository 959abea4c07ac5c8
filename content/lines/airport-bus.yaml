bus-6001:
  name: { en: Bus 6001, ko: 6001번 공항버스 }
  badge: { en: "6001", ko: "6001" }
  mode: airport_bus
  color: "#7A5A32"
  contact: airport-limousine
  fare: bus-6001
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "5B", hours: ["05:29", "23:09"] }
    icn-t2: { station: stop-icn-t2, bay: "29", hours: ["05:39", "22:49"], extraMinutes: 20 }
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-hangang-bridge-north-end,
      stop-sinyongsan,
      stop-yongsan-post-office,
      stop-samgakji,
      stop-sookmyung-womens-univ,
      stop-galwol-dong,
      stop-seoul-square,
    ]
  figureSources: [airport-bus-data]

bus-6002:
  name: { en: Bus 6002, ko: 6002번 공항버스 }
  badge: { en: "6002", ko: "6002" }
  mode: airport_bus
  color: "#7A5A32"
  contact: airport-limousine
  fare: bus-6002
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "6A", hours: ["05:44", "23:29"] }
    icn-t2: { station: stop-icn-t2, bay: "30", hours: ["05:24", "23:09"], extraMinutes: 20 }
  stops: [stop-icn-t2, stop-icn-t1, stop-hapjeong, stop-seogyo-dong, stop-hongik]
  figureSources: [airport-bus-data]

bus-6011:
  name: { en: Bus 6011, ko: 6011번 공항버스 }
  badge: { en: "6011", ko: "6011" }
  mode: airport_bus
  color: "#7A5A32"
  contact: airport-limousine
  fare: bus-6011
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "5B", hours: ["05:44", "23:14"] }
    icn-t2: { station: stop-icn-t2, bay: "31", hours: ["05:24", "22:54"], extraMinutes: 20 }
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-mapo-gu-office,
      stop-yeonhui-hill-104,
      stop-yonsei-univ,
      stop-ewha-womans-univ-back-gate,
      stop-gyeongbokgung-stn-exit-7,
      stop-anguk,
    ]
  checks:
    buy:
      - &long-headway-check
        en: Buses can be almost an hour apart. Check the time first
        ko: 배차 간격이 1시간 가까이 되기도 해요. 시각부터 확인하세요
  figureSources: [airport-bus-data]

bus-6015:
  name: { en: Bus 6015, ko: 6015번 공항버스 }
  badge: { en: "6015", ko: "6015" }
  mode: airport_bus
  color: "#7A5A32"
  contact: airport-limousine
  fare: bus-6015
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "5B", hours: ["05:44", "23:19"] }
    icn-t2: { station: stop-icn-t2, bay: "28", hours: ["05:24", "22:59"], extraMinutes: 20 }
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-mapo,
      stop-gongdeok,
      stop-ahyeon-dong-community-center,
      stop-mapo-police,
      stop-ahyeon-elementary-school,
      stop-namdaemun-market,
      stop-ibis-ambassador-hotel,
      stop-euljiro-1-ga,
      stop-euljiro-2-ga,
      stop-euljiro-4-ga,
      stop-jung-gu-office,
      stop-chungmuro,
      stop-chungmuro-02151,
      stop-myeongdong,
    ]
  figureSources: [airport-bus-data]

bus-6020:
  name: { en: Bus 6020, ko: 6020번 공항버스 }
  badge: { en: "6020", ko: "6020" }
  mode: airport_bus
  color: "#7A5A32"
  contact: seoul-airport-limousine
  fare: bus-6020
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "4B", hours: ["06:15", "23:02"] }
    icn-t2: { station: stop-icn-t2, bay: "16", hours: ["05:55", "22:42"], extraMinutes: 20 }
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-gubanpo,
      stop-sinbanpo,
      stop-express-bus-terminal,
      stop-banpo-xi-apts,
      stop-banpo-mido-apts,
      stop-sampung-apts,
      stop-seoul-natl-univ-of-education-stn-exit-5,
      stop-provista-hotel,
      stop-gangnam,
    ]
  checks:
    buy:
      - *long-headway-check
  figureSources: [airport-bus-data]

bus-6103:
  name: { en: Bus 6103, ko: 6103번 공항버스 }
  badge: { en: "6103", ko: "6103" }
  mode: airport_bus
  color: "#7A5A32"
  contact: calt
  fare: bus-6103
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "7A", hours: ["06:00", "23:30"] }
    icn-t2: { station: stop-icn-t2, bay: "21", hours: ["05:40", "23:10"], extraMinutes: 20 }
  stops: [stop-icn-t2, stop-icn-t1, stop-samseong, stop-coex-city-airport]
  checks:
    buy:
      - *long-headway-check
  figureSources: [airport-bus-data]

bus-6702:
  name: { en: Bus 6702, ko: 6702번 공항버스 }
  badge: { en: "6702", ko: "6702" }
  mode: airport_bus
  color: "#7A5A32"
  contact: k-airport-limousine
  fare: bus-6702
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "3B", hours: ["06:05", "23:05"] }
    icn-t2: { station: stop-icn-t2, bay: "18", hours: ["05:45", "22:45"], extraMinutes: 20 }
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-mapo,
      stop-gongdeok,
      stop-sungnyemun,
      stop-seoul,
      stop-namsan-millennium-hilton,
      stop-yongsan-2-ga-community-center,
      stop-yongam-elementary,
      stop-grand-hyatt,
      stop-beotigogae,
      stop-yaksu-stn-exit-7,
      stop-jangchung-arena,
      stop-jangchung-dong,
      stop-gwanghui-dong,
      stop-ddp,
    ]
  checks:
    buy:
      - *long-headway-check
  figureSources: [airport-bus-data]

bus-6705a:
  name: { en: Bus 6705A, ko: 6705A번 공항버스 }
  badge: { en: 6705A, ko: 6705A }
  mode: airport_bus
  color: "#7A5A32"
  contact: k-airport-limousine
  fare: bus-6705a
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "4A", hours: ["05:20", "23:15"] }
    icn-t2: { station: stop-icn-t2, bay: "19", hours: ["05:00", "22:55"], extraMinutes: 20 }
  stops: [stop-icn-t2, stop-icn-t1, stop-jamsil-lotte-world]
  checks:
    buy:
      - *long-headway-check
  figureSources: [airport-bus-data]

bus-6777:
  name: { en: Bus 6777, ko: 6777번 공항버스 }
  badge: { en: "6777", ko: "6777" }
  mode: airport_bus
  color: "#7A5A32"
  contact: sinheung
  fare: bus-6777
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "2B"
      departures:
        [
          "07:30",
          "08:30",
          "09:30",
          "11:05",
          "12:55",
          "14:35",
          "15:45",
          "17:25",
          "19:05",
          "19:30",
          "21:00",
          "22:00",
        ]
    icn-t2:
      station: stop-icn-t2
      bay: "17"
      departures:
        [
          "07:10",
          "08:10",
          "09:10",
          "10:45",
          "12:35",
          "14:15",
          "15:25",
          "17:05",
          "18:45",
          "19:10",
          "20:40",
          "21:40",
        ]
      extraMinutes: 20
  stops: [stop-icn-t2, stop-icn-t1, stop-songdo-hillstate-5, stop-songdo-central-park]
  figureSources: [airport-bus-data]

bus-6770:
  name: { en: Bus 6770, ko: 6770번 공항버스 }
  badge: { en: "6770", ko: "6770" }
  mode: airport_bus
  color: "#7A5A32"
  contact: korail
  fare: bus-6770
  headwayMinutes: 30
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "8B", hours: ["06:25", "22:25"] }
    icn-t2: { station: stop-icn-t2, bay: "45", hours: ["06:00", "22:00"], extraMinutes: 25 }
  stops: [stop-icn-t2, stop-icn-t1, stop-songdo-bridge, korail-gwangmyeong]
  figureSources: [airport-bus-data]

bus-4100:
  name: { en: Bus 4100, ko: 4100번 공항버스 }
  badge: { en: "4100", ko: "4100" }
  mode: airport_bus
  color: "#7A5A32"
  contact: gyeonggi-airport-limousine
  fare: bus-4100
  boarding:
    icn-t1: { station: stop-icn-t1, bay: "8A", hours: ["06:35", "23:10"] }
    icn-t2: { station: stop-icn-t2, bay: "36", hours: ["06:15", "22:50"], extraMinutes: 20 }
  stops: [stop-icn-t2, stop-icn-t1, stop-west-suwon, stop-suwon-station]
  figureSources: [airport-bus-data]

bus-8864:
  name: { en: Bus 8864, ko: 8864번 공항버스 }
  badge: { en: "8864", ko: "8864" }
  mode: airport_bus
  color: "#7A5A32"
  contact: gyeonggi-express
  fare: bus-8864
  boarding:
    icn-t1:
      station: stop-icn-t1
      bay: "9A"
      departures:
        [
          "08:10",
          "09:00",
          "09:50",
          "11:00",
          "11:50",
          "13:00",
          "14:00",
          "15:20",
          "16:00",
          "16:50",
          "17:50",
          "19:00",
          "20:00",
          "21:00",
          "22:10",
          "22:50",
          "23:30",
        ]
    icn-t2:
      station: stop-icn-t2
      bay: "41"
      departures:
        [
          "07:50",
          "08:40",
          "09:30",
          "10:40",
          "11:30",
          "12:40",
          "13:40",
          "15:00",
          "15:40",
          "16:30",
          "17:30",
          "18:40",
          "19:40",
          "20:40",
          "21:50",
          "22:30",
          "23:10",
        ]
      extraMinutes: 20
  stops:
    [
      stop-icn-t2,
      stop-icn-t1,
      stop-songtan,
      stop-jangdang-dong,
      stop-pyeongtaek-jije-station,
      terminal-pyeongtaek,
    ]
  figureSources: [airport-bus-data]

gimhae-limousine-1:
  name: { en: Airport Limousine 1, ko: 1번 공항리무진 }
  badge: { en: Limousine 1, ko: 리무진 1 }
  mode: airport_bus
  color: "#7A5A32"
  contact: gimhae-limousine
  fare: gimhae-limousine-1
  boarding:
    pus: { station: stop-gimhae, bay: "3", hours: ["07:10", "21:40"] }
  checks:
    buy:
      - en: After 16:50 only the sparser Gijang buses run. Ask whether yours stops at Haeundae
        ko: 16:50 이후에는 기장행만 드물게 다녀요. 해운대에 서는지 물어보세요
  figureSources: [go2busan-late-arrival]
  sources: [go2busan-haeundae]

gimhae-limousine-2:
  name: { en: Airport Limousine 2, ko: 2번 공항리무진 }
  badge: { en: Limousine 2, ko: 리무진 2 }
  mode: airport_bus
  color: "#7A5A32"
  contact: gimhae-limousine
  fare: gimhae-limousine-2
  boarding:
    pus: { station: stop-gimhae, bay: "3", hours: ["07:20", "21:30"] }
  stops: [stop-gimhae, stop-jurye-station, stop-dong-eui-univ-station, stop-seomyeon]
  checks:
    buy:
      - en: Buses are 60 to 80 minutes apart. Check the next one before you pay
        ko: 배차 간격이 60~80분이에요. 사기 전에 다음 차 시각을 확인하세요
  figureSources: [go2busan-late-arrival]
  sources: [go2busan-seomyeon]
