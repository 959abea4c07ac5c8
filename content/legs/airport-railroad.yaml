# From Terminal 1 unless `from` is given. Some All-Stop trains take up to 6 min longer.

all-stop-seoul-station:
  line: arex-all-stop
  to: arex-seoul-station
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [59, 65]
  checks:
    ride:
      - &final-train-check
        en: The final train of the night ends early, at Digital Media City
        ko: 마지막 열차는 디지털미디어시티역까지만 가요
  figureSources: [nadri-airport-guide]

all-stop-gongdeok:
  line: arex-all-stop
  to: arex-gongdeok
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [56, 62]
  checks:
    ride:
      - *final-train-check
  figureSources: [seoul-metro-transfer-data]

all-stop-hongik:
  line: arex-all-stop
  to: arex-hongik
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [53, 59]
  checks:
    ride:
      - *final-train-check
  figureSources: [seoul-metro-transfer-data]

all-stop-gimpo:
  line: arex-all-stop
  to: arex-gimpo
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [38, 45]
  figureSources: [seoul-metro-transfer-data]

# For a trip that ends at Gimpo, which the final train of the night also reaches.
all-stop-icn-t1-gimpo-airport:
  line: arex-all-stop
  to: arex-gimpo
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [38, 45]
  hours: ["05:14", "23:56"]
  figureSources: [seoul-metro-transfer-data]

all-stop-icn-t2-gimpo-airport:
  line: arex-all-stop
  to: arex-gimpo
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [38, 45]
  hours: ["05:08", "23:50"]
  figureSources: [seoul-metro-transfer-data]

all-stop-gyeyang:
  line: arex-all-stop
  to: arex-gyeyang
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: [32, 38]
  figureSources: [seoul-metro-transfer-data]

all-stop-gmp-seoul-station:
  line: arex-all-stop
  from: arex-gimpo
  to: arex-seoul-station
  toward: { en: Seoul Station, ko: 서울역 }
  # 59 - 38 min from Terminal 1, plus up to 3.
  minutes: [21, 24]
  checks:
    ride:
      - *final-train-check
  figureSources: [seoul-metro-transfer-data]

all-stop-gmp-gongdeok:
  line: arex-all-stop
  from: arex-gimpo
  to: arex-gongdeok
  toward: { en: Seoul Station, ko: 서울역 }
  # 56 - 38 min from Terminal 1, plus up to 3.
  minutes: [18, 21]
  checks:
    ride:
      - *final-train-check
  figureSources: [seoul-metro-transfer-data]

all-stop-gmp-hongik:
  line: arex-all-stop
  from: arex-gimpo
  to: arex-hongik
  toward: { en: Seoul Station, ko: 서울역 }
  # 53 - 38 min from Terminal 1, plus up to 3.
  minutes: [15, 18]
  checks:
    ride:
      - *final-train-check
  figureSources: [seoul-metro-transfer-data]

arex-express:
  line: arex-express
  to: arex-seoul-station
  toward: { en: Seoul Station, ko: 서울역 }
  minutes: 43
  figureSources: [nadri-airport-guide]
