# Light rail, metro and limousine buses from Gimhae Airport.

light-rail-boarding:
  steps:
    walk-to-rail:
      type: walk
      scope: line
      instruction:
        en: Cross the road to the light rail station
        ko: 길 건너 경전철 공항역으로 가세요
      checks:
        - en: It faces international Gate 3, or domestic Gate 1
          ko: 국제선은 3번, 국내선은 1번 게이트 맞은편이에요
        - en: The metro stops before the light rail. After 23:00, ask staff whether you can still change
          ko: 지하철이 경전철보다 먼저 끊겨요. 23시 이후에는 갈아탈 수 있는지 직원에게 물어보세요
      sign: { en: Light Rail, ko: 경전철 }
      phrase: way-to-line
      minutes: [4, 7]
      pins: [from, hub]
    buy:
      type: buy
      instruction: { en: "Buy a light rail ticket to {to}", ko: "{to}까지 가는 경전철 표를 사세요" }
      checks:
        - en: Skip this if you have a loaded T-money card. It also makes the change cheaper
          ko: 충전된 티머니가 있으면 건너뛰세요. 환승 할인도 돼요
      sign: { en: Tickets, ko: 표 사는 곳 }
      phrase: single-ticket
      minutes: [2, 5]
      payment: gimhae-light-rail
      chargesFare: true
  stepFreeNote:
    en: "Light rail and metro: elevators not confirmed."
    ko: "경전철·지하철: 엘리베이터 미확인."
  sources: [korea-experience-gimhae-airport]

sasang-change:
  steps:
    sasang-change:
      type: transfer
      scope: line
      instruction:
        en: Leave the light rail gates and walk to {line}
        ko: 경전철 개찰구를 나와 {line|으로/로} 가세요
      checks:
        - en: Follow the green metro signs, not those for the Korail station
          ko: 기차역이 아니라 초록색 지하철 표지판을 따라가세요
      sign: { en: "Transfer to {line}", ko: "{line} 갈아타는 곳" }
      phrase: change-to
      minutes: [5, 8]
    buy:
      type: buy
      instruction:
        en: Buy a metro ticket to {ticketStop}
        ko: "{ticketStop}까지 가는 지하철 표를 사세요"
      checks:
        - { en: The light rail ticket is not valid here, ko: 경전철 표로는 탈 수 없어요 }
        - en: Skip this if you have a loaded T-money card
          ko: 충전된 티머니가 있으면 건너뛰세요
      sign: { en: Tickets, ko: 표 사는 곳 }
      phrase: single-ticket
      minutes: [2, 5]
      payment: busan-metro
      chargesFare: true

gimhae-limousine-boarding:
  steps:
    buy:
      type: buy
      instruction:
        en: Buy a limousine ticket at the machine near Gate 4
        ko: 4번 게이트 근처 발매기에서 리무진 표를 사세요
      checks:
        - en: You can pay by card at the door only if seats remain
          ko: 남은 좌석이 있을 때만 버스에서 카드로 낼 수 있어요
      sign: { en: Airport Limousine, ko: 공항리무진 }
      phrase: line-ticket
      minutes: [4, 8]
      payment: gimhae-limousine
      chargesFare: true
      bookingSource: bustago-booking
      pins: [hub]
      pinLabel: { en: "Ticket machine, near Gate 4", ko: "발매기, 4번 게이트 근처" }
    board:
      type: board
      scope: line
      instruction: { en: "Wait at bay {bay}", ko: "{bay}번 승차장에서 기다리세요" }
      checks:
        - en: Both limousine lines leave from here. Yours is {line}
          ko: 리무진 두 노선이 함께 서요. {line|을/를} 타세요
        - {
            en: "Two bags each, under 30 kg in all",
            ko: "짐은 1인당 두 개, 합쳐서 30kg 미만이어야 해요",
          }
      sign: { en: Airport Limousine, ko: 공항리무진, variant: bay }
      boardingPoint: { en: "Bay {bay}", ko: "{bay}번 승차장" }
      phrase: is-bay
      minutes: [5, 30]
      pins: [from]
  sources: [go2busan-late-arrival]
