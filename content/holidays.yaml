# Names for the holidays of the official calendar, which supplies the dates.
seollal: { name: { en: Seollal, ko: 설날 }, isPeakTravel: true }
chuseok: { name: { en: Chuseok, ko: 추석 }, isPeakTravel: true }
new-year: { name: { en: New Year's Day, ko: 1월 1일 } }
independence-movement: { name: { en: Independence Movement Day, ko: 3ㆍ1절 } }
labor: { name: { en: Labor Day, ko: 노동절 } }
children: { name: { en: Children's Day, ko: 어린이날 } }
buddha: { name: { en: Buddha's Birthday, ko: 부처님 오신 날 } }
memorial: { name: { en: Memorial Day, ko: 현충일 } }
constitution: { name: { en: Constitution Day, ko: 제헌절 } }
liberation: { name: { en: Liberation Day, ko: 광복절 } }
foundation: { name: { en: National Foundation Day, ko: 개천절 } }
hangul: { name: { en: Hangul Day, ko: 한글날 } }
christmas: { name: { en: Christmas Day, ko: 기독탄신일 } }
