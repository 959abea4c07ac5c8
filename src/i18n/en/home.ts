export const home = {
  headline: "Just landed?\nThis way.",
  tagline: "One step at a time, even with no signal.",
  start: "Start from the airport",
  readFailed: "We could not read your saved journeys and settings. Please choose your route again.",
  continue: "Continue journey",
  destination: "To {{destination}}",
  currentStep: "Now: {{instruction}}",
  readSteps: "Read its steps",
  guides: { title: "Guides", subtitle: "Cards, trains, buses" },
  stuck: { title: "I am stuck", subtitle: "Get moving again" },
  quickPicks: "Quick picks from {{hub}}",
  illustration: { airport: "ICN", hongdae: "Hongdae", myeongdong: "Myeongdong", busan: "Busan" },
};
