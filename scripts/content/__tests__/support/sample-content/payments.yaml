counter:
  method: card
  foreignCard: "yes"
  note: { en: Cards work., ko: 카드가 돼요. }
  fallback: { en: Pay cash., ko: 현금으로 내세요. }
  sources: [fare-table]
