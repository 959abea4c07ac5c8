seoul-1:
  name: { en: Line 1, ko: 1호선 }
  badge: { en: "1", ko: "1" }
  mode: subway
  color: "#0052A4"
  isOnMap: true
  stops:
    [
      seoul-1-cheongnyangni,
      seoul-1-jegi-dong,
      seoul-1-sinseol-dong,
      seoul-1-dongmyo,
      seoul-1-dongdaemun,
      seoul-1-jongno-5-ga,
      seoul-1-jongno-3-ga,
      seoul-1-jonggak,
      seoul-1-city-hall,
      seoul-1-seoul-station,
      seoul-1-namyeong,
      seoul-1-yongsan,
      seoul-1-noryangjin,
      seoul-1-daebang,
      seoul-1-singil,
      seoul-1-yeongdeungpo,
      seoul-1-sindorim,
      seoul-1-guro,
      seoul-1-gasan-digital-complex,
      seoul-1-doksan,
      seoul-1-geumcheon-gu-office,
      seoul-1-seoksu,
      seoul-1-gwanak,
      seoul-1-anyang,
      seoul-1-myeonghak,
      seoul-1-geumjeong,
      seoul-1-gunpo,
      seoul-1-dangjeong,
      seoul-1-uiwang,
      seoul-1-sungkyunkwan-univ,
      seoul-1-hwaseo,
      seoul-1-suwon,
    ]

seoul-2:
  name: { en: Line 2, ko: 2호선 }
  badge: { en: "2", ko: "2" }
  mode: subway
  color: "#00A84D"
  isLoop: true
  isOnMap: true
  stops:
    [
      seoul-2-city-hall,
      seoul-2-euljiro-1-ga,
      seoul-2-euljiro-3-ga,
      seoul-2-euljiro-4-ga,
      seoul-2-ddp,
      seoul-2-sindang,
      seoul-2-sangwangsimni,
      seoul-2-wangsimni,
      seoul-2-hanyang-univ,
      seoul-2-ttukseom,
      seoul-2-seongsu,
      seoul-2-konkuk-univ,
      seoul-2-guui,
      seoul-2-gangbyeon,
      seoul-2-jamsillaru,
      seoul-2-jamsil,
      seoul-2-jamsilsaenae,
      seoul-2-sports-complex,
      seoul-2-samseong,
      seoul-2-seolleung,
      seoul-2-yeoksam,
      seoul-2-gangnam,
      seoul-2-gyodae,
      seoul-2-seocho,
      seoul-2-bangbae,
      seoul-2-sadang,
      seoul-2-nakseongdae,
      seoul-2-seoul-natl-univ,
      seoul-2-bongcheon,
      seoul-2-sillim,
      seoul-2-sindaebang,
      seoul-2-guro-digital-complex,
      seoul-2-daerim,
      seoul-2-sindorim,
      seoul-2-mullae,
      seoul-2-yeongdeungpo-gu-office,
      seoul-2-dangsan,
      seoul-2-hapjeong,
      seoul-2-hongik,
      seoul-2-sinchon,
      seoul-2-ewha-womans-univ,
      seoul-2-ahyeon,
      seoul-2-chungjeongno,
    ]
  checks:
    ride:
      - en: Line 2 is a loop. Go by the next station on the sign
        ko: 2호선은 순환선이에요. 표지판에서 다음 역을 확인하세요

seoul-3:
  name: { en: Line 3, ko: 3호선 }
  badge: { en: "3", ko: "3" }
  mode: subway
  color: "#EF7C1C"
  isOnMap: true
  stops:
    [
      seoul-3-hongje,
      seoul-3-muakjae,
      seoul-3-dongnimmun,
      seoul-3-gyeongbokgung,
      seoul-3-anguk,
      seoul-3-jongno-3-ga,
      seoul-3-euljiro-3-ga,
      seoul-3-chungmuro,
      seoul-3-dongguk-univ,
      seoul-3-yaksu,
      seoul-3-geumho,
      seoul-3-oksu,
      seoul-3-apgujeong,
      seoul-3-sinsa,
      seoul-3-jamwon,
      seoul-3-bus-terminal,
      seoul-3-gyodae,
      seoul-3-nambu-bus-terminal,
      seoul-3-yangjae,
      seoul-3-maebong,
      seoul-3-dogok,
      seoul-3-daechi,
      seoul-3-hangnyeoul,
      seoul-3-daecheong,
      seoul-3-irwon,
      seoul-3-suseo,
    ]

seoul-4:
  name: { en: Line 4, ko: 4호선 }
  badge: { en: "4", ko: "4" }
  mode: subway
  color: "#00A5DE"
  isOnMap: true
  stops:
    [
      seoul-4-gireum,
      seoul-4-sungshin-womens-univ,
      seoul-4-hansung-univ,
      seoul-4-hyehwa,
      seoul-4-dongdaemun,
      seoul-4-ddp,
      seoul-4-chungmuro,
      seoul-4-myeongdong,
      seoul-4-hoehyeon,
      seoul-4-seoul-station,
      seoul-4-sookmyung-womens-univ,
      seoul-4-samgakji,
      seoul-4-sinyongsan,
      seoul-4-ichon,
      seoul-4-dongjak,
      seoul-4-chongshin-univ,
      seoul-4-sadang,
    ]

seoul-5:
  name: { en: Line 5, ko: 5호선 }
  badge: { en: "5", ko: "5" }
  mode: subway
  color: "#996CAC"
  isOnMap: true
  stops:
    [
      seoul-5-gimpo,
      seoul-5-songjeong,
      seoul-5-magok,
      seoul-5-balsan,
      seoul-5-ujangsan,
      seoul-5-hwagok,
      seoul-5-kkachisan,
      seoul-5-sinjeong,
      seoul-5-mok-dong,
      seoul-5-omokgyo,
      seoul-5-yangpyeong,
      seoul-5-yeongdeungpo-gu-office,
      seoul-5-yeongdeungpo-market,
      seoul-5-singil,
      seoul-5-yeouido,
      seoul-5-yeouinaru,
      seoul-5-mapo,
      seoul-5-gongdeok,
      seoul-5-aeogae,
      seoul-5-chungjeongno,
      seoul-5-seodaemun,
      seoul-5-gwanghwamun,
      seoul-5-jongno-3-ga,
      seoul-5-euljiro-4-ga,
      seoul-5-ddp,
      seoul-5-cheonggu,
      seoul-5-singeumho,
      seoul-5-haengdang,
      seoul-5-wangsimni,
      seoul-5-majang,
      seoul-5-dapsimni,
      seoul-5-janghanpyeong,
      seoul-5-gunja,
      seoul-5-achasan,
      seoul-5-gwangnaru,
      seoul-5-cheonho,
      seoul-5-gangdong,
    ]

seoul-6:
  name: { en: Line 6, ko: 6호선 }
  badge: { en: "6", ko: "6" }
  mode: subway
  color: "#CD7C2F"
  isOnMap: true
  stops:
    [
      seoul-6-dmc,
      seoul-6-world-cup-stadium,
      seoul-6-mapo-gu-office,
      seoul-6-mangwon,
      seoul-6-hapjeong,
      seoul-6-sangsu,
      seoul-6-gwangheungchang,
      seoul-6-daeheung,
      seoul-6-gongdeok,
      seoul-6-hyochang-park,
      seoul-6-samgakji,
      seoul-6-noksapyeong,
      seoul-6-itaewon,
      seoul-6-hangangjin,
      seoul-6-beotigogae,
      seoul-6-yaksu,
      seoul-6-cheonggu,
      seoul-6-sindang,
      seoul-6-dongmyo,
      seoul-6-changsin,
      seoul-6-bomun,
      seoul-6-anam,
      seoul-6-korea-univ,
    ]

seoul-9:
  name: { en: Line 9, ko: 9호선 }
  badge: { en: "9", ko: "9" }
  mode: subway
  color: "#BDB092"
  isOnMap: true
  stops:
    [
      seoul-9-gimpo,
      seoul-9-airport-market,
      seoul-9-sinbanghwa,
      seoul-9-magongnaru,
      seoul-9-yangcheon-hyanggyo,
      seoul-9-gayang,
      seoul-9-jeungmi,
      seoul-9-deungchon,
      seoul-9-yeomchang,
      seoul-9-sinmokdong,
      seoul-9-seonyudo,
      seoul-9-dangsan,
      seoul-9-national-assembly,
      seoul-9-yeouido,
      seoul-9-saetgang,
      seoul-9-noryangjin,
      seoul-9-nodeul,
      seoul-9-heukseok,
      seoul-9-dongjak,
      seoul-9-gubanpo,
      seoul-9-sinbanpo,
      seoul-9-bus-terminal,
      seoul-9-sapyeong,
      seoul-9-sinnonhyeon,
      seoul-9-eonju,
      seoul-9-seonjeongneung,
      seoul-9-samseong-jungang,
      seoul-9-bongeunsa,
      seoul-9-sports-complex,
      seoul-9-samjeon,
      seoul-9-seokchon-gobun,
      seoul-9-seokchon,
      seoul-9-songpanaru,
      seoul-9-hanseong-baekje,
      seoul-9-olympic-park,
    ]

seoul-9-express:
  name: { en: Line 9 express, ko: 9호선 급행 }
  badge: { en: "9", ko: "9" }
  mode: subway
  color: "#BDB092"
  stops:
    [
      seoul-9-gimpo,
      seoul-9-magongnaru,
      seoul-9-gayang,
      seoul-9-yeomchang,
      seoul-9-dangsan,
      seoul-9-yeouido,
      seoul-9-noryangjin,
      seoul-9-dongjak,
      seoul-9-bus-terminal,
      seoul-9-sinnonhyeon,
      seoul-9-seonjeongneung,
      seoul-9-bongeunsa,
      seoul-9-sports-complex,
      seoul-9-seokchon,
      seoul-9-olympic-park,
    ]
  checks:
    ride:
      - en: A local train also gets there, with more stops. Late ones end early
        ko: 일반열차도 가지만 더 많이 서요. 늦은 밤에는 행선지를 확인하세요

incheon-1:
  name: { en: Incheon Line 1, ko: 인천 1호선 }
  badge: { en: "1", ko: "1" }
  mode: subway
  color: "#7CA8D5"
  isOnMap: true
  stops:
    [
      incheon-1-gyeyang,
      incheon-1-gyulhyeon,
      incheon-1-bakchon,
      incheon-1-imhak,
      incheon-1-gyesan,
      incheon-1-gyeong-in,
      incheon-1-jakjeon,
      incheon-1-galsan,
      incheon-1-bupyeong-gu-office,
      incheon-1-bupyeong-market,
      incheon-1-bupyeong,
      incheon-1-dongsu,
      incheon-1-bupyeongsamgeori,
      incheon-1-ganseogogeori,
      incheon-1-incheon-city-hall,
      incheon-1-arts-center,
      incheon-1-incheon-bus-terminal,
      incheon-1-munhak-sports-complex,
      incheon-1-seonhak,
      incheon-1-sinyeonsu,
      incheon-1-woninjae,
      incheon-1-dongchun,
      incheon-1-dongmak,
      incheon-1-campus-town,
      incheon-1-technopark,
      incheon-1-bit-zone,
      incheon-1-incheon-natl-univ,
      incheon-1-central-park,
    ]

gimhae-light-rail:
  name: { en: Light Rail, ko: 부산김해경전철 }
  badge: { en: Light Rail, ko: 경전철 }
  mode: subway
  color: "#8652A1"
  isOnMap: true
  stops:
    [
      light-rail-gimhae-airport,
      light-rail-seobusan-yutongjigu,
      light-rail-gwaebeop-renecite,
      light-rail-sasang,
    ]

busan-2:
  name: { en: Busan Line 2, ko: 부산 2호선 }
  badge: { en: "2", ko: "2" }
  mode: subway
  color: "#81BF48"
  isOnMap: true
  stops:
    [
      busan-2-sasang,
      busan-2-gamjeon,
      busan-2-jurye,
      busan-2-naengjeong,
      busan-2-gaegeum,
      busan-2-dong-eui-university,
      busan-2-gaya,
      busan-2-buam,
      busan-2-seomyeon,
      busan-2-jeonpo,
      busan-2-bifc,
      busan-2-munhyeon,
      busan-2-jigegol,
      busan-2-motgol,
      busan-2-daeyeon,
      busan-2-kyungsung-univ,
      busan-2-namcheon,
      busan-2-geumnyeonsan,
      busan-2-gwangan,
      busan-2-suyeong,
      busan-2-millak,
      busan-2-centum-city,
      busan-2-bexco,
      busan-2-dongbaek,
      busan-2-haeundae,
    ]

busan-1:
  name: { en: Busan Line 1, ko: 부산 1호선 }
  badge: { en: "1", ko: "1" }
  mode: subway
  color: "#F06A00"
  isOnMap: true
  stops:
    [
      busan-1-seomyeon,
      busan-1-beomnaegol,
      busan-1-beomil,
      busan-1-jwacheon,
      busan-1-busanjin,
      busan-1-choryang,
      busan-1-busan-station,
      busan-1-jungang,
      busan-1-nampo,
    ]
