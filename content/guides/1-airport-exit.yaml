airport-exit:
  topic: airport_exit
  title: { en: Airport exit, ko: 공항에서 나가기 }
  summary: { en: From baggage claim to your first ride, ko: 짐을 찾고 차에 오르기까지 }
  sections:
    - heading: { en: Choose by where you sleep, ko: 숙소 위치로 고르세요 }
      body:
        en: |-
          Near Seoul Station, or going on by KTX: take the Express train.
          In Hongdae, or on a budget: take the All-Stop train.
          In Myeongdong or Gangnam with big bags: take the airport bus.
          Four people: a taxi can cost little more than the bus.
        ko: |-
          서울역 근처에 묵거나 KTX로 갈아탄다면 직통열차를 타세요.
          홍대에 묵거나 교통비를 아끼려면 일반열차를 타세요.
          큰 짐을 들고 명동이나 강남에 간다면 공항버스를 타세요.
          네 명이라면 택시도 버스와 요금 차이가 크지 않아요.
      ranges:
        - label: { en: Express to Seoul Station, ko: 서울역행 직통열차 }
          fare: arex-express
        - label: { en: "All-Stop, Terminal 1 to Seoul Station", ko: 제1터미널발 서울역행 일반열차 }
          fare: all-stop-icn-t1-seoul-station
        - label: { en: Bus 6015 to Myeongdong, ko: 명동행 6015번 버스 }
          fare: bus-6015
        - label: { en: "Flat-fare taxi to Myeongdong, per car", ko: 명동행 정액 택시(1대) }
          fare: international-taxi-zone-c

    - heading: { en: Before you leave the hall, ko: 입국장을 나서기 전에 }
      body:
        en: |-
          At Incheon Airport you come out on 1F. Check the signs for your terminal: Korean Air, Asiana and Delta use Terminal 2, and most foreign airlines use Terminal 1.
          Get a little cash at an ATM or exchange desk on 1F. You need it to top up a transit card.
          Save your hotel's address in Korean under My stay, so that you can show it to a driver.
        ko: |-
          인천공항 입국장은 1층이에요. 표지판에서 터미널을 확인하세요. 대한항공, 아시아나항공, 델타항공은 제2터미널, 대부분의 외국 항공사는 제1터미널을 써요.
          1층 ATM이나 환전소에서 현금을 조금 마련하세요. 교통카드를 충전할 때 필요해요.
          기사님께 보여 줄 수 있도록 ‘내 숙소’에 한글 주소를 저장해 두세요.
      ranges:
        - label: { en: From landing to the hall, ko: 착륙부터 입국장까지 }
          minutes: [60, 120]
          sources: [nadri-airport-guide]
      phrases: [find-global-atm]

    - heading: { en: "The train: orange or blue", ko: "공항철도: 주황색과 파란색" }
      body:
        en: |-
          Follow the Airport Railroad (AREX) signs down to B1. There are two trains, each with its own gates.
          Orange is the Express. You get a reserved seat, and its only stop in the city is Seoul Station. Its machines and website take foreign cards.
          Blue is the All-Stop. It works like a subway and also stops at Gimpo Airport and Hongik Univ. Use a transit card or a single ticket.
        ko: |-
          ‘공항철도’ 표지판을 따라 지하 1층으로 내려가세요. 열차는 두 종류이고 개찰구도 달라요.
          주황색은 직통열차예요. 지정석이고 시내에서는 서울역에만 서요. 발매기와 웹사이트에서 해외 카드를 쓸 수 있어요.
          파란색은 일반열차예요. 지하철처럼 타고, 김포공항과 홍대입구에도 서요. 교통카드나 1회용 교통카드를 쓰세요.
      ranges:
        # Each range spans Terminal 1 to Terminal 2.
        - label: { en: Express to Seoul Station, ko: 서울역행 직통열차 }
          minutes: [43, 51]
          sources: [nadri-airport-guide]
        - label: { en: All-Stop to Seoul Station, ko: 서울역행 일반열차 }
          minutes: [59, 66]
          sources: [nadri-airport-guide]
      phrases: [find-airport-railroad]
      bookingSources: [arex-booking]

    - heading: { en: "The bus: ticket first", ko: "공항버스: 표부터 사세요" }
      body:
        en: |-
          Buy a ticket before you go to the bus: on 1F at Terminal 1, on B1 at Terminal 2. To pay cash, use the counter.
          The ticket shows your bay and departure time. Go by the bus number, because route names can differ between signs.
          Staff load up to two suitcases each, of 28 inches or less. Keep the tag to get them back.
        ko: |-
          버스를 타러 가기 전에 표를 사세요. 제1터미널은 1층, 제2터미널은 지하 1층이에요. 현금은 매표소에서 받아요.
          표에 승차장과 출발 시각이 적혀 있어요. 노선 이름은 표지판마다 다를 수 있으니 버스 번호를 보세요.
          짐은 1인당 28인치 이하 두 개까지 직원이 실어 줘요. 찾을 때 필요하니 수하물표를 보관하세요.
      ranges:
        - label: { en: Terminal 1 to Seoul, ko: 제1터미널에서 서울까지 }
          minutes: [60, 80]
          sources: [nadri-airport-guide]
      phrases: [bus-matches-ticket]

    - heading: { en: "The taxi: use the stands", ko: "택시: 승강장에서 타세요" }
      body:
        en: |-
          Ignore anyone who offers you a ride inside the terminal. Real taxis wait at numbered stands outside 1F.
          Regular taxis to Seoul leave from 6C and 6D at Terminal 1, and 7C at Terminal 2. You pay the meter plus the toll. The meter adds 20% from 22:00 to 04:00, rising to 40% from 23:00 to 02:00.
          International Taxi has flat fares with the toll included. Book online or at its desk, and ask for the total before you get in.
        ko: |-
          터미널 안에서 호객하는 사람은 따라가지 마세요. 정식 택시는 1층 바깥의 번호가 붙은 승강장에 있어요.
          서울행 일반택시는 제1터미널 6C·6D, 제2터미널 7C에서 타요. 미터 요금에 통행료를 더해 내요. 22:00~04:00에는 20%, 그중 23:00~02:00에는 40% 할증이 붙어요.
          인터내셔널 택시는 통행료를 포함한 정액 요금이에요. 온라인이나 데스크에서 예약하고, 타기 전에 총액을 확인하세요.
      ranges:
        - label: { en: "Meter to central Seoul, by day", ko: 서울 도심까지 주간 미터 요금 }
          fare: taxi-central-seoul
        - label: { en: Flat fare to Hongdae, ko: 홍대 정액 요금 }
          fare: international-taxi-zone-b
        - label: { en: Flat fare to Myeongdong, ko: 명동 정액 요금 }
          fare: international-taxi-zone-c
        - label: { en: Flat fare to Gangnam, ko: 강남 정액 요금 }
          fare: international-taxi-zone-d
      phrases: [estimate-taxi-fare]
      bookingSources: [international-taxi-booking]

    - heading: { en: "Landing after 21:00", ko: 밤 9시 이후에 도착한다면 }
      body:
        en: |-
          The last Express leaves Terminal 2 at 22:40 and Terminal 1 at 22:48.
          The last All-Stop to Seoul Station leaves Terminal 2 at 23:32 and Terminal 1 at 23:38. The train after it ends before Hongdae.
          A late train may not meet the subway in Seoul, above all on weekends and holidays. Plan on a taxi for the last part.
          Day buses to Seoul end between about 22:00 and 23:30, depending on the route.
        ko: |-
          직통열차 막차는 제2터미널 22:40, 제1터미널 22:48이에요.
          서울역행 일반열차 막차는 제2터미널 23:32, 제1터미널 23:38이에요. 그다음 열차는 홍대입구까지 가지 않아요.
          늦은 열차를 타면 서울에서 지하철이 끊길 수 있어요. 주말과 공휴일에는 더 일찍 끊기니 마지막 구간은 택시를 생각해 두세요.
          서울행 주간 버스는 노선에 따라 22:00~23:30쯤 끝나요.

    - heading: { en: Night buses, ko: 심야버스 }
      body:
        en: |-
          N6002 goes to Hongdae and Dongdaemun.
          N6701 goes to Seoul Station, Euljiro 1-ga for Myeongdong, and DDP.
          N6703 goes to COEX and Jamsil.
          N6000 goes to the Express Bus Terminal, which is not Gangnam Station.
          No Seoul bus leaves Terminal 1 between 02:10 and 03:40, or Terminal 2 between 01:50 and 03:20. The information desks on 1F stay open all night.
        ko: |-
          N6002번은 홍대와 동대문으로 가요.
          N6701번은 서울역, 을지로입구(명동), DDP로 가요.
          N6703번은 코엑스와 잠실로 가요.
          N6000번은 고속버스터미널로 가요. 강남역에는 가지 않아요.
          제1터미널은 02:10~03:40, 제2터미널은 01:50~03:20 사이에 서울행 버스가 없어요. 1층 안내 데스크는 밤새 운영해요.
      ranges:
        - label: { en: N6002 to Hongdae, ko: 홍대행 N6002번 }
          fare: bus-n6002
        - label: { en: N6701 to Seoul Station, ko: 서울역행 N6701번 }
          fare: bus-n6701
      phrases: [find-night-bus]

    - heading: { en: Going beyond Seoul, ko: 서울 밖으로 간다면 }
      body:
        en: |-
          No KTX leaves from the airport. Take the Express to Seoul Station, or bus 6770 to Gwangmyeong Station, and change there.
          Direct buses go from both terminals to Busan, Daegu, Daejeon, Jeonju and many other cities. Some run only a few times a day, so check the hours before you fly.
        ko: |-
          공항에서 출발하는 KTX는 없어요. 직통열차로 서울역에 가거나 6770번 버스로 광명역에 가서 갈아타세요.
          두 터미널 모두 부산, 대구, 대전, 전주 등으로 바로 가는 버스가 있어요. 하루 몇 편뿐인 노선도 있으니 출발 전에 시간을 확인하세요.
  figureSources: [nadri-airport-guide, concierge-transit-facts, airport-bus-data]
  sources:
    [
      keta-airport-guide,
      airport-curbside-guide,
      koreatrip-limousine-tickets,
      seoul-subway-timetable,
      korail-timetable,
    ]
