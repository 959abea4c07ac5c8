downtown:
  name: { en: Downtown, ko: 도심 }
  city: { en: Seoul, ko: 서울 }
