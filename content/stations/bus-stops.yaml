# Positions: seoul-bus-stop-positions and national-bus-stop-positions. English names are translations.

stop-icn-t2:
  name: { en: Terminal 2, ko: 제2터미널 }
  kind: bus_stop
  position: [37.46931, 126.43485]
  hub: icn-t2

stop-icn-t1:
  name: { en: Terminal 1, ko: 제1터미널 }
  kind: bus_stop
  position: [37.44914, 126.45306]
  isApproximate: true
  hub: icn-t1

stop-gimpo:
  name: { en: Gimpo Airport, ko: 김포공항 }
  kind: bus_stop
  position: [37.56584, 126.80077]
  isApproximate: true

stop-gimhae:
  name: { en: Gimhae Airport, ko: 김해공항 }
  kind: bus_stop
  position: [35.17331, 128.94759]
  hub: pus

stop-hangang-bridge-north-end:
  name: { en: Hangang Bridge north end / LG U+, ko: 한강대교북단·LG유플러스 }
  kind: bus_stop
  position: [37.52405, 126.96312]

stop-sinyongsan:
  name: { en: Sinyongsan Stn, ko: 신용산역 }
  kind: bus_stop
  position: [37.52729, 126.96621]

stop-yongsan-post-office:
  name: { en: Yongsan Post Office, ko: 용산우체국 }
  kind: bus_stop
  position: [37.5315, 126.97024]

stop-samgakji:
  name: { en: Samgakji Stn / War Memorial, ko: 삼각지역·전쟁기념관 }
  kind: bus_stop
  position: [37.53518, 126.97369]

stop-sookmyung-womens-univ:
  name: { en: Sookmyung Women's Univ. Stn, ko: 숙대입구역 }
  kind: bus_stop
  position: [37.5433, 126.97254]

stop-galwol-dong:
  name: { en: Galwol-dong, ko: 갈월동 }
  kind: bus_stop
  position: [37.55098, 126.97224]

stop-seoul-square:
  name: { en: Seoul Station, ko: 서울역 }
  kind: bus_stop
  position: [37.55534, 126.97323]

stop-hapjeong:
  name: { en: Hapjeong Stn, ko: 합정역 }
  kind: bus_stop
  position: [37.549, 126.91299]

stop-seogyo-dong:
  name: { en: Seogyo-dong, ko: 서교동 }
  kind: bus_stop
  position: [37.55364, 126.91958]

stop-hongik:
  name: { en: Hongik Univ. Station, ko: 홍대입구역 }
  kind: bus_stop
  position: [37.55633, 126.92341]

stop-mapo-gu-office:
  name: { en: Mapo-gu Office Stn, ko: 마포구청역 }
  kind: bus_stop
  position: [37.56252, 126.90274]

stop-yeonhui-hill-104:
  name: { en: Yeonhui Hill 104 / Gungdong Park, ko: 연희104고지앞·궁동근린공원 }
  kind: bus_stop
  position: [37.56628, 126.92508]

stop-yonsei-univ:
  name: { en: Yonsei Univ., ko: 연세대앞 }
  kind: bus_stop
  position: [37.55996, 126.93534]

stop-ewha-womans-univ-back-gate:
  name: { en: Ewha Womans Univ. back gate, ko: 이대후문 }
  kind: bus_stop
  position: [37.5626, 126.9433]

stop-gyeongbokgung-stn-exit-7:
  name: { en: Gyeongbokgung Stn Exit 7, ko: 경복궁역7번출구 }
  kind: bus_stop
  position: [37.57582, 126.97168]

stop-anguk:
  name: { en: Anguk Station, ko: 안국역 }
  kind: bus_stop
  position: [37.57632, 126.98551]

stop-mapo:
  name: { en: Mapo Stn, ko: 마포역 }
  kind: bus_stop
  position: [37.54095, 126.94797]

stop-gongdeok:
  name: { en: Gongdeok Stn, ko: 공덕역 }
  kind: bus_stop
  position: [37.5436, 126.9509]

stop-ahyeon-dong-community-center:
  name: { en: Ahyeon-dong Community Center, ko: 아현동주민센터 }
  kind: bus_stop
  position: [37.54636, 126.95291]

stop-mapo-police:
  name: { en: Mapo Police Station, ko: 마포경찰서 }
  kind: bus_stop
  position: [37.5502, 126.95521]

stop-ahyeon-elementary-school:
  name: { en: Ahyeon Elementary School, ko: 아현초등학교 }
  kind: bus_stop
  position: [37.55408, 126.9571]

stop-namdaemun-market:
  name: { en: Namdaemun Market, ko: 남대문시장 }
  kind: bus_stop
  position: [37.56097, 126.97873]

stop-ibis-ambassador-hotel:
  name: { en: ibis Ambassador Hotel, ko: 이비스엠버서더호텔 }
  kind: bus_stop
  position: [37.56435, 126.98239]

stop-euljiro-1-ga:
  name: { en: Euljiro 1-ga / Royal Hotel, ko: 을지로입구·로얄호텔 }
  kind: bus_stop
  position: [37.56588, 126.98539]

stop-euljiro-2-ga:
  name: { en: Euljiro 2-ga / Pine Avenue, ko: 을지로2가·파인에비뉴 }
  kind: bus_stop
  position: [37.56607, 126.98867]

stop-euljiro-4-ga:
  name: { en: Euljiro 4-ga / Best Western Kukdo, ko: 을지로4가·베스트웨스턴국도 }
  kind: bus_stop
  position: [37.5664, 126.99685]

stop-jung-gu-office:
  name: { en: Jung-gu Office / Deoksu Middle School, ko: 중구청앞·덕수중학교 }
  kind: bus_stop
  position: [37.56472, 126.99815]

stop-chungmuro:
  name: { en: Chungmuro Stn / Hotel PJ, ko: 충무로역·호텔피제이 }
  kind: bus_stop
  position: [37.56172, 126.99556]

stop-chungmuro-02151:
  name: { en: Chungmuro Stn / Hanok Village / Korea House, ko: 충무로역·한옥마을·한국의집 }
  kind: bus_stop
  position: [37.56125, 126.99178]

stop-myeongdong:
  name: { en: Myeong-dong Station, ko: 명동역 }
  kind: bus_stop
  position: [37.56109, 126.98645]

stop-gubanpo:
  name: { en: Gubanpo Stn / Sehwa High School, ko: 구반포역·세화고등학교 }
  kind: bus_stop
  position: [37.50173, 126.98907]

stop-sinbanpo:
  name: { en: Sinbanpo Stn / Sehwa Girls' Schools, ko: 신반포역·세화여중고 }
  kind: bus_stop
  position: [37.50305, 126.9947]

stop-express-bus-terminal:
  name: { en: Express Bus Terminal, ko: 고속터미널 }
  kind: bus_stop
  position: [37.50584, 127.00392]

stop-banpo-xi-apts:
  name: { en: Banpo Xi Apts, ko: 반포자이아파트 }
  kind: bus_stop
  position: [37.50623, 127.00946]

stop-banpo-mido-apts:
  name: { en: Banpo Mido Apts, ko: 반포미도아파트앞 }
  kind: bus_stop
  position: [37.50183, 127.01166]

stop-sampung-apts:
  name: { en: Sampung Apts, ko: 삼풍아파트 }
  kind: bus_stop
  position: [37.49633, 127.01289]

stop-seoul-natl-univ-of-education-stn-exit-5:
  name: { en: Seoul Nat'l Univ. of Education Stn Exit 5, ko: 교대역5번출구 }
  kind: bus_stop
  position: [37.4938, 127.01474]

stop-provista-hotel:
  name: { en: Provista Hotel / Seocho Yuwon Apts, ko: 프로비스타호텔·서초동유원아파트 }
  kind: bus_stop
  position: [37.49543, 127.01998]

stop-gangnam:
  name: { en: Gangnam Station, ko: 강남역 }
  kind: bus_stop
  position: [37.49837, 127.03011]

stop-samseong:
  name: { en: Samseong Stn / Grand InterContinental, ko: 삼성역·그랜드인터컨티넨탈 }
  kind: bus_stop
  position: [37.50848, 127.061]

stop-coex-city-airport:
  name: { en: COEX City Airport, ko: 코엑스 도심공항 }
  kind: bus_stop
  position: [37.50928, 127.05889]

stop-sungnyemun:
  name: { en: "Sungnyemun / Ramada Hotel & Suites", ko: "숭례문라마다&스위트호텔" }
  kind: bus_stop
  position: [37.56061, 126.97207]

stop-seoul:
  name: { en: Seoul Station, ko: 서울역 }
  kind: bus_stop
  position: [37.55885, 126.97128]

stop-namsan-millennium-hilton:
  name: { en: Namsan Millennium Hilton, ko: 남산밀레니엄힐튼호텔 }
  kind: bus_stop
  position: [37.55547, 126.97598]

stop-yongsan-2-ga-community-center:
  name:
    en: Yongsan 2-ga Community Center / Boseong Girls' Schools
    ko: 용산2가동주민센터·보성여중고
  kind: bus_stop
  position: [37.54625, 126.98576]

stop-yongam-elementary:
  name:
    en: Yongam Elementary / Itaewon 2-dong Community Center
    ko: 용암초등학교·이태원2동주민센터
  kind: bus_stop
  position: [37.54467, 126.99073]

stop-grand-hyatt:
  name: { en: Grand Hyatt, ko: 그랜드하얏트호텔 }
  kind: bus_stop
  position: [37.53983, 126.99737]

stop-beotigogae:
  name: { en: Beotigogae Stn / Namsan Town Apts, ko: 버티고개역·남산타운아파트 }
  kind: bus_stop
  position: [37.54765, 127.00619]

stop-yaksu-stn-exit-7:
  name: { en: Yaksu Stn Exit 7 / Yaksu-dong Community Center, ko: 약수역7번출구·약수동주민센터 }
  kind: bus_stop
  position: [37.55285, 127.0093]

stop-jangchung-arena:
  name: { en: Jangchung Arena, ko: 장충체육관앞 }
  kind: bus_stop
  position: [37.55834, 127.00807]

stop-jangchung-dong:
  name: { en: Jangchung-dong / Summit Hotel, ko: 장충동써미트호텔 }
  kind: bus_stop
  position: [37.56227, 127.00667]

stop-gwanghui-dong:
  name: { en: Gwanghui-dong / The Splaisir Dongdaemun, ko: 광희동더스프라지르서울동대문 }
  kind: bus_stop
  position: [37.56454, 127.00753]

stop-ddp:
  name: { en: Dongdaemun Design Plaza, ko: 동대문디자인플라자 }
  kind: bus_stop
  position: [37.56785, 127.00921]

stop-jamsil-lotte-world:
  name: { en: Jamsil Lotte World, ko: 잠실 롯데월드 }
  kind: bus_stop
  position: [37.51074, 127.10059]

stop-songjeong:
  name: { en: Songjeong Stn, ko: 송정역 }
  kind: bus_stop
  position: [37.56144, 126.8098]

stop-yeomchang:
  name: { en: Yeomchang Stn / Seoul City Gas, ko: 염창역·서울도시가스 }
  kind: bus_stop
  position: [37.54692, 126.87472]

stop-gangnam-express-bus-terminal:
  name: { en: Gangnam Express Bus Terminal, ko: 강남고속버스터미널 }
  kind: bus_stop
  position: [37.50607, 127.00393]

stop-gwanghwamun-four-seasons:
  name: { en: Gwanghwamun Four Seasons, ko: 광화문 포시즌호텔 }
  kind: bus_stop
  position: [37.5699, 126.97213]
  isApproximate: true

stop-seoul-station-exit-4:
  name: { en: Seoul Station, ko: 서울역 }
  kind: bus_stop
  position: [37.558, 126.97363]

stop-euljiro-1-ga-02639:
  name: { en: Euljiro 1-ga Station, ko: 을지로입구역 }
  kind: bus_stop
  position: [37.5658, 126.98031]

stop-seorae-village-entrance:
  name: { en: Seorae Village entrance, ko: 서래마을입구 }
  kind: bus_stop
  position: [37.4999, 126.99847]

stop-coex:
  name: { en: "COEX, Samseong Station", ko: 삼성역 코엑스 }
  kind: bus_stop
  position: [37.51238, 127.06085]
  isApproximate: true

stop-songdo-hillstate-5:
  name: { en: Songdo Hillstate 5, ko: 송도힐스테이트5단지 }
  kind: bus_stop

stop-songdo-central-park:
  name: { en: Songdo Central Park, ko: 송도 센트럴공원 }
  kind: bus_stop

stop-songdo-bridge:
  name: { en: Songdo Bridge, ko: 송도국제교 }
  kind: bus_stop

stop-suwon-station:
  name: { en: Suwon Station, ko: 수원역 }
  kind: bus_stop
  position: [37.26608, 126.99923]
  isApproximate: true

stop-west-suwon:
  name: { en: West Suwon, ko: 서수원 }
  kind: bus_stop

stop-songtan:
  name: { en: Songtan, ko: 송탄 }
  kind: bus_stop

stop-jangdang-dong:
  name: { en: Jangdang-dong, ko: 장당동 }
  kind: bus_stop

stop-pyeongtaek-jije-station:
  name: { en: Pyeongtaek-Jije Station, ko: 평택지제역 }
  kind: bus_stop

stop-north-daejeon-ic:
  name: { en: North Daejeon IC, ko: 북대전IC }
  kind: bus_stop

stop-doryong:
  name: { en: Doryong, ko: 대전도룡 }
  kind: bus_stop

stop-daejeon-government-complex:
  name: { en: Daejeon Government Complex, ko: 대전청사 }
  kind: bus_stop

stop-jangpyeong:
  name: { en: Jangpyeong, ko: 장평 }
  kind: bus_stop

stop-yangyang:
  name: { en: Yangyang, ko: 양양 }
  kind: bus_stop

stop-suncheon:
  name: { en: Suncheon, ko: 순천 }
  kind: bus_stop

stop-seomyeon:
  name: { en: Seomyeon Lotte Hotel, ko: 서면 롯데호텔 }
  kind: bus_stop

stop-haeundae-beach:
  name: { en: Haeundae Beach, ko: 해운대해수욕장 }
  kind: bus_stop

stop-jurye-station:
  name: { en: Jurye Station, ko: 주례역 }
  kind: bus_stop

stop-dong-eui-univ-station:
  name: { en: Dong-Eui Univ. Station, ko: 동의대역 }
  kind: bus_stop
