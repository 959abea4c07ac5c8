# The hours end with the last train that reaches `to`. Later trains stop short.

line-4-seoul-myeongdong:
  line: seoul-4
  from: seoul-4-seoul-station
  to: seoul-4-myeongdong
  minutes: 4
  hours: &line-4-weekday ["05:30", "24:47"]
  weekendHours: &line-4-weekend ["05:30", "23:44"]
  checks:
    ride:
      - &trains-buramsan-jinjeop
        en: Every train in this direction goes there. Most are for Buramsan (불암산) or Jinjeop (진접)
        ko: 이 방면 열차는 모두 가요. 대부분 불암산행이나 진접행이에요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-4-seoul-chungmuro:
  line: seoul-4
  from: seoul-4-seoul-station
  to: seoul-4-chungmuro
  minutes: [5, 6]
  hours: *line-4-weekday
  weekendHours: *line-4-weekend
  checks:
    ride:
      - *trains-buramsan-jinjeop
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-4-seoul-ddp:
  line: seoul-4
  from: seoul-4-seoul-station
  to: seoul-4-ddp
  minutes: 8
  hours: *line-4-weekday
  weekendHours: *line-4-weekend
  checks:
    ride:
      - *trains-buramsan-jinjeop
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-1-seoul-yongsan:
  line: seoul-1
  from: seoul-1-seoul-station
  to: seoul-1-yongsan
  minutes: [5, 6]
  hours: ["05:19", "24:12"]
  weekendHours: ["05:20", "24:07"]
  checks:
    ride:
      - &any-line-1-train
        en: Trains show many destinations, but all in this direction go there
        ko: 행선지는 여러 곳이지만 이 방면 열차는 모두 가요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-1-yongsan-noryangjin:
  line: seoul-1
  from: seoul-1-yongsan
  to: seoul-1-noryangjin
  minutes: [3, 4]
  hours: ["05:24", "24:18"]
  weekendHours: ["05:25", "24:13"]
  checks:
    ride:
      - *any-line-1-train
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-2-sports-complex-jamsil:
  line: seoul-2
  from: seoul-2-sports-complex
  via: seoul-2-jamsilsaenae
  to: seoul-2-jamsil
  minutes: 4
  hours: ["05:32", "24:46"]
  weekendHours: ["05:32", "23:46"]
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-2-gyodae-gangbyeon:
  line: seoul-2
  from: seoul-2-gyodae
  via: seoul-2-gangnam
  to: seoul-2-gangbyeon
  # Estimate: 9 stops at the 1.9 to 2.2 min of other rides on Line 2.
  minutes: [17, 20]
  hours: ["05:42", "24:36"]
  weekendHours: ["05:42", "23:36"]
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-3-chungmuro-bus-terminal:
  line: seoul-3
  from: seoul-3-chungmuro
  to: seoul-3-bus-terminal
  minutes: [15, 16]
  hours: ["05:39", "24:34"]
  weekendHours: ["05:39", "23:38"]
  checks:
    ride:
      - &trains-ogeum-suseo
        en: Trains for Ogeum (오금) or Suseo (수서) go there. For any other, ask first
        ko: 오금행과 수서행은 모두 가요. 다른 열차는 타기 전에 물어보세요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-3-chungmuro-suseo:
  line: seoul-3
  from: seoul-3-chungmuro
  to: seoul-3-suseo
  minutes: [36, 37]
  hours: ["05:39", "24:24"]
  weekendHours: ["05:39", "23:28"]
  checks:
    ride:
      - *trains-ogeum-suseo
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-3-bus-terminal-suseo:
  line: seoul-3
  from: seoul-3-bus-terminal
  to: seoul-3-suseo
  minutes: 21
  hours: ["05:36", "24:40"]
  weekendHours: ["05:36", "23:43"]
  checks:
    ride:
      - *trains-ogeum-suseo
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-3-bus-terminal-gyodae:
  line: seoul-3
  from: seoul-3-bus-terminal
  to: seoul-3-gyodae
  minutes: [2, 3]
  hours: ["05:36", "24:49"]
  weekendHours: ["05:36", "23:53"]
  checks:
    ride:
      - en: It is the very next station, announced in Korean as Gyodae
        ko: 교대역은 바로 다음 역이에요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-3-suseo-bus-terminal:
  line: seoul-3
  from: seoul-3-suseo
  to: seoul-3-bus-terminal
  minutes: 21
  hours: ["05:22", "24:32"]
  weekendHours: ["05:25", "23:33"]
  checks:
    ride:
      - en: Trains for Ogeum (오금) go the wrong way
        ko: 오금행은 반대 방향이에요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-5-gongdeok-jongno-3-ga:
  line: seoul-5
  from: seoul-5-gongdeok
  to: seoul-5-jongno-3-ga
  minutes: 9
  hours: ["05:52", "24:31"]
  weekendHours: ["05:52", "23:45"]
  checks:
    ride:
      - &trains-hanam-geomdansan
        en: Trains for Hanam Geomdansan or Macheon both go there. Late ones for Aeogae or Hwagok do not
        ko: 하남검단산행과 마천행 모두 가요. 늦은 밤의 애오개행과 화곡행은 안 가요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-5-gimpo-jongno-3-ga:
  line: seoul-5
  from: seoul-5-gimpo
  to: seoul-5-jongno-3-ga
  minutes: [42, 43]
  hours: ["05:34", "23:59"]
  weekendHours: ["05:34", "23:12"]
  checks:
    ride:
      - *trains-hanam-geomdansan
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-6-gongdeok-itaewon:
  line: seoul-6
  from: seoul-6-gongdeok
  to: seoul-6-itaewon
  minutes: [7, 8]
  hours: ["05:34", "24:40"]
  weekendHours: ["05:34", "23:51"]
  checks:
    ride:
      - en: Every train in this direction goes there. Most are for Bonghwasan (봉화산) or Sinnae (신내)
        ko: 이 방면 열차는 모두 가요. 대부분 봉화산행이나 신내행이에요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

line-9-gimpo-bus-terminal:
  line: seoul-9-express
  from: seoul-9-gimpo
  to: seoul-9-bus-terminal
  toward: { en: VHS Medical Center, ko: 중앙보훈병원 }
  # Express (estimate: 35 min x 8 / 9 stops) to local.
  minutes: [31, 46]
  hours: ["05:30", "24:09"]
  weekendHours: ["05:30", "23:05"]
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data, rail-map-line-data]

line-9-gimpo-sinnonhyeon:
  line: seoul-9-express
  from: seoul-9-gimpo
  to: seoul-9-sinnonhyeon
  toward: { en: VHS Medical Center, ko: 중앙보훈병원 }
  # Express to local.
  minutes: [35, 52]
  hours: ["05:30", "24:09"]
  weekendHours: ["05:30", "23:05"]
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data, rail-map-line-data]

line-9-gimpo-bongeunsa:
  line: seoul-9-express
  from: seoul-9-gimpo
  to: seoul-9-bongeunsa
  toward: { en: VHS Medical Center, ko: 중앙보훈병원 }
  # Express to local.
  minutes: [41, 58]
  hours: ["05:30", "23:56"]
  weekendHours: ["05:30", "22:51"]
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data, rail-map-line-data]

line-9-gimpo-sports-complex:
  line: seoul-9-express
  from: seoul-9-gimpo
  to: seoul-9-sports-complex
  toward: { en: VHS Medical Center, ko: 중앙보훈병원 }
  # Express to local.
  minutes: [44, 61]
  hours: ["05:30", "23:56"]
  weekendHours: ["05:30", "22:51"]
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data, rail-map-line-data]

line-9-noryangjin-bus-terminal:
  line: seoul-9
  from: seoul-9-noryangjin
  to: seoul-9-bus-terminal
  toward: { en: VHS Medical Center, ko: 중앙보훈병원 }
  minutes: [12, 13]
  hours: ["05:34", "24:42"]
  weekendHours: ["05:34", "23:38"]
  checks:
    ride:
      - { en: Express and local trains both stop there, ko: 급행과 일반열차 모두 서요 }
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

incheon-1-central-park:
  line: incheon-1
  from: incheon-1-gyeyang
  to: incheon-1-central-park
  toward: { en: Songdo Moonlight Festival Park, ko: 송도달빛축제공원 }
  minutes: 53
  hours: ["05:39", "24:07"]
  checks:
    ride:
      - en: Trains leave both ways. The next stop must be Gyulhyeon (귤현)
        ko: 양방향 열차가 있어요. 다음 역이 귤현인지 확인하세요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]

light-rail-sasang:
  line: gimhae-light-rail
  from: light-rail-gimhae-airport
  to: light-rail-sasang
  toward: { en: Sasang, ko: 사상 }
  minutes: [7, 8]
  hours: ["05:33", "24:09"]
  checks:
    ride:
      - en: Trains for Kaya Univ. (가야대) go the wrong way
        ko: 가야대행은 반대 방향이에요
  figureSources: [busan-rail-timetable]

busan-2-seomyeon:
  line: busan-2
  from: busan-2-sasang
  to: busan-2-seomyeon
  toward: { en: Jangsan, ko: 장산 }
  minutes: [14, 16]
  hours: ["05:22", "24:02"]
  fare: busan-one-zone
  checks:
    ride:
      - &jangsan-not-yangsan
        en: You want Jangsan (장산). Yangsan (양산) looks alike and is the other way
        ko: 장산 방면이에요. 이름이 비슷한 양산은 반대 방향이에요
  figureSources: [busan-rail-timetable]

busan-2-haeundae:
  line: busan-2
  from: busan-2-sasang
  to: busan-2-haeundae
  toward: { en: Jangsan, ko: 장산 }
  minutes: [45, 48]
  hours: ["05:22", "23:45"]
  fare: busan-two-zones
  checks:
    ride:
      - *jangsan-not-yangsan
  figureSources: [busan-rail-timetable]

busan-1-busan-station:
  line: busan-1
  from: busan-1-seomyeon
  to: busan-1-busan-station
  toward: { en: Dadaepo Beach, ko: 다대포해수욕장 }
  minutes: [11, 12]
  hours: ["05:37", "24:00"]
  checks:
    ride:
      - &not-nopo
        en: Trains for Nopo (노포) go the wrong way
        ko: 노포행은 반대 방향이에요
  figureSources: [busan-rail-timetable]

busan-1-nampo:
  line: busan-1
  from: busan-1-seomyeon
  to: busan-1-nampo
  toward: { en: Dadaepo Beach, ko: 다대포해수욕장 }
  minutes: [15, 16]
  hours: ["05:37", "24:00"]
  checks:
    ride:
      - *not-nopo
  figureSources: [busan-rail-timetable]

line-1-seoul-suwon:
  line: seoul-1
  from: seoul-1-seoul-station
  to: seoul-1-suwon
  minutes: 62
  hours: ["05:19", "23:17"]
  weekendHours: ["05:20", "23:19"]
  checks:
    ride:
      - en: The line splits. Take a train for Byeongjeom, Seodongtan, Cheonan or Sinchang, not Incheon
        ko: 인천행이 아니라 병점·서동탄·천안·신창행을 타세요
  figureSources: [capital-rail-timetable, seoul-metro-transfer-data]
