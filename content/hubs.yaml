# The first hub is the app's default origin.
icn-t1:
  name: { en: Incheon Airport Terminal 1, ko: 인천공항 제1여객터미널 }
  shortName: { en: Terminal 1, ko: 제1터미널 }
  city: { en: Incheon, ko: 인천 }
  position: [37.44836, 126.44944]
  accessMinutes: 20
  airport: &incheon-airport { code: ICN, name: { en: Incheon Airport, ko: 인천공항 } }
  airlines:
    - { en: Jeju Air, ko: 제주항공 }
    - { en: Trinity Airways, ko: 트리니티항공 }
    - { en: Eastar Jet, ko: 이스타항공 }
    - { en: Air Premia, ko: 에어프레미아 }
    - { en: Parata Air, ko: 파라타항공 }
    - { en: Aero K, ko: 에어로케이 }
  airlineNote:
    en: Most foreign airlines also use Terminal 1.
    ko: 대부분의 외국 항공사도 제1터미널을 이용해요.
  sources: [keta-airport-guide, mp-navi-airport-guide]

icn-t2:
  name: { en: Incheon Airport Terminal 2, ko: 인천공항 제2여객터미널 }
  shortName: { en: Terminal 2, ko: 제2터미널 }
  city: { en: Incheon, ko: 인천 }
  position: [37.46851, 126.4356]
  accessMinutes: 20
  airport: *incheon-airport
  airlines:
    - { en: Korean Air, ko: 대한항공 }
    - { en: Asiana Airlines, ko: 아시아나항공 }
    - { en: Jin Air, ko: 진에어 }
    - { en: Air Seoul, ko: 에어서울 }
    - { en: Air Busan, ko: 에어부산 }
    - { en: Delta, ko: 델타항공 }
    - { en: Air France, ko: 에어프랑스 }
    - { en: KLM, ko: KLM 네덜란드항공 }
    - { en: Garuda Indonesia, ko: 가루다인도네시아항공 }
    - { en: Aeromexico, ko: 아에로멕시코 }
    - { en: China Airlines, ko: 중화항공 }
    - { en: Xiamen Airlines, ko: 샤먼항공 }
  airlineNote:
    en: A codeshare flight can use the other terminal. Go by your e-ticket.
    ko: 공동운항편은 터미널이 다를 수 있으니 전자항공권을 확인하세요.
  sources: [keta-airport-guide, ibs-airline-terminals]

gmp:
  name: { en: Gimpo Airport, ko: 김포공항 }
  city: { en: Seoul, ko: 서울 }
  position: [37.56584, 126.80077] # International terminal
  accessMinutes: 20
  airport: { code: GMP, name: { en: Gimpo Airport, ko: 김포공항 } }

pus:
  name: { en: Gimhae Airport, ko: 김해공항 }
  city: { en: Busan, ko: 부산 }
  position: [35.17331, 128.94759] # International terminal, 1F curb
  accessMinutes: 20
  airport: { code: PUS, name: { en: Gimhae Airport, ko: 김해공항 } }

seoul-station:
  name: { en: Seoul Station, ko: 서울역 }
  city: { en: Seoul, ko: 서울 }
  position: [37.55473, 126.9708]
  accessMinutes: 15

yongsan:
  name: { en: Yongsan Station, ko: 용산역 }
  city: { en: Seoul, ko: 서울 }
  position: [37.52991, 126.9648]
  accessMinutes: 15

express-bus-terminal:
  name: { en: Express Bus Terminal, ko: 고속터미널 }
  city: { en: Seoul, ko: 서울 }
  position: [37.50542, 127.0062]
  accessMinutes: 15

suseo:
  name: { en: Suseo Station, ko: 수서역 }
  city: { en: Seoul, ko: 서울 }
  position: [37.48637, 127.10161]
  accessMinutes: 15
