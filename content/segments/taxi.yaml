icn-taxi-stand:
  steps:
    to-stand:
      type: walk
      scope: line
      instruction:
        en: Go outside on 1F to taxi stand {bay}
        ko: 1층 밖 {bay} 택시 승강장으로 가세요
      checks:
        - en: Ignore anyone who offers a ride inside the terminal
          ko: 터미널 안에서 호객하는 사람은 따라가지 마세요
      sign: { en: Taxi, ko: 택시, variant: bay }
      phrase: way-to-taxis
      minutes: [5, 15]
      pins: [hub]
      pinLabel: { en: "Taxi stand {bay}, outside 1F", ko: "택시 승강장 {bay}, 1층 밖" }
  sources: [airport-curbside-guide]

taxi-stand:
  steps:
    to-stand:
      type: walk
      scope: line
      instruction:
        en: Follow the Taxi signs to the stand
        ko: 택시 표지판을 따라 승강장으로 가세요
      checks:
        - en: Join the marked queue, and ignore other offers
          ko: 호객은 무시하고 승강장에서 줄을 서세요
      sign: { en: Taxi, ko: 택시 }
      phrase: way-to-taxis
      minutes: [5, 15]
      pins: [hub]

pus-taxi-stand:
  steps:
    to-stand:
      type: walk
      scope: line
      instruction: { en: Cross the road to the taxi stand, ko: 길 건너 택시 승강장으로 가세요 }
      checks:
        - en: It faces international Gate 3, or domestic Gate 4
          ko: 국제선은 3번, 국내선은 4번 게이트 맞은편이에요
      sign: { en: Taxi, ko: 택시 }
      phrase: way-to-taxis
      minutes: [3, 10]
      pins: [hub]
      pinLabel: { en: "Taxi stand, opposite Gate 3", ko: "택시 승강장, 3번 게이트 맞은편" }
  sources: [go2busan-late-arrival]

metered-taxi:
  steps:
    ride:
      type: ride
      instruction:
        en: Show the driver your address and ride to {area}
        ko: 기사님께 주소를 보여 주고 {area}까지 가세요
      checks:
        - { en: Make sure the meter is running, ko: 미터기가 켜져 있는지 확인하세요 }
      phrase: taxi-to
      pins: [to]
    pay:
      type: exit
      scope: line
      instruction:
        en: Pay the meter fare and take the receipt
        ko: 미터 요금을 내고 영수증을 받으세요
      checks:
        - { en: Take your bags from the trunk, ko: 트렁크의 짐을 챙기세요 }
      phrase: taxi-pay
      minutes: [1, 3]
      payment: taxi
      chargesFare: true
