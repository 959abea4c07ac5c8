# The hours end with the last train that runs every day.

ktx-seoul-busan:
  line: ktx
  from: korail-seoul
  to: korail-busan
  minutes: [138, 207]
  fare: ktx-seoul-busan
  hours: ["05:13", "22:28"]
  figureSources: [korail-timetable]

ktx-gwangmyeong-busan:
  line: ktx
  from: korail-gwangmyeong
  to: korail-busan
  minutes: [124, 186]
  fare: ktx-gwangmyeong-busan
  hours: ["05:32", "22:47"]
  figureSources: [korail-timetable]

ktx-suseo-busan:
  line: ktx-suseo
  from: korail-suseo
  to: korail-busan
  minutes: [131, 189]
  fare: ktx-suseo-busan
  hours: ["05:30", "22:40"]
  figureSources: [korail-timetable]

ktx-seoul-daegu:
  line: ktx
  from: korail-seoul
  to: korail-daegu
  minutes: [98, 161]
  fare: ktx-seoul-daegu
  hours: ["05:03", "22:58"]
  checks:
    ride:
      - &brief-stop
        en: The train may go further, and it stops only briefly
        ko: 종착역이 아닐 수 있고 잠깐만 정차해요
  figureSources: [korail-timetable]

ktx-seoul-daejeon:
  line: ktx
  from: korail-seoul
  to: korail-daejeon
  minutes: [54, 111]
  fare: ktx-seoul-daejeon
  hours: ["05:03", "23:28"]
  checks:
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-gwangmyeong-daejeon:
  line: ktx
  from: korail-gwangmyeong
  to: korail-daejeon
  minutes: [40, 54]
  fare: ktx-gwangmyeong-daejeon
  hours: ["05:22", "23:47"]
  checks:
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-yongsan-gwangju:
  line: ktx
  from: korail-yongsan
  to: korail-gwangju
  minutes: [96, 174]
  fare: ktx-yongsan-gwangju
  hours: ["05:08", "22:23"]
  checks:
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-gwangmyeong-gwangju:
  line: ktx
  from: korail-gwangmyeong
  to: korail-gwangju
  minutes: [89, 156]
  fare: ktx-gwangmyeong-gwangju
  hours: ["05:25", "22:41"]
  checks:
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-gwangmyeong-jeonju:
  line: ktx
  from: korail-gwangmyeong
  to: korail-jeonju
  minutes: [71, 131]
  fare: ktx-gwangmyeong-jeonju
  hours: ["05:25", "22:05"]
  checks:
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-suseo-jeonju:
  line: ktx-suseo
  from: korail-suseo
  to: korail-jeonju
  minutes: [103, 106]
  fare: ktx-suseo-jeonju
  departures: ["06:39", "10:20", "13:09", "19:08"]
  checks:
    reserve:
      - en: Only four trains run a day, so the wait can be hours
        ko: 하루 네 편뿐이라 몇 시간 기다릴 수도 있어요
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-seoul-gyeongju:
  line: ktx
  from: korail-seoul
  to: korail-gyeongju
  minutes: [118, 197]
  fare: ktx-seoul-gyeongju
  hours: ["05:13", "21:33"]
  checks:
    ride:
      - *brief-stop
  figureSources: [korail-timetable]

ktx-seoul-gangneung:
  line: ktx
  from: korail-seoul
  to: korail-gangneung
  minutes: [111, 131]
  fare: ktx-seoul-gangneung
  departures:
    [
      "05:06",
      "05:40",
      "07:59",
      "08:57",
      "09:55",
      "12:11",
      "12:55",
      "13:55",
      "16:11",
      "17:04",
      "18:58",
      "20:01",
      "21:31",
      "22:14",
    ]
  figureSources: [korail-timetable]

ktx-gwangmyeong-yeosu:
  line: ktx
  from: korail-gwangmyeong
  to: korail-yeosu
  minutes: [151, 214]
  fare: ktx-gwangmyeong-yeosu
  hours: ["05:25", "22:05"]
  figureSources: [korail-timetable]

itx-seoul-suwon:
  line: itx
  from: korail-seoul
  to: korail-suwon
  minutes: [30, 38]
  fare: itx-seoul-suwon
  hours: ["05:54", "22:24"]
  checks:
    ride:
      - &stop-not-last { en: Your stop is not the last one, ko: 종착역이 아니니 지나치지 마세요 }
  figureSources: [national-train-data]

itx-seoul-pyeongtaek:
  line: itx
  from: korail-seoul
  to: korail-pyeongtaek
  minutes: [50, 63]
  fare: itx-seoul-pyeongtaek
  hours: ["05:54", "22:24"]
  checks:
    ride:
      - *stop-not-last
  figureSources: [national-train-data]

itx-yongsan-chuncheon:
  line: itx-cheongchun
  from: korail-yongsan
  to: korail-chuncheon
  minutes: [73, 80]
  fare: itx-yongsan-chuncheon
  hours: ["06:15", "22:32"]
  figureSources: [national-train-data]
