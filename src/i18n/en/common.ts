export const common = {
  home: "Home",
  language: "Language",
  saveFailed: "Not saved yet. Free up some storage, and your next change will save it.",
  dismiss: { back: "Go back", close: "Close", sheet: "Close the sheet" },
  clearText: "Clear text",
  offline: "You are offline. Links will open once you connect.",
  notFound: {
    title: "We could not find that page",
    message: "The link may be old, or the route may have changed.",
  },
  minutes: "{{range}} min",
  spoken: {
    krw: { single: "{{min}} won", range: "from {{min}} to {{max}} won" },
    minutes: { single: "{{min}} minutes", range: "from {{min}} to {{max}} minutes" },
  },
};
