trip:
  steps:
    buy:
      type: buy
      instruction: { en: "Buy a ticket to {to}", ko: "{to}까지 표를 사세요" }
      checks: [{ en: Keep it, ko: 표를 챙기세요 }]
      phrase: going-to
      minutes: [5, 10]
      payment: counter
      chargesFare: true
      bookingSource: ticket-site
    ride:
      type: ride
      instruction: { en: "Ride to {to}", ko: "{to}까지 가세요" }
      checks: [{ en: Stay awake, ko: 졸지 마세요 }]
      phrase: going-to
      pins: [from, to]
  sources: [sign-photos]
