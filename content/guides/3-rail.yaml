rail:
  topic: rail
  title: { en: KTX and SRT, ko: KTX와 SRT }
  summary: { en: Book a seat with a foreign card, ko: 해외 카드로 좌석 예매하기 }
  sections:
    - heading: { en: SRT is now KTX, ko: SRT는 이제 KTX예요 }
      body:
        en: |-
          KTX is Korea's high-speed train. On 1 September 2026 SRT became part of it. The same trains still leave from Suseo Station, under the KTX name.
          Korail now sells every ticket, so you do not need the SRT site or app. Most fares fell on that day, and older guides show higher ones.
          These fares are for one adult in standard class, one way.
        ko: |-
          KTX는 한국의 고속열차예요. 2026년 9월 1일에 SRT가 KTX로 통합됐어요. 같은 열차가 KTX라는 이름으로 여전히 수서역에서 출발해요.
          이제 모든 표를 코레일에서 팔기 때문에 SRT 사이트나 앱은 필요 없어요. 통합하면서 운임도 대부분 내려, 예전 안내에는 더 비싸게 나와 있어요.
          운임은 어른 1명, 일반실 편도 기준이에요.
      ranges:
        - label: { en: Seoul to Busan, ko: 서울에서 부산까지 }
          fare: ktx-seoul-busan
        - label: { en: "Seoul to Busan, ride time", ko: 서울에서 부산까지 소요 시간 }
          leg: ktx-seoul-busan
        - label: { en: Suseo to Busan, ko: 수서에서 부산까지 }
          fare: ktx-suseo-busan
        - label: { en: Seoul to Gyeongju, ko: 서울에서 경주까지 }
          fare: ktx-seoul-gyeongju
        - label: { en: Seoul to Gangneung, ko: 서울에서 강릉까지 }
          fare: ktx-seoul-gangneung

    - heading: { en: Check which station, ko: 출발역을 확인하세요 }
      body:
        en: |-
          Seoul Station has trains to Busan, Daegu, Daejeon, Gyeongju and Gangneung. The airport train ends here.
          Yongsan has most trains to Jeonju, Gwangju and Yeosu. Take Line 1 from Seoul Station.
          Suseo is in the southeast, handy for Gangnam and Jamsil. It is about an hour from Seoul Station by subway.
          One search can mix trains from different stations. Read the departure station before you pay.
        ko: |-
          서울역에서는 부산, 대구, 대전, 경주, 강릉행 열차가 출발해요. 공항철도의 종착역이기도 해요.
          전주, 광주, 여수행은 대부분 용산역에서 출발해요. 서울역에서 1호선을 타세요.
          수서역은 서울 동남쪽에 있어 강남과 잠실에서 가까워요. 서울역에서는 지하철로 한 시간쯤 걸려요.
          검색 결과에는 여러 역의 열차가 섞여 나올 수 있어요. 결제 전에 출발역을 확인하세요.

    - heading: { en: Book online, ko: 온라인으로 예매하기 }
      body:
        en: |-
          Use Korail's English site or the Korail+ app. For foreign visitors, sales open two months ahead, at 07:00 Korea time.
          The English site takes foreign cards, but some fail. After an error, look under MY TICKET before you pay again.
          Keep the email and password that you enter. You need them to open your ticket, and a screenshot or receipt is not a ticket.
        ko: |-
          코레일 영문 사이트나 코레일+ 앱을 이용하세요. 외국인 여행객은 두 달 전 한국 시각 07:00부터 예매할 수 있어요.
          영문 사이트는 해외 카드를 받지만 안 되는 카드도 있어요. 오류가 나면 다시 결제하기 전에 MY TICKET을 확인하세요.
          입력한 이메일과 비밀번호를 기억해 두세요. 승차권을 열 때 필요해요. 캡처 화면이나 영수증은 승차권이 아니에요.
      bookingSources: [korail-booking]

    - heading: { en: Buy at the station, ko: 역에서 사기 }
      body:
        en: |-
          Go to the staffed counter, signed 표사는 곳. It takes foreign cards. Many ticket machines take only Korean cards.
          Seoul Station has a counter for foreign visitors, with translation.
        ko: |-
          ‘표사는 곳’이라고 적힌 매표소로 가세요. 해외 카드를 받아요. 발매기는 국내 카드만 되는 경우가 많아요.
          서울역에는 통역을 지원하는 외국인 우선 창구가 있어요.
      phrases: [earliest-ticket, seats-together]

    - heading: { en: Board with your bags, ko: 짐을 들고 타기 }
      body:
        en: |-
          There is no ticket gate. Find your train number on the board, then go to your platform (타는 곳), car (호차) and seat (좌석).
          You may bring two bags that you can lift yourself. Big ones go on the racks between the cars, small ones overhead.
          Do not board without a ticket. You pay double, even if you tell the crew first.
        ko: |-
          개찰구는 없어요. 전광판에서 열차 번호를 찾은 뒤 타는 곳, 호차, 좌석 순서로 찾아가세요.
          직접 들 수 있는 짐을 두 개까지 가져갈 수 있어요. 큰 짐은 객차 사이 보관대에, 작은 짐은 선반에 두세요.
          표 없이 타지 마세요. 승무원에게 먼저 말해도 운임의 두 배를 내요.
      phrases: [train-matches-ticket]

    - heading: { en: If it is sold out, ko: 매진됐다면 }
      body:
        en: |-
          Friday evening, Saturday morning and Sunday evening sell out first. Book well ahead for Seollal (6–9 February 2027) and Chuseok (14–16 September 2027).
          Ask at the counter for a standing ticket, and search again for returned seats. Trains from Suseo or an express bus may still have room.
        ko: |-
          금요일 저녁, 토요일 오전, 일요일 저녁 열차가 먼저 매진돼요. 설 연휴(2027년 2월 6~9일)와 추석 연휴(2027년 9월 14~16일)에는 일찍 예매하세요.
          매표소에서 입석을 문의하고 취소표가 나왔는지 다시 조회해 보세요. 수서역 출발 열차나 고속버스에는 자리가 있을 수 있어요.
      phrases: [stuck-standing-ticket]

    - heading: { en: Changes and refunds, ko: 변경과 환불 }
      body:
        en: |-
          If your plans move, ask for a change before you cancel. An early change can be free.
          Refund fees rise as departure nears, and are higher from Friday to Sunday and on holidays.
          Missed the train? Go to the counter at once for a partial refund. After the train's arrival time you get nothing back.
        ko: |-
          일정이 바뀌면 취소하기 전에 변경부터 알아보세요. 일찍 바꾸면 수수료가 없을 수 있어요.
          환불 위약금은 출발이 가까울수록 오르고, 금~일요일과 공휴일에는 더 비싸요.
          열차를 놓쳤다면 바로 매표소에서 일부를 환불받으세요. 열차 도착 시각이 지나면 환불되지 않아요.
      phrases: [change-ticket]

    - heading: { en: "Is the Korail Pass worth it?", ko: "코레일패스, 살 만할까요?" }
      body:
        en: |-
          Only for many long rides. Even the smallest pass costs more than a round trip from Seoul to Busan.
          You choose your travel days within 10 days. Reserve a seat for each train, and carry your passport.
          It does not cover subways. Ask Korail before you use it on a train from Suseo.
        ko: |-
          장거리를 여러 번 탈 때만 이득이에요. 가장 싼 패스도 서울~부산 왕복 운임보다 비싸요.
          10일 안에서 이용할 날을 골라요. 열차마다 좌석을 따로 예약하고 여권을 가지고 다니세요.
          지하철에서는 못 써요. 수서역 출발 열차에 쓰려면 코레일에 먼저 확인하세요.
      ranges:
        - label: { en: 2 travel days, ko: 선택 2일권 }
          fare: korail-pass-2-days
        - label: { en: 3 travel days, ko: 선택 3일권 }
          fare: korail-pass-3-days
        - label: { en: 4 travel days, ko: 선택 4일권 }
          fare: korail-pass-4-days
        - label: { en: 5 travel days, ko: 선택 5일권 }
          fare: korail-pass-5-days
  figureSources: [go2busan-ktx-booking, epickor-srt-merger, korea-experience-holidays]
  sources:
    [
      korea-experience-ktx-booking,
      korea-experience-seoul-or-yongsan,
      ibs-suseo-trains,
      joongang-foreigner-counter,
      segye-fare-penalty,
      kukmin-ticket-rules,
    ]
