# Destination areas, in display order. The filter already ignores case, spacing, punctuation and
# diacritics and tolerates typos, so `aliases` lists only different spellings.

myeongdong:
  name: { en: Myeongdong, ko: 명동 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Namsan Tower, Euljiro", ko: "남산타워, 을지로" }
  isQuickPick: true
  aliases: [Myungdong, Myongdong, Myeongdong Station, 명동역, 明洞, ミョンドン]
  landmarks:
    - name: { en: Namsan Tower, ko: 남산타워 }
      aliases: [N Seoul Tower, Seoul Tower, N서울타워, 南山塔]
    - name: { en: Euljiro, ko: 을지로 }
      aliases: [Ulchiro, 乙支路]
    - name: { en: Euljiro 1-ga Station, ko: 을지로입구역 }
    - name: { en: Euljiro 3-ga Station, ko: 을지로3가역 }
    - name: { en: Myeongdong Cathedral, ko: 명동성당 }
    - name: { en: Chungmuro, ko: 충무로 }
      aliases: [忠武路]
    - name: { en: Lotte Hotel Seoul, ko: 롯데호텔 서울 }
    - name: { en: Westin Josun Seoul, ko: 웨스틴 조선 서울 }
    - name: { en: Sogong-dong, ko: 소공동 }
    - name: { en: Seoul City Hall, ko: 서울시청 }
      aliases: [Seoul Plaza]
    - name: { en: Deoksugung Palace, ko: 덕수궁 }
      aliases: [Deoksugung, 德寿宫]
    - name: { en: Namsan Cable Car, ko: 남산케이블카 }

hongdae:
  name: { en: Hongdae, ko: 홍대 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Hongik Univ., Yeonnam", ko: "홍대입구, 연남동" }
  isQuickPick: true
  aliases:
    [
      Hongik,
      Hongik Univ.,
      Hongik Univ. Station,
      Hongdae Ipgu,
      홍대입구,
      홍대입구역,
      弘大,
      弘大入口,
      ホンデ,
    ]
  landmarks:
    - name: { en: Hongik University, ko: 홍익대학교 }
      aliases: [Hongik University Station]
    - name: { en: Yeonnam-dong, ko: 연남동 }
      aliases: [延南洞]
    - name: { en: Hapjeong, ko: 합정 }
      aliases: [합정역, 合井]
    - name: { en: Sangsu, ko: 상수 }
      aliases: [상수역]
    - name: { en: Seogyo-dong, ko: 서교동 }
    - name: { en: Donggyo-dong, ko: 동교동 }
    - name: { en: Mangwon Market, ko: 망원시장 }
      aliases: [Mangwon-dong, 망원동]
    - name: { en: Gyeongui Line Forest Park, ko: 경의선숲길 }
    - name: { en: KT&G Sangsangmadang, ko: 상상마당 }
    - name: { en: RYSE Hotel, ko: 라이즈 호텔 }
    - name: { en: L7 Hongdae, ko: L7 홍대 }

gangnam:
  name: { en: Gangnam, ko: 강남 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Sinnonhyeon, Yeoksam", ko: "신논현, 역삼" }
  aliases: [Kangnam, Gangnam Station, Gangnam-gu, 강남역, 강남구, 江南, カンナム]
  landmarks:
    - name: { en: Sinnonhyeon, ko: 신논현 }
      aliases: [Shinnonhyeon, 신논현역]
    - name: { en: Yeoksam, ko: 역삼 }
      aliases: [Yoksam, 역삼역, 역삼동]
    - name: { en: Nonhyeon, ko: 논현 }
      aliases: [논현역, 논현동]
    - name: { en: Seocho-dong, ko: 서초동 }
    - name: { en: Gangnam-daero, ko: 강남대로 }
    - name: { en: Teheran-ro, ko: 테헤란로 }
    - name: { en: Kukkiwon, ko: 국기원 }
    - name: { en: Sinsa, ko: 신사 }
      aliases: [Shinsa, 신사역]
    - name: { en: Garosu-gil, ko: 가로수길 }
      aliases: [カロスキル]
    - name: { en: Josun Palace, ko: 조선 팰리스 }

seoul-station:
  name: { en: Seoul Station, ko: 서울역 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "KTX trains, Namdaemun", ko: "KTX, 남대문" }
  aliases: [Seoul Stn, Seoul Yeok, Seoul Train Station, Seoul KTX Station, 首尔站, 首爾站, ソウル駅]
  landmarks:
    - name: { en: Namdaemun Market, ko: 남대문시장 }
      aliases: [Namdaemun, 南大门, 南大門]
    - name: { en: Sungnyemun Gate, ko: 숭례문 }
    - name: { en: Seoullo 7017, ko: 서울로7017 }
    - name: { en: Culture Station Seoul 284, ko: 문화역서울284 }
    - name: { en: Hoehyeon, ko: 회현 }
    - name: { en: Huam-dong, ko: 후암동 }
    - name: { en: Malli-dong, ko: 만리동 }
    - name: { en: Jungnim-dong, ko: 중림동 }
    - name: { en: Seoul Square, ko: 서울스퀘어 }

jongno:
  name: { en: Jongno / Insadong, ko: 종로·인사동 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Gyeongbokgung, Bukchon", ko: "경복궁, 북촌" }
  aliases:
    [
      Jongno,
      Insadong,
      Chongno,
      Jongro,
      Jongno-gu,
      종로,
      인사동,
      钟路,
      鍾路,
      仁寺洞,
      チョンノ,
      インサドン,
    ]
  landmarks:
    - name: { en: Gyeongbokgung Palace, ko: 경복궁 }
      aliases: [Gyeongbokgung, Gyeongbok Palace, Kyongbokkung, 景福宫, 景福宮]
    - name: { en: Bukchon Hanok Village, ko: 북촌한옥마을 }
      aliases: [北村]
    - name: { en: Changdeokgung Palace, ko: 창덕궁 }
      aliases: [昌德宫]
    - name: { en: Gwanghwamun, ko: 광화문 }
      aliases: [Kwanghwamun, 光化门, 光化門]
    - name: { en: Ikseon-dong, ko: 익선동 }
      aliases: [益善洞]
    - name: { en: Anguk Station, ko: 안국역 }
    - name: { en: Jongno 3-ga Station, ko: 종로3가역 }
    - name: { en: Jonggak Station, ko: 종각역 }
    - name: { en: Samcheong-dong, ko: 삼청동 }
      aliases: [三清洞]
    - name: { en: Seochon, ko: 서촌 }
    - name: { en: Gwangjang Market, ko: 광장시장 }
      aliases: [Kwangjang, 广藏市场, 広蔵市場]
    - name: { en: Jogyesa Temple, ko: 조계사 }
    - name: { en: Jongmyo Shrine, ko: 종묘 }
    - name: { en: Cheonggyecheon, ko: 청계천 }
    - name: { en: Four Seasons Seoul, ko: 포시즌스 서울 }

dongdaemun:
  name: { en: Dongdaemun, ko: 동대문 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "DDP, fashion markets", ko: "DDP, 패션 상가" }
  aliases: [DDP, Tongdaemun, Dongdaemoon, Dongdaemun Station, 동대문역, 东大门, 東大門, トンデムン]
  landmarks:
    - name: { en: Dongdaemun Design Plaza, ko: 동대문디자인플라자 }
    - name: { en: Dongdaemun History & Culture Park, ko: 동대문역사문화공원역 }
      aliases: [Dongdaemun History and Culture Park]
    - name: { en: Dongdaemun Market, ko: 동대문시장 }
    - name: { en: Heunginjimun Gate, ko: 흥인지문 }
    - name: { en: Doota Mall, ko: 두타몰 }
    - name: { en: Pyeonghwa Market, ko: 평화시장 }
    - name: { en: Gwanghui-dong, ko: 광희동 }
    - name: { en: Changsin-dong, ko: 창신동 }
    - name: { en: JW Marriott Dongdaemun, ko: JW 메리어트 동대문 }

itaewon:
  name: { en: Itaewon, ko: 이태원 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Hannam, Haebangchon", ko: "한남동, 해방촌" }
  aliases: [Itaewon Station, Leetaewon, 이태원역, 梨泰院, イテウォン]
  landmarks:
    - name: { en: Hannam-dong, ko: 한남동 }
      aliases: [汉南洞, 漢南洞]
    - name: { en: Haebangchon, ko: 해방촌 }
      aliases: [HBC]
    - name: { en: Gyeongnidan-gil, ko: 경리단길 }
      aliases: [Gyeongridan]
    - name: { en: Noksapyeong Station, ko: 녹사평역 }
    - name: { en: Hangangjin Station, ko: 한강진역 }
    - name: { en: Leeum Museum, ko: 리움미술관 }
    - name: { en: Seoul Central Mosque, ko: 서울중앙성원 }
    - name: { en: Grand Hyatt Seoul, ko: 그랜드 하얏트 서울 }
    - name: { en: Hamilton Hotel, ko: 해밀톤호텔 }

jamsil:
  name: { en: Jamsil, ko: 잠실 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Lotte World, Seokchon Lake", ko: "롯데월드, 석촌호수" }
  aliases: [Chamsil, Jamshil, Jamsil Station, 잠실역, 蚕室, 蠶室, チャムシル]
  landmarks:
    - name: { en: Lotte World, ko: 롯데월드 }
      aliases: [乐天世界, 樂天世界, ロッテワールド]
    - name: { en: Lotte World Tower, ko: 롯데월드타워 }
      aliases: [Lotte Tower, 롯데타워]
    - name: { en: Seoul Sky, ko: 서울스카이 }
    - name: { en: Signiel Seoul, ko: 시그니엘 서울 }
    - name: { en: Seokchon Lake, ko: 석촌호수 }
    - name: { en: Songnidan-gil, ko: 송리단길 }
    - name: { en: Jamsil Sports Complex, ko: 잠실종합운동장 }
      aliases: [Jamsil Stadium]
    - name: { en: Jamsilsaenae Station, ko: 잠실새내역 }
    - name: { en: Bangi-dong, ko: 방이동 }
    - name: { en: Songpa-gu Office, ko: 송파구청 }

coex:
  name: { en: COEX, ko: 코엑스 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: "Samseong, Bongeunsa", ko: "삼성동, 봉은사" }
  aliases: [Koex, Koekseu, コエックス]
  landmarks:
    - name: { en: Starfield COEX Mall, ko: 스타필드 코엑스몰 }
      aliases: [COEX Mall, 코엑스몰]
    - name: { en: Starfield Library, ko: 별마당도서관 }
      aliases: [Byeolmadang]
    - name: { en: Samseong Station, ko: 삼성역 }
      aliases: [Samsung Station]
    - name: { en: Samseong-dong, ko: 삼성동 }
      aliases: [三成洞]
    - name: { en: Bongeunsa Temple, ko: 봉은사 }
      aliases: [Bongeunsa Station, 봉은사역, 奉恩寺]
    - name: { en: World Trade Center Seoul, ko: 무역센터 }
    - name: { en: ASEM Tower, ko: 아셈타워 }
    - name: { en: Grand InterContinental Parnas, ko: 그랜드 인터컨티넨탈 파르나스 }

gimpo-airport:
  name: { en: Gimpo Airport, ko: 김포공항 }
  city: { en: Seoul, ko: 서울 }
  summary: { en: Domestic and international flights, ko: "국내선, 국제선" }
  aliases:
    [
      GMP,
      Gimpo,
      Kimpo,
      Kimpo Airport,
      Gimpo International Airport,
      김포,
      김포국제공항,
      金浦机场,
      金浦機場,
      金浦空港,
    ]
  landmarks:
    - name: { en: Gimpo Domestic Terminal, ko: 김포공항 국내선 }
    - name: { en: Gimpo International Terminal, ko: 김포공항 국제선 }
    - name: { en: Gimpo Int'l Airport Station, ko: 김포공항역 }
    - name: { en: Lotte Mall Gimpo Airport, ko: 롯데몰 김포공항 }
    - name: { en: Lotte City Hotel Gimpo, ko: 롯데시티호텔 김포공항 }
    - name: { en: National Aviation Museum, ko: 국립항공박물관 }
    - name: { en: Gonghang-dong, ko: 공항동 }
    - name: { en: Songjeong Station (Seoul), ko: 송정역(서울) }

songdo:
  name: { en: Songdo, ko: 송도 }
  city: { en: Incheon, ko: 인천 }
  summary: { en: "Central Park, Convensia", ko: "센트럴파크, 컨벤시아" }
  aliases: [Incheon Songdo, Songdo International City, New Songdo, 송도국제도시, 松岛, 松島, ソンド]
  landmarks:
    - name: { en: Songdo Central Park, ko: 송도 센트럴파크 }
      aliases: [Central Park Station, 센트럴파크역]
    - name: { en: Songdo Convensia, ko: 송도컨벤시아 }
    - name: { en: Incheon National University, ko: 인천대학교 }
      aliases: [인천대입구역]
    - name: { en: Incheon Global Campus, ko: 인천글로벌캠퍼스 }
      aliases: [IGC, SUNY Korea]
    - name: { en: Yonsei International Campus, ko: 연세대 국제캠퍼스 }
    - name: { en: Triple Street, ko: 트리플스트리트 }
    - name: { en: Techno Park Station, ko: 테크노파크역 }
    - name: { en: G-Tower, ko: G타워 }
    - name: { en: Sheraton Grand Incheon, ko: 쉐라톤 그랜드 인천 }
    - name: { en: Gyeongwonjae Hotel, ko: 경원재 }

busan:
  name: { en: Busan, ko: 부산 }
  city: { en: Busan, ko: 부산 }
  summary: { en: "Haeundae, Seomyeon", ko: "해운대, 서면" }
  isQuickPick: true
  aliases: [Pusan, Boosan, 부산광역시, 釜山, プサン]
  landmarks:
    - name: { en: Haeundae, ko: 해운대 }
      aliases: [Haeundae Beach, 해운대해수욕장, 海云台, 海雲台, ヘウンデ]
    - name: { en: Seomyeon, ko: 서면 }
      aliases: [Somyon, 西面]
    - name: { en: Busan Station, ko: 부산역 }
      aliases: [Pusan Station]
    - name: { en: Nampo-dong, ko: 남포동 }
      aliases: [Nampo, 南浦洞]
    - name: { en: Gwangalli Beach, ko: 광안리 }
      aliases: [Gwangalli, Gwanganri, 广安里]
    - name: { en: Jagalchi Market, ko: 자갈치시장 }
    - name: { en: Gamcheon Culture Village, ko: 감천문화마을 }
    - name: { en: BEXCO, ko: 벡스코 }
    - name: { en: Centum City, ko: 센텀시티 }
    - name: { en: Haedong Yonggungsa, ko: 해동용궁사 }
    - name: { en: Taejongdae, ko: 태종대 }
    - name: { en: Nopo Bus Terminal, ko: 노포동 터미널 }
    - name: { en: Sasang, ko: 사상 }
    - name: { en: Pusan National University, ko: 부산대학교 }
    - name: { en: Songdo Beach (Busan), ko: 송도해수욕장(부산) }

jeonju:
  name: { en: Jeonju, ko: 전주 }
  city: { en: Jeonju, ko: 전주 }
  summary: { en: Hanok Village, ko: 한옥마을 }
  aliases: [Chonju, Junju, Jeonju-si, 전주시, 全州, チョンジュ]
  landmarks:
    - name: { en: Jeonju Hanok Village, ko: 전주한옥마을 }
    - name: { en: Jeonju Station, ko: 전주역 }
    - name: { en: Gyeonggijeon Shrine, ko: 경기전 }
    - name: { en: Jeondong Cathedral, ko: 전동성당 }
    - name: { en: Pungnammun Gate, ko: 풍남문 }
    - name: { en: Jeonju Nambu Market, ko: 전주남부시장 }
    - name: { en: Gaengnidan-gil, ko: 객리단길 }
      aliases: [Gaeksa]
    - name: { en: Jaman Mural Village, ko: 자만벽화마을 }
    - name: { en: Jeonbuk National University, ko: 전북대학교 }
      aliases: [Chonbuk]

gangneung:
  name: { en: Gangneung, ko: 강릉 }
  city: { en: Gangneung, ko: 강릉 }
  summary: { en: "Gyeongpo Beach, Anmok", ko: "경포해변, 안목" }
  aliases: [Kangnung, Kangneung, Gangreung, 강릉시, 江陵, カンヌン]
  landmarks:
    - name: { en: Gyeongpo Beach, ko: 경포해변 }
      aliases: [Gyeongpodae, 경포대]
    - name: { en: Anmok Coffee Street, ko: 안목 커피거리 }
      aliases: [Anmok Beach]
    - name: { en: Gangneung Station, ko: 강릉역 }
    - name: { en: Gangmun Beach, ko: 강문해변 }
    - name: { en: Jumunjin, ko: 주문진 }
    - name: { en: Jeongdongjin, ko: 정동진 }
    - name: { en: Ojukheon, ko: 오죽헌 }
    - name: { en: Chodang Tofu Village, ko: 초당순두부마을 }

sokcho:
  name: { en: Sokcho, ko: 속초 }
  city: { en: Sokcho, ko: 속초 }
  summary: { en: "Seoraksan, Sokcho Beach", ko: "설악산, 속초해변" }
  aliases: [Sogcho, Sokcho-si, 속초시, 束草, ソクチョ]
  landmarks:
    - name: { en: Seoraksan National Park, ko: 설악산 }
      aliases: [Seoraksan, Soraksan, Mount Seorak, 雪岳山]
    - name: { en: Sokcho Beach, ko: 속초해변 }
    - name: { en: Abai Village, ko: 아바이마을 }
    - name: { en: Daepo Port, ko: 대포항 }
    - name: { en: Sokcho Jungang Market, ko: 속초중앙시장 }
    - name: { en: Cheongchoho Lake, ko: 청초호 }
    - name: { en: Yeongnangho Lake, ko: 영랑호 }
    - name: { en: Sinheungsa Temple, ko: 신흥사 }

gyeongju:
  name: { en: Gyeongju, ko: 경주 }
  city: { en: Gyeongju, ko: 경주 }
  summary: { en: "Bulguksa, Hwangnidan-gil", ko: "불국사, 황리단길" }
  aliases: [Kyongju, Kyungju, Gyungju, Kyeongju, 경주시, 庆州, 慶州, キョンジュ]
  landmarks:
    - name: { en: Bulguksa Temple, ko: 불국사 }
      aliases: [Pulguksa, 佛国寺, 仏国寺]
    - name: { en: Seokguram Grotto, ko: 석굴암 }
    - name: { en: Hwangnidan-gil, ko: 황리단길 }
      aliases: [Hwangridan]
    - name: { en: Daereungwon, ko: 대릉원 }
      aliases: [Tumuli Park]
    - name: { en: Cheomseongdae, ko: 첨성대 }
    - name: { en: Donggung and Wolji, ko: 동궁과 월지 }
      aliases: [Anapji, 안압지]
    - name: { en: Bomun Lake Resort, ko: 보문관광단지 }
    - name: { en: Gyeongju Station, ko: 경주역 }
      aliases: [Singyeongju, 신경주역]
    - name: { en: Woljeonggyo Bridge, ko: 월정교 }

daegu:
  name: { en: Daegu, ko: 대구 }
  city: { en: Daegu, ko: 대구 }
  summary: { en: "Dongdaegu, Dongseong-ro", ko: "동대구, 동성로" }
  aliases: [Taegu, Daegoo, 대구광역시, 大邱, テグ]
  landmarks:
    - name: { en: Dongdaegu Station, ko: 동대구역 }
      aliases: [Dongdaegu, Tongdaegu, East Daegu, 東大邱]
    - name: { en: Dongseong-ro, ko: 동성로 }
    - name: { en: Seomun Market, ko: 서문시장 }
    - name: { en: Banwoldang, ko: 반월당 }
    - name: { en: Suseong Lake, ko: 수성못 }
    - name: { en: Palgongsan, ko: 팔공산 }
    - name: { en: EXCO, ko: 엑스코 }
    - name: { en: Kyungpook National University, ko: 경북대학교 }
    - name: { en: Keimyung University, ko: 계명대학교 }
    - name: { en: Camp Walker, ko: 캠프 워커 }

daejeon:
  name: { en: Daejeon, ko: 대전 }
  city: { en: Daejeon, ko: 대전 }
  summary: { en: "KAIST, Yuseong", ko: "카이스트, 유성" }
  aliases: [Taejon, Daejon, Daejun, Taejeon, 대전광역시, 大田, テジョン]
  landmarks:
    - name: { en: KAIST, ko: 카이스트 }
    - name: { en: Daejeon Station, ko: 대전역 }
    - name: { en: Yuseong Hot Springs, ko: 유성온천 }
      aliases: [Yusong]
    - name: { en: Dunsan-dong, ko: 둔산동 }
    - name: { en: Government Complex Daejeon, ko: 정부대전청사 }
    - name: { en: Daedeok Innopolis, ko: 대덕연구단지 }
    - name: { en: Daejeon Convention Center, ko: 대전컨벤션센터 }
      aliases: [DCC]
    - name: { en: Sungsimdang Bakery, ko: 성심당 }
    - name: { en: Chungnam National University, ko: 충남대학교 }

gwangju:
  name: { en: Gwangju, ko: 광주 }
  city: { en: Gwangju, ko: 광주 }
  summary: { en: "The southern city, U-Square", ko: "유·스퀘어, 광주송정" }
  aliases: [Kwangju, Gwangju Jeolla, 광주광역시, 光州, クァンジュ]
  landmarks:
    - name: { en: Gwangju-Songjeong Station, ko: 광주송정역 }
    - name: { en: U-Square Terminal, ko: 유스퀘어 }
    - name: { en: Asia Culture Center, ko: 국립아시아문화전당 }
    - name: { en: Chungjang-ro, ko: 충장로 }
    - name: { en: Mudeungsan, ko: 무등산 }
    - name: { en: Yangnim-dong, ko: 양림동 }
      aliases: [Penguin Village]
    - name: { en: Sangmu District, ko: 상무지구 }
    - name: { en: Kimdaejung Convention Center, ko: 김대중컨벤션센터 }
    - name: { en: Chonnam National University, ko: 전남대학교 }

yeosu:
  name: { en: Yeosu, ko: 여수 }
  city: { en: Yeosu, ko: 여수 }
  summary: { en: "Yeosu Expo, Odongdo", ko: "여수엑스포, 오동도" }
  aliases: [Yosu, Yeosoo, Yeosu-si, 여수시, 丽水, 麗水, ヨス]
  landmarks:
    - name: { en: Yeosu Expo Station, ko: 여수엑스포역 }
    - name: { en: Odongdo Island, ko: 오동도 }
    - name: { en: Dolsan Island, ko: 돌산도 }
    - name: { en: Yeosu Cable Car, ko: 여수해상케이블카 }
    - name: { en: Hyangiram, ko: 향일암 }
    - name: { en: Yi Sun-sin Square, ko: 이순신광장 }
    - name: { en: Jinnamgwan, ko: 진남관 }
    - name: { en: Yeocheon, ko: 여천 }

suwon:
  name: { en: Suwon, ko: 수원 }
  city: { en: Suwon, ko: 수원 }
  summary: { en: Hwaseong Fortress, ko: 수원화성 }
  aliases: [Suweon, Soowon, Suwon-si, 수원시, 水原, スウォン]
  landmarks:
    - name: { en: Hwaseong Fortress, ko: 수원화성 }
      aliases: [水原华城, 水原華城]
    - name: { en: Suwon Station, ko: 수원역 }
    - name: { en: Haenggung-dong, ko: 행궁동 }
    - name: { en: Paldalmun Gate, ko: 팔달문 }
    - name: { en: Starfield Suwon, ko: 스타필드 수원 }
    - name: { en: Ingye-dong, ko: 인계동 }
    - name: { en: Yeongtong, ko: 영통 }
    - name: { en: Gwanggyo, ko: 광교 }
    - name: { en: Samsung Digital City, ko: 삼성디지털시티 }
    - name: { en: Ajou University, ko: 아주대학교 }

pyeongtaek:
  name: { en: Pyeongtaek, ko: 평택 }
  city: { en: Pyeongtaek, ko: 평택 }
  summary: { en: "Songtan, Jije", ko: "송탄, 지제" }
  aliases: [Pyongtaek, Pyungtaek, 평택시, 平泽, 平澤, 平沢, ピョンテク]
  landmarks:
    - name: { en: Camp Humphreys, ko: 캠프 험프리스 }
      aliases: [USAG Humphreys]
    - name: { en: Osan Air Base, ko: 오산공군기지 }
      aliases: [Osan AB]
    - name: { en: Songtan, ko: 송탄 }
    - name: { en: Pyeongtaek Station, ko: 평택역 }
    - name: { en: Pyeongtaek-Jije Station, ko: 평택지제역 }
    - name: { en: Anjeong-ri, ko: 안정리 }
    - name: { en: Paengseong, ko: 팽성 }
    - name: { en: Godeok New Town, ko: 고덕국제신도시 }

chuncheon:
  name: { en: Chuncheon, ko: 춘천 }
  city: { en: Chuncheon, ko: 춘천 }
  summary: { en: "Legoland, Dakgalbi Street", ko: "레고랜드, 닭갈비골목" }
  aliases: [Chunchon, Choonchun, 춘천시, 春川, チュンチョン]
  landmarks:
    - name: { en: Legoland Korea, ko: 레고랜드 }
    - name: { en: Dakgalbi Street, ko: 닭갈비골목 }
    - name: { en: Chuncheon Station, ko: 춘천역 }
    - name: { en: Namchuncheon Station, ko: 남춘천역 }
    - name: { en: Soyang River Skywalk, ko: 소양강 스카이워크 }
    - name: { en: Samaksan Cable Car, ko: 삼악산 케이블카 }
    - name: { en: Gangchon, ko: 강촌 }
    - name: { en: Kangwon National University, ko: 강원대학교 }
    - name: { en: Hallym University, ko: 한림대학교 }

seomyeon:
  name: { en: Seomyeon, ko: 서면 }
  city: { en: Busan, ko: 부산 }
  summary: { en: "Jeonpo, Bujeon", ko: "전포, 부전" }
  isQuickPick: true
  aliases: [Somyon, Seomyun, Seomyeon Station, 서면역, 西面, ソミョン]
  landmarks:
    - name: { en: Jeonpo Cafe Street, ko: 전포카페거리 }
    - name: { en: Bujeon Market, ko: 부전시장 }
    - name: { en: Bujeon Station, ko: 부전역 }
    - name: { en: Lotte Hotel Busan, ko: 롯데호텔 부산 }
    - name: { en: Seomyeon Medical Street, ko: 서면메디컬스트리트 }
    - name: { en: Busan Citizens Park, ko: 부산시민공원 }
    - name: { en: Beomnaegol, ko: 범내골 }
    - name: { en: Busanjin-gu, ko: 부산진구 }

haeundae:
  name: { en: Haeundae, ko: 해운대 }
  city: { en: Busan, ko: 부산 }
  summary: { en: "The beach, Marine City", ko: "해수욕장, 마린시티" }
  isQuickPick: true
  aliases: [Haewoondae, Haeundae Station, 해운대역, 海云台, 海雲台, 海雲臺, ヘウンデ]
  landmarks:
    - name: { en: Haeundae Beach, ko: 해운대해수욕장 }
    - name: { en: Marine City, ko: 마린시티 }
    - name: { en: Dongbaek Island, ko: 동백섬 }
    - name: { en: Blueline Park, ko: 블루라인파크 }
      aliases: [Sky Capsule, Mipo]
    - name: { en: Dalmaji Hill, ko: 달맞이길 }
    - name: { en: Busan X the Sky, ko: 부산엑스더스카이 }
      aliases: [LCT]
    - name: { en: BEXCO, ko: 벡스코 }
    - name: { en: Centum City, ko: 센텀시티 }
    - name: { en: Paradise Hotel Busan, ko: 파라다이스 호텔 부산 }
    - name: { en: Signiel Busan, ko: 시그니엘 부산 }

busan-station:
  name: { en: Busan Station, ko: 부산역 }
  city: { en: Busan, ko: 부산 }
  summary: { en: "KTX trains, Choryang", ko: "KTX, 초량" }
  aliases: [Pusan Station, Busan Stn, Busan Yeok, Busan Train Station, 釜山站, 釜山駅]
  landmarks:
    - name: { en: Choryang, ko: 초량 }
    - name: { en: Busan Chinatown, ko: 부산 차이나타운 }
    - name: { en: Texas Street, ko: 텍사스거리 }
    - name: { en: Busan Port Ferry Terminal, ko: 부산항 국제여객터미널 }
    - name: { en: Ibagu-gil, ko: 이바구길 }
    - name: { en: 168 Stairs, ko: 168계단 }
    - name: { en: North Port Waterfront Park, ko: 북항 친수공원 }
    - name: { en: Asti Hotel, ko: 아스티호텔 }

nampo:
  name: { en: Nampo, ko: 남포 }
  city: { en: Busan, ko: 부산 }
  summary: { en: "Jagalchi, BIFF Square", ko: "자갈치, BIFF광장" }
  aliases: [Nampo-dong, Nampo Station, 남포동, 남포역, 南浦, 南浦洞, ナンポドン]
  landmarks:
    - name: { en: Jagalchi Market, ko: 자갈치시장 }
      aliases: [Chagalchi, 札嘎其, チャガルチ]
    - name: { en: BIFF Square, ko: BIFF광장 }
    - name: { en: Gukje Market, ko: 국제시장 }
      aliases: [Kukje Market]
    - name: { en: Busan Tower, ko: 부산타워 }
    - name: { en: Yongdusan Park, ko: 용두산공원 }
    - name: { en: Gwangbok-ro, ko: 광복로 }
    - name: { en: Bupyeong Kkangtong Market, ko: 부평깡통시장 }
    - name: { en: Bosu-dong Book Street, ko: 보수동 책방골목 }
