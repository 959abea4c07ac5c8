# Real places with no route. The filter answers "Not covered yet" for them instead of correcting
# the query to a covered place with a similar spelling (Cheongju to Gyeongju).

# Jeju
jeju:
  name: { en: Jeju, ko: 제주 }
  aliases:
    [
      Cheju,
      Jeju Island,
      Jeju-do,
      Cheju-do,
      Jeju City,
      Jeju Airport,
      제주도,
      제주시,
      제주공항,
      济州,
      济州岛,
      濟州,
      済州,
      済州島,
      チェジュ,
    ]
seogwipo:
  name: { en: Seogwipo, ko: 서귀포 }
  aliases: [Sogwipo, 西归浦]
jungmun:
  name: { en: Jungmun, ko: 중문 }
seongsan-ilchulbong:
  name: { en: Seongsan Ilchulbong, ko: 성산일출봉 }
  aliases: [Seongsan]
hallasan:
  name: { en: Hallasan, ko: 한라산 }
udo:
  name: { en: Udo, ko: 우도 }
aewol:
  name: { en: Aewol, ko: 애월 }

# Seoul
sangdo:
  name: { en: Sangdo, ko: 상도 }
sindang:
  name: { en: Sindang, ko: 신당 }
mullae:
  name: { en: Mullae, ko: 문래 }
banpo:
  name: { en: Banpo, ko: 반포 }
daechi:
  name: { en: Daechi, ko: 대치 }
olympic-park:
  name: { en: Olympic Park, ko: 올림픽공원 }
war-memorial:
  name: { en: War Memorial, ko: 전쟁기념관 }
national-museum-of-korea:
  name: { en: National Museum of Korea, ko: 국립중앙박물관 }
yeouido:
  name: { en: Yeouido, ko: 여의도 }
  aliases: [Yoido, Youido, 汝矣岛, 汝矣島]
seongsu:
  name: { en: Seongsu, ko: 성수 }
  aliases: [Seongsu-dong, Songsu, Sungsu, 성수동, 圣水洞, 聖水]
seoul-forest:
  name: { en: Seoul Forest, ko: 서울숲 }
sinchon:
  name: { en: Sinchon, ko: 신촌 }
  aliases: [Shinchon, 新村]
ewha:
  name: { en: Ewha, ko: 이대 }
  aliases: [Edae, Ewha Womans University, 이화여대]
yongsan:
  name: { en: Yongsan, ko: 용산 }
  aliases: [Yongsan Station, 용산역, 龙山, 龍山]
mapo:
  name: { en: Mapo, ko: 마포 }
gongdeok:
  name: { en: Gongdeok, ko: 공덕 }
  aliases: [Kongdok]
apgujeong:
  name: { en: Apgujeong, ko: 압구정 }
  aliases: [Apkujong, 狎鸥亭, 狎鴎亭]
cheongdam:
  name: { en: Cheongdam, ko: 청담 }
  aliases: [Chungdam, 청담동]
konkuk-university:
  name: { en: Konkuk University, ko: 건대 }
  aliases: [Kondae, Geondae, 건대입구]
daehangno:
  name: { en: Daehangno, ko: 대학로 }
  aliases: [Daehakro, Hyehwa, 혜화]
cheongnyangni:
  name: { en: Cheongnyangni, ko: 청량리 }
  aliases: [Cheongryangri]
wangsimni:
  name: { en: Wangsimni, ko: 왕십리 }
yeongdeungpo:
  name: { en: Yeongdeungpo, ko: 영등포 }
  aliases: [Yongdungpo]
guro:
  name: { en: Guro, ko: 구로 }
  aliases: [Kuro]
gasan:
  name: { en: Gasan, ko: 가산 }
sindorim:
  name: { en: Sindorim, ko: 신도림 }
sillim:
  name: { en: Sillim, ko: 신림 }
sadang:
  name: { en: Sadang, ko: 사당 }
noryangjin:
  name: { en: Noryangjin, ko: 노량진 }
mok-dong:
  name: { en: Mok-dong, ko: 목동 }
magok:
  name: { en: Magok, ko: 마곡 }
digital-media-city:
  name: { en: Digital Media City, ko: 디지털미디어시티 }
  aliases: [DMC, Sangam, 상암]
gangbuk:
  name: { en: Gangbuk, ko: 강북 }
  aliases: [Kangbuk]
gangdong:
  name: { en: Gangdong, ko: 강동 }
  aliases: [Kangdong]
gangseo:
  name: { en: Gangseo, ko: 강서 }
  aliases: [Kangso]
gangbyeon:
  name: { en: Gangbyeon, ko: 강변 }
gwangjin:
  name: { en: Gwangjin, ko: 광진 }
  aliases: [Kwangjin]
gwanak:
  name: { en: Gwanak, ko: 관악 }
seoul-national-university:
  name: { en: Seoul National University, ko: 서울대학교 }
  aliases: [SNU, 서울대]
seodaemun:
  name: { en: Seodaemun, ko: 서대문 }
  aliases: [Sodaemun]
seongbuk:
  name: { en: Seongbuk, ko: 성북 }
seongdong:
  name: { en: Seongdong, ko: 성동 }
  aliases: [Songdong]
dongjak:
  name: { en: Dongjak, ko: 동작 }
jungnang:
  name: { en: Jungnang, ko: 중랑 }
nowon:
  name: { en: Nowon, ko: 노원 }
dobong:
  name: { en: Dobong, ko: 도봉 }
eunpyeong:
  name: { en: Eunpyeong, ko: 은평 }
bukhansan:
  name: { en: Bukhansan, ko: 북한산 }
suseo:
  name: { en: Suseo, ko: 수서 }
yangjae:
  name: { en: Yangjae, ko: 양재 }

# Incheon
incheon-chinatown:
  name: { en: Incheon Chinatown, ko: 인천 차이나타운 }
wolmido:
  name: { en: Wolmido, ko: 월미도 }
bupyeong:
  name: { en: Bupyeong, ko: 부평 }
  aliases: [Pupyong]
ganghwa:
  name: { en: Ganghwa, ko: 강화 }
  aliases: [Kanghwa, Ganghwado, 강화도]
yeongjong:
  name: { en: Yeongjong, ko: 영종 }
  aliases: [Yeongjongdo, 영종도]
cheongna:
  name: { en: Cheongna, ko: 청라 }
muuido:
  name: { en: Muuido, ko: 무의도 }

# Gyeonggi
gyeonggi:
  name: { en: Gyeonggi, ko: 경기도 }
gwangju-gyeonggi:
  name: { en: Gwangju (Gyeonggi), ko: 경기 광주 }
  aliases: [Gyeonggi Gwangju, Gwangju Gyeonggi, 경기도 광주]
gwangmyeong:
  name: { en: Gwangmyeong, ko: 광명 }
  aliases: [Kwangmyong]
paju:
  name: { en: Paju, ko: 파주 }
  aliases: [坡州]
dmz:
  name: { en: DMZ, ko: 비무장지대 }
  aliases: [Imjingak, Panmunjom, JSA, 임진각, 판문점]
yeoju:
  name: { en: Yeoju, ko: 여주 }
  aliases: [Yoju]
yangju:
  name: { en: Yangju, ko: 양주 }
namyangju:
  name: { en: Namyangju, ko: 남양주 }
icheon:
  name: { en: Icheon, ko: 이천 }
  aliases: [Ichon]
pocheon:
  name: { en: Pocheon, ko: 포천 }
  aliases: [Pochon]
bucheon:
  name: { en: Bucheon, ko: 부천 }
  aliases: [Puchon]
gwacheon:
  name: { en: Gwacheon, ko: 과천 }
  aliases: [Kwachon]
yeoncheon:
  name: { en: Yeoncheon, ko: 연천 }
  aliases: [Yonchon]
dongducheon:
  name: { en: Dongducheon, ko: 동두천 }
  aliases: [Tongduchon, Camp Casey]
uijeongbu:
  name: { en: Uijeongbu, ko: 의정부 }
  aliases: [Uijongbu]
goyang:
  name: { en: Goyang, ko: 고양 }
  aliases: [Koyang]
ilsan:
  name: { en: Ilsan, ko: 일산 }
  aliases: [KINTEX, 킨텍스]
seongnam:
  name: { en: Seongnam, ko: 성남 }
  aliases: [Songnam, Sungnam]
bundang:
  name: { en: Bundang, ko: 분당 }
  aliases: [Pundang]
pangyo:
  name: { en: Pangyo, ko: 판교 }
yongin:
  name: { en: Yongin, ko: 용인 }
everland:
  name: { en: Everland, ko: 에버랜드 }
  aliases: [爱宝乐园]
korean-folk-village:
  name: { en: Korean Folk Village, ko: 한국민속촌 }
dongtan:
  name: { en: Dongtan, ko: 동탄 }
hwaseong-city:
  name: { en: Hwaseong City, ko: 화성시 }
  aliases: [Hwaseong-si]
osan-city:
  name: { en: Osan City, ko: 오산시 }
  aliases: [Osan-si]
ansan:
  name: { en: Ansan, ko: 안산 }
anyang:
  name: { en: Anyang, ko: 안양 }
anseong:
  name: { en: Anseong, ko: 안성 }
  aliases: [Ansong]
siheung:
  name: { en: Siheung, ko: 시흥 }
gunpo:
  name: { en: Gunpo, ko: 군포 }
  aliases: [Kunpo]
uiwang:
  name: { en: Uiwang, ko: 의왕 }
hanam:
  name: { en: Hanam, ko: 하남 }
guri:
  name: { en: Guri, ko: 구리 }
  aliases: [Kuri]
gapyeong:
  name: { en: Gapyeong, ko: 가평 }
  aliases: [Kapyong, 加平]
yangpyeong:
  name: { en: Yangpyeong, ko: 양평 }
  aliases: [Yangpyong]
cheongpyeong:
  name: { en: Cheongpyeong, ko: 청평 }

# Gangwon
gangwon:
  name: { en: Gangwon, ko: 강원도 }
nami-island:
  name: { en: Nami Island, ko: 남이섬 }
  aliases: [Nami, Namiseom, 南怡岛, 南怡島]
pyeongchang:
  name: { en: Pyeongchang, ko: 평창 }
  aliases: [Pyongchang, Pyungchang, 平昌]
yongpyong-resort:
  name: { en: Yongpyong Resort, ko: 용평리조트 }
  aliases: [Yongpyong, Yongpyeong]
alpensia:
  name: { en: Alpensia, ko: 알펜시아 }
vivaldi-park:
  name: { en: Vivaldi Park, ko: 비발디파크 }
high1-resort:
  name: { en: High1 Resort, ko: 하이원리조트 }
  aliases: [High1]
wonju:
  name: { en: Wonju, ko: 원주 }
yangyang:
  name: { en: Yangyang, ko: 양양 }
donghae:
  name: { en: Donghae, ko: 동해 }
  aliases: [Tonghae]
samcheok:
  name: { en: Samcheok, ko: 삼척 }
  aliases: [Samchok]
taebaek:
  name: { en: Taebaek, ko: 태백 }
jeongseon:
  name: { en: Jeongseon, ko: 정선 }
  aliases: [Chongson]
yeongwol:
  name: { en: Yeongwol, ko: 영월 }
  aliases: [Yongwol]
hongcheon:
  name: { en: Hongcheon, ko: 홍천 }
  aliases: [Hongchon]
hoengseong:
  name: { en: Hoengseong, ko: 횡성 }
hwacheon:
  name: { en: Hwacheon, ko: 화천 }
  aliases: [Hwachon]
cheorwon:
  name: { en: Cheorwon, ko: 철원 }
  aliases: [Chorwon]
yanggu:
  name: { en: Yanggu, ko: 양구 }
inje:
  name: { en: Inje, ko: 인제 }
goseong:
  name: { en: Goseong, ko: 고성 }
  aliases: [Kosong]

# Chungcheong
boeun:
  name: { en: Boeun, ko: 보은 }
cheongju:
  name: { en: Cheongju, ko: 청주 }
  aliases: [Chongju, Cheongju Airport, 清州]
chungju:
  name: { en: Chungju, ko: 충주 }
  aliases: [忠州]
gongju:
  name: { en: Gongju, ko: 공주 }
  aliases: [Kongju, 公州]
sejong:
  name: { en: Sejong, ko: 세종 }
  aliases: [Sejong City, 세종시]
cheonan:
  name: { en: Cheonan, ko: 천안 }
  aliases: [Chonan]
asan:
  name: { en: Asan, ko: 아산 }
  aliases: [Onyang]
jecheon:
  name: { en: Jecheon, ko: 제천 }
  aliases: [Chechon]
jincheon:
  name: { en: Jincheon, ko: 진천 }
  aliases: [Chinchon]
okcheon:
  name: { en: Okcheon, ko: 옥천 }
  aliases: [Okchon]
seocheon:
  name: { en: Seocheon, ko: 서천 }
danyang:
  name: { en: Danyang, ko: 단양 }
  aliases: [Tanyang]
yeongdong:
  name: { en: Yeongdong, ko: 영동 }
  aliases: [Yongdong]
buyeo:
  name: { en: Buyeo, ko: 부여 }
  aliases: [Puyo]
boryeong:
  name: { en: Boryeong, ko: 보령 }
  aliases: [Poryong]
daecheon:
  name: { en: Daecheon, ko: 대천 }
  aliases: [Taechon, Daecheon Beach]
nonsan:
  name: { en: Nonsan, ko: 논산 }
seosan:
  name: { en: Seosan, ko: 서산 }
  aliases: [Sosan]
yesan:
  name: { en: Yesan, ko: 예산 }
dangjin:
  name: { en: Dangjin, ko: 당진 }
  aliases: [Tangjin]
taean:
  name: { en: Taean, ko: 태안 }
hongseong:
  name: { en: Hongseong, ko: 홍성 }
geumsan:
  name: { en: Geumsan, ko: 금산 }
  aliases: [Kumsan]
goesan:
  name: { en: Goesan, ko: 괴산 }

# Jeolla
jangheung:
  name: { en: Jangheung, ko: 장흥 }
goheung:
  name: { en: Goheung, ko: 고흥 }
hwasun:
  name: { en: Hwasun, ko: 화순 }
jinan:
  name: { en: Jinan, ko: 진안 }
hampyeong:
  name: { en: Hampyeong, ko: 함평 }
gunsan:
  name: { en: Gunsan, ko: 군산 }
  aliases: [Kunsan]
iksan:
  name: { en: Iksan, ko: 익산 }
wanju:
  name: { en: Wanju, ko: 완주 }
muju:
  name: { en: Muju, ko: 무주 }
buan:
  name: { en: Buan, ko: 부안 }
  aliases: [Puan]
muan:
  name: { en: Muan, ko: 무안 }
gimje:
  name: { en: Gimje, ko: 김제 }
  aliases: [Kimje]
jeongeup:
  name: { en: Jeongeup, ko: 정읍 }
  aliases: [Chongup]
namwon:
  name: { en: Namwon, ko: 남원 }
sunchang:
  name: { en: Sunchang, ko: 순창 }
gochang:
  name: { en: Gochang, ko: 고창 }
  aliases: [Kochang]
jangsu:
  name: { en: Jangsu, ko: 장수 }
naju:
  name: { en: Naju, ko: 나주 }
mokpo:
  name: { en: Mokpo, ko: 목포 }
  aliases: [木浦]
suncheon:
  name: { en: Suncheon, ko: 순천 }
  aliases: [Sunchon, Suncheon Bay, 顺天, 順天]
gwangyang:
  name: { en: Gwangyang, ko: 광양 }
  aliases: [Kwangyang]
gangjin:
  name: { en: Gangjin, ko: 강진 }
  aliases: [Kangjin]
damyang:
  name: { en: Damyang, ko: 담양 }
  aliases: [Tamyang]
boseong:
  name: { en: Boseong, ko: 보성 }
  aliases: [Posong]
gurye:
  name: { en: Gurye, ko: 구례 }
  aliases: [Kurye]
gokseong:
  name: { en: Gokseong, ko: 곡성 }
haenam:
  name: { en: Haenam, ko: 해남 }
yeongam:
  name: { en: Yeongam, ko: 영암 }
wando:
  name: { en: Wando, ko: 완도 }
jindo:
  name: { en: Jindo, ko: 진도 }
  aliases: [Chindo]
hongdo:
  name: { en: Hongdo, ko: 홍도 }
sinan:
  name: { en: Sinan, ko: 신안 }
  aliases: [Shinan, Purple Island]
jirisan:
  name: { en: Jirisan, ko: 지리산 }
  aliases: [Chirisan]

# Gyeongsang
haman:
  name: { en: Haman, ko: 함안 }
hamyang:
  name: { en: Hamyang, ko: 함양 }
uiseong:
  name: { en: Uiseong, ko: 의성 }
andong:
  name: { en: Andong, ko: 안동 }
  aliases: [Hahoe, Hahoe Village, 하회마을, 安东, 安東]
ulsan:
  name: { en: Ulsan, ko: 울산 }
  aliases: [蔚山]
ulju:
  name: { en: Ulju, ko: 울주 }
pohang:
  name: { en: Pohang, ko: 포항 }
  aliases: [浦项, 浦項]
jinju:
  name: { en: Jinju, ko: 진주 }
  aliases: [Chinju, 晋州]
sangju:
  name: { en: Sangju, ko: 상주 }
seongju:
  name: { en: Seongju, ko: 성주 }
  aliases: [Songju]
yeongju:
  name: { en: Yeongju, ko: 영주 }
  aliases: [Yongju]
gyeongsan:
  name: { en: Gyeongsan, ko: 경산 }
  aliases: [Kyongsan]
gumi:
  name: { en: Gumi, ko: 구미 }
  aliases: [Kumi]
gimcheon:
  name: { en: Gimcheon, ko: 김천 }
  aliases: [Kimchon]
yeongcheon:
  name: { en: Yeongcheon, ko: 영천 }
  aliases: [Yongchon]
yecheon:
  name: { en: Yecheon, ko: 예천 }
mungyeong:
  name: { en: Mungyeong, ko: 문경 }
  aliases: [Mungyong]
cheongdo:
  name: { en: Cheongdo, ko: 청도 }
  aliases: [Chongdo]
cheongsong:
  name: { en: Cheongsong, ko: 청송 }
yeongdeok:
  name: { en: Yeongdeok, ko: 영덕 }
  aliases: [Yongdok]
uljin:
  name: { en: Uljin, ko: 울진 }
ulleungdo:
  name: { en: Ulleungdo, ko: 울릉도 }
  aliases: [Ullungdo]
dokdo:
  name: { en: Dokdo, ko: 독도 }
  aliases: [Tokto]
changwon:
  name: { en: Changwon, ko: 창원 }
masan:
  name: { en: Masan, ko: 마산 }
jinhae:
  name: { en: Jinhae, ko: 진해 }
  aliases: [Chinhae]
gimhae:
  name: { en: Gimhae, ko: 김해 }
  aliases: [Kimhae]
yangsan:
  name: { en: Yangsan, ko: 양산 }
miryang:
  name: { en: Miryang, ko: 밀양 }
  aliases: [Milyang]
tongyeong:
  name: { en: Tongyeong, ko: 통영 }
  aliases: [Tongyong]
geoje:
  name: { en: Geoje, ko: 거제 }
  aliases: [Koje, Geojedo, 거제도]
sacheon:
  name: { en: Sacheon, ko: 사천 }
  aliases: [Sachon]
namhae:
  name: { en: Namhae, ko: 남해 }
hadong:
  name: { en: Hadong, ko: 하동 }
hapcheon:
  name: { en: Hapcheon, ko: 합천 }
  aliases: [Haeinsa, 해인사]
sancheong:
  name: { en: Sancheong, ko: 산청 }
geochang:
  name: { en: Geochang, ko: 거창 }
changnyeong:
  name: { en: Changnyeong, ko: 창녕 }
