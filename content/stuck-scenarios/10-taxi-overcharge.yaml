taxi-overcharge:
  type: taxi_overcharge
  title: { en: The taxi fare looks too high, ko: 택시 요금이 너무 많이 나왔어요 }
  modes: [taxi]
  stepTypes: [ride, exit]
  phrase: stuck-explain-fare
  actions:
    - en: Compare the price with the meter, or with your booked flat fare. Tolls and a night surcharge of up to 40% are normal on a metered ride.
      ko: 미터기 금액이나 예약한 정액 요금과 비교하세요. 미터 요금에 통행료와 최대 40%의 심야 할증이 붙는 것은 정상이에요.
    - en: Pay by card if you can, and ask for a printed receipt.
      ko: 되도록 카드로 결제하고 영수증을 받으세요.
    - en: Take a photo of the meter and the license plate.
      ko: 미터기와 차량 번호판을 사진으로 찍어 두세요.
    - en: Report it to 1330. For a Seoul taxi, you can also call the city.
      ko: 1330에 신고하세요. 서울 택시는 다산콜센터에 신고해도 돼요.
      contact: seoul-120
    - en: If the driver threatens you or keeps your bags, call the police on 112.
      ko: 기사가 위협하거나 짐을 돌려주지 않으면 112에 신고하세요.
  sources:
    [
      nadri-city-guides,
      nadri-airport-guide,
      seoul-taxi-fares,
      go2busan-late-arrival,
      oneload-transit-notes,
    ]
