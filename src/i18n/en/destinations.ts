export const destinations = {
  title: "Where to?",
  searchPlaceholder: "Area, landmark or city",
  sections: {
    all: "Destinations",
    otherCities: "Other cities",
    matches: "Results",
    suggestions: "Did you mean",
    completions: "Still typing?",
  },
  origin: {
    change: "Starting from {{origin}}. Change",
    title: "Where are you starting?",
    airports: "Airports",
    transferPoints: "Already in the city?",
  },
  terminal: {
    label: "Terminal",
    question: "Which terminal am I in?",
    instruction: "Tap the airline you flew with.",
    airline: "{{airline}}, {{terminal}}",
  },
  uncovered: {
    title: "Not covered yet",
    message: "We have no checked route to “{{place}}”. Staff at an information desk can find one.",
    otherOriginMessage: "We have routes to “{{place}}” from {{origin}}, but not from here.",
    emptyOriginMessage: "We have no checked routes from here. Choose another starting point above.",
    switchOrigin: "Start from {{origin}}",
    askInKorean: "Ask in Korean",
    cities: "Cities we cover from here",
  },
};
