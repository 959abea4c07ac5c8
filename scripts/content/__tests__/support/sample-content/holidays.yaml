seollal: { name: { en: Seollal, ko: 설날 }, isPeakTravel: true }
