# Replies that staff tap in Korean on Show Korean. The traveler then reads the English.

"yes": { en: "Yes", ko: 네 }
"no": { en: "No", ko: 아니요 }
not-sure: { en: I am not sure, ko: 잘 모르겠어요 }
wait-a-moment: { en: Please wait a moment, ko: 잠시만 기다리세요 }

# Directions
right-here: { en: It is right here, ko: 여기예요 }
straight-ahead: { en: Go straight ahead, ko: 쭉 가세요 }
to-the-left: { en: Go left, ko: 왼쪽이에요 }
to-the-right: { en: Go right, ko: 오른쪽이에요 }
other-side: { en: It is on the other side, ko: 반대편이에요 }
upstairs: { en: Go upstairs, ko: 위층이에요 }
downstairs: { en: Go downstairs, ko: 아래층이에요 }
follow-me: { en: Follow me, ko: 따라오세요 }

# Tickets and payment
sold-out: { en: Sold out, ko: 매진이에요 }
standing-only: { en: Standing tickets only, ko: 입석만 있어요 }
cash-only: { en: Cash only, ko: 현금만 돼요 }
card-only: { en: Card only, ko: 카드만 돼요 }
go-to-counter: { en: Go to the ticket counter, ko: 매표소로 가세요 }
use-machine: { en: Use the machine, ko: 기계를 이용하세요 }
top-up-first: { en: Top up your card first, ko: 먼저 충전하세요 }
tap-again: { en: Tap or scan again, ko: 다시 찍어 보세요 }
show-ticket: { en: Show me your ticket or card, ko: 표나 카드를 보여 주세요 }

# On the way
next-one: { en: Take the next one, ko: 다음 차를 타세요 }
get-off-here: { en: Get off here, ko: 여기서 내리세요 }
get-off-next: { en: Get off at the next stop, ko: 다음에 내리세요 }
not-yet: { en: Not yet. Stay on, ko: 더 가야 해요 }
already-passed: { en: We have passed it, ko: 이미 지났어요 }
finished-today: { en: There are no more today, ko: 오늘은 끝났어요 }
take-night-bus: { en: Take the night bus, ko: 심야버스를 타세요 }
take-taxi: { en: Take a taxi, ko: 택시를 타세요 }

# Lost items and taxi fares
will-call: { en: I will call them for you, ko: 전화해 드릴게요 }
go-to-lost-and-found: { en: Go to the lost and found, ko: 유실물센터로 가세요 }
includes-toll: { en: It includes the road toll, ko: 통행료 포함이에요 }
includes-night-surcharge: { en: It includes the night surcharge, ko: 심야 할증 포함이에요 }
will-correct-fare: { en: I will correct the fare, ko: 다시 계산해 드릴게요 }
