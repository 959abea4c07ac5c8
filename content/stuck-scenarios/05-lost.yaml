lost:
  type: lost
  title: { en: I am lost, ko: 길을 잃었어요 }
  stepTypes: [walk, transfer, exit]
  phrase: stuck-lost
  actions:
    - en: Stop and read the nearest sign. Note the name of the place, the floor and any exit number.
      ko: 잠시 멈추고 가까운 표지판을 보세요. 장소 이름, 층, 출구 번호를 확인하세요.
    - en: Go to an information desk on 1F, by door 5 or 10. They are open day and night.
      ko: 1층 5번이나 10번 출입구 옆 안내 데스크로 가세요. 밤에도 운영해요.
      hubs: [icn-t1]
    - en: Go to an information desk on 1F, by door 4 or 9. They are open day and night.
      ko: 1층 4번이나 9번 출입구 옆 안내 데스크로 가세요. 밤에도 운영해요.
      hubs: [icn-t2]
    - en: At Seoul Station, AREX stops on B7. Its help desk and the way to Lines 1 and 4 are on B3. KTX is on 2F.
      ko: 서울역 공항철도 승강장은 지하 7층, 고객안내센터와 1·4호선 환승 통로는 지하 3층, KTX는 2층이에요.
      hubs: [seoul-station]
    - en: The Express Bus Terminal has two halls. Follow 호남선 for Jeonju, Gwangju and Yeosu, and 경부선 for Busan and the east coast.
      ko: 고속버스터미널은 두 곳으로 나뉘어요. 전주·광주·여수행은 ‘호남선’, 부산·동해안행은 ‘경부선’을 따라가세요.
      hubs: [express-bus-terminal]
    - en: At Gimpo Airport, the “Subway” signs lead to all trains. It is a long walk, so keep going.
      ko: 김포공항에서는 ‘지하철’ 표지판을 따라가면 모든 열차를 탈 수 있어요. 꽤 머니 계속 걸어가세요.
      hubs: [gmp]
    - en: The light rail station is across the road from international Gate 3 and domestic Gate 1.
      ko: 경전철역은 국제선 3번, 국내선 1번 게이트 길 건너편에 있어요.
      modes: [subway, airport_rail]
      hubs: [pus]
    - en: For a train, follow your line's name and color. For the street, follow the yellow “Way Out” signs.
      ko: 열차를 타려면 노선 이름과 색을, 밖으로 나가려면 노란색 ‘나가는 곳’ 표지판을 따라가세요.
      modes: [subway, airport_rail]
    - en: Follow the “Airport Railroad” signs, then the orange “Express Train” signs.
      ko: ‘공항철도’ 표지판을 따라간 다음 주황색 ‘직통열차’ 표지판을 따라가세요.
      modes: [airport_express]
    - en: Go back to the main hall and find your train number on the departure board.
      ko: 대합실로 돌아가 출발 전광판에서 열차 번호를 찾으세요.
      modes: [train]
    - en: Looking for your bus? Follow the “Bus” signs and show your ticket to staff.
      ko: 버스를 찾고 있다면 ‘버스’ 표지판을 따라가서 직원에게 표를 보여 주세요.
      modes: [airport_bus, intercity_bus]
    - en: Follow the “Taxi” signs to a stand. Show the driver your address in Korean.
      ko: ‘택시’ 표지판을 따라 승강장으로 가세요. 기사님께 한글 주소를 보여 주세요.
      modes: [taxi]
    - en: Show the phrase below to staff, or to a clerk in a convenience store.
      ko: 직원이나 편의점 점원에게 아래 문장을 보여 주세요.
    - en: Still lost? Call 1330 and pass the phone to someone nearby. The hotline can interpret.
      ko: 그래도 모르겠으면 1330에 전화해 주변 사람을 바꿔 주세요. 통역을 받을 수 있어요.
  sources:
    [
      nadri-airport-guide,
      nadri-subway-guide,
      nadri-city-guides,
      oneload-transit-notes,
      horang-transit-guide,
      korea-experience-gimhae-airport,
      guide-h-gimpo,
    ]
