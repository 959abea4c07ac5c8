# Subway rides, changes and exits. A change includes the wait for the next train.

walk-to-subway:
  steps:
    walk-to-subway:
      type: walk
      scope: line
      instruction: { en: "Follow the signs to {line}", ko: "{line} 표지판을 따라가세요" }
      checks:
        - {
            en: "Other lines stop here too, so go by the line number",
            ko: 다른 노선도 지나니 노선 번호를 보고 가세요,
          }
      sign: { en: "{line}", ko: "{line}" }
      phrase: way-to-line
      minutes: [5, 10]
      pins: [from, hub]

subway-single-ticket:
  steps:
    buy-single:
      type: buy
      instruction: &buy-single-ticket
        en: Buy a single ticket to {ticketStop}
        ko: "{ticketStop}까지 가는 1회용 교통카드를 사세요"
      checks:
        - &tmoney-check
          en: Skip this if you have a loaded T-money card
          ko: 충전된 티머니가 있으면 건너뛰세요
        - &deposit-check
          en: A {fare:single-ticket-deposit} deposit is added. Get it back at a refund machine after the exit gate
          ko: 보증금 {fare:single-ticket-deposit}이 붙어요. 도착역 환급기에서 돌려받으세요
      sign: { en: Tickets, ko: 표 사는 곳 }
      phrase: single-ticket
      minutes: [2, 5]
      payment: subway-single-ticket
      chargesFare: true

cash-subway-ticket:
  steps:
    buy-single:
      type: buy
      instruction: *buy-single-ticket
      checks:
        - *tmoney-check
        - *deposit-check
      sign: { en: Tickets, ko: 표 사는 곳 }
      phrase: single-ticket
      minutes: [2, 5]
      payment: cash-subway-ticket
      chargesFare: true

subway-gate:
  steps:
    gate:
      type: board
      scope: line
      instruction:
        en: Go through the gates to the {line} platform
        ko: 개찰구를 지나 {line} 승강장으로 가세요
      checks:
        - en: Hold your ticket or card to the reader, and keep it for the exit
          ko: 표나 카드를 단말기에 대세요. 나갈 때도 필요해요
      phrase: way-to-line
      minutes: [3, 10]

subway-train:
  steps:
    ride:
      type: ride
      instruction: { en: "Ride {line} to {to}", ko: "{line|을/를} 타고 {to}까지 가세요" }
      sign: { en: "Toward {toward}", ko: "{toward} 방면", variant: platform }
      phrase: train-to
      pins: [from, to]

change:
  steps:
    change:
      type: transfer
      instruction: { en: "Change to {line}", ko: "{line|으로/로} 갈아타세요" }
      checks:
        - &transfer-gate-tap
          en: At a transfer gate, tap the same card. Do not use an exit gate
          ko: 환승 개찰구에서는 같은 카드를 찍으세요. 출구 개찰구로 나가면 안 돼요
      sign: { en: "Transfer to {line}", ko: "{line} 갈아타는 곳" }
      phrase: change-to
      minutes: [4, 12]
      pins: [from]
  stepFreeNote:
    en: "Subway change: elevators not confirmed."
    ko: "지하철 환승역: 엘리베이터 미확인."

seoul-station-change:
  steps:
    change:
      type: transfer
      scope: line
      instruction:
        en: Go up to B3 and take the passage to {line}
        ko: 지하 3층으로 올라가 {line} 환승 통로로 가세요
      checks:
        - { en: Tap the same card at the transfer gate, ko: 환승 개찰구에 같은 카드를 찍으세요 }
        - en: The exit gate on B3 ends your trip and costs a new fare
          ko: 지하 3층 출구 개찰구로 나가면 요금을 새로 내야 해요
      sign: &transfer-line-1 { en: "Transfer to Line 1, Line 4", ko: 1·4호선 갈아타는 곳 }
      phrase: change-to
      minutes: [10, 18]
      floors: [B7, B3]
      pins: [from]
  stepFreeNote: &seoul-station-elevators
    en: "Seoul Station: elevators to Lines 1 and 4."
    ko: "서울역: 1·4호선까지 엘리베이터 있음."
  sources: [horang-transit-guide]

express-to-subway:
  steps:
    leave-express:
      type: walk
      scope: line
      instruction:
        en: Go up to B3 and leave through the Express gate
        ko: 지하 3층으로 올라가 직통열차 개찰구로 나가세요
      checks:
        - en: The Express ticket ends here. The subway is a new fare
          ko: 직통열차 표는 여기까지예요. 지하철 요금은 따로 내요
      phrase: change-to
      minutes: [4, 7]
      floors: [B7, B3]
    buy-after-express:
      type: buy
      instruction: *buy-single-ticket
      checks:
        - en: The machines are on B3. Skip this if you have a loaded T-money card
          ko: 발매기는 지하 3층에 있어요. 충전된 티머니가 있으면 건너뛰세요
        - *deposit-check
      sign: { en: Tickets, ko: 표 사는 곳 }
      phrase: single-ticket
      minutes: [2, 5]
      payment: arex-single-ticket
      chargesFare: true
    passage:
      type: transfer
      scope: line
      instruction:
        en: Tap in and take the passage to {line}
        ko: 카드를 찍고 {line} 환승 통로로 가세요
      checks:
        - en: "Travelers report: T-money at the orange gate, a single ticket at the blue one"
          ko: 티머니는 주황색, 1회용 카드는 파란색 개찰구에서 된다는 후기가 있어요
      sign: *transfer-line-1
      phrase: change-to
      minutes: [7, 13]
      pins: [from]
  stepFreeNote: *seoul-station-elevators
  sources: [horang-transit-guide, oneload-traveler-reports]

gongdeok-change:
  steps:
    gongdeok-change:
      type: transfer
      scope: line
      instruction: { en: "Change to {line}", ko: "{line|으로/로} 갈아타세요" }
      checks:
        - en: The passage starts by car 6 and is about 270 m long
          ko: 환승 통로는 6호차 쪽에 있고 약 270m예요
        - *transfer-gate-tap
      sign: { en: "Transfer to {line}", ko: "{line} 갈아타는 곳" }
      phrase: change-to
      minutes: [7, 16]
      pins: [from]
  stepFreeNote:
    en: "Gongdeok: transfer elevators not confirmed."
    ko: "공덕역: 환승 엘리베이터 미확인."
  sources: [seoul-metro-transfer-data]

gimpo-change:
  steps:
    change:
      type: transfer
      scope: line
      instruction:
        { en: Cross the platform to Line 9, ko: 같은 승강장 맞은편에서 9호선으로 갈아타세요 }
      checks:
        - { en: Express trains show 급행 on the board, ko: 전광판에서 ‘급행’ 표시를 확인하세요 }
        - en: The express is packed on weekdays from 07:00 to 09:00. With bags, take a local then
          ko: 평일 07:00~09:00에는 급행이 매우 붐벼요. 짐이 있으면 일반열차를 타세요
      sign: { en: Line 9 Express, ko: 9호선 급행 }
      phrase: change-to
      minutes: [2, 12]
      pins: [from]
  stepFreeNote:
    en: "Gimpo Airport: Line 9 is across the same platform."
    ko: "김포공항역: 같은 승강장 맞은편이 9호선."
  sources: [seoul-metro-transfer-data]

station-exit:
  steps:
    exit:
      type: exit
      scope: stop
      instruction:
        en: Tap out and leave by Exit {exit}
        ko: 카드를 찍고 {exit}번 출구로 나가세요
      sign: { en: Way Out, ko: 나가는 곳, variant: exit }
      phrase: way-to-exit
      minutes: [4, 10]
      pins: [exit, to]
      pinLabel: { en: "Exit {exit}", ko: "{exit}번 출구" }

any-exit:
  steps:
    exit:
      type: exit
      scope: stop
      instruction:
        en: Pass the gates and find your exit on the station map
        ko: 개찰구를 나와 역 안내도에서 출구를 찾으세요
      checks:
        - en: Use the same ticket or card as on the way in
          ko: 들어올 때 쓴 표나 카드를 찍으세요
      sign: { en: Way Out, ko: 나가는 곳 }
      phrase: way-to-address
      minutes: [3, 5]
      pins: [to]

express-exit:
  steps:
    exit:
      type: exit
      scope: stop
      instruction:
        en: Pass the Express gate on B3 and leave by Exit {exit}
        ko: 지하 3층 직통열차 개찰구를 지나 {exit}번 출구로 나가세요
      sign: { en: Way Out, ko: 나가는 곳, variant: exit }
      phrase: way-to-exit
      minutes: [6, 10]
      floors: [B7, 1F]
      pins: [exit, to]
      pinLabel: { en: "Exit {exit}", ko: "{exit}번 출구" }

gimpo-terminal-exit:
  steps:
    exit:
      type: exit
      scope: stop
      instruction:
        en: Tap out and follow the signs to your terminal
        ko: 카드를 찍고 나가 탑승할 청사로 가세요
      checks:
        - en: Domestic and International are separate buildings
          ko: 국내선과 국제선은 건물이 달라요
      sign: { en: Domestic / International, ko: 국내선 / 국제선 }
      phrase: way-to-check-in
      minutes: [10, 15]
      pins: [to]
  stepFreeNote:
    en: "Gimpo: elevators near Exits 3 and 4. Terminal passage not confirmed."
    ko: "김포공항역: 3·4번 출구 근처 엘리베이터. 청사 통로는 미확인."
  sources: [korea-experience-gimpo-transfer]
