t1:
  name: { en: Terminal 1, ko: 제1터미널 }
  city: { en: Incheon, ko: 인천 }
  position: [37.44, 126.44]
  accessMinutes: 20
  airport: &airport { code: ICN, name: { en: Incheon Airport, ko: 인천공항 } }

t2:
  name: { en: Terminal 2, ko: 제2터미널 }
  city: { en: Incheon, ko: 인천 }
  position: [37.46, 126.43]
  accessMinutes: 20
  airport: *airport
