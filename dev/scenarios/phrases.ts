import { createFakeSpeechPlayer } from "@dev/fakes/fake-speech-player";

import { RAIL_ROUTE_ID, startJourneyAt } from "./presets";
import type { Scenario, Scenarios } from "./scenario";

function createPhraseScenario(query: string): Scenario {
  return {
    path: `/show-korean?${query}`,
    overrideServices: () => ({ speechPlayer: createFakeSpeechPlayer() }),
  };
}

const statement = createPhraseScenario("phraseId=bag-in-hold");
const question = createPhraseScenario("phraseId=find-airport-railroad");
const longQuestion = createPhraseScenario("phraseId=stuck-left-on-bus");

export const phrasesScenarios: Scenarios = {
  "show-korean": statement,
  "show-korean-landscape": { ...statement, actions: [{ testId: "landscape-toggle" }] },
  "show-korean-question": question,
  "show-korean-question-landscape": { ...question, actions: [{ testId: "landscape-toggle" }] },
  "show-korean-answer": {
    ...question,
    actions: [{ testId: "answer-prompt" }, { testId: "staff-answer" }],
  },
  "show-korean-long": longQuestion,
  "show-korean-long-answers": { ...longQuestion, actions: [{ testId: "answer-prompt" }] },
  "show-korean-landscape-answers": {
    ...question,
    actions: [{ testId: "landscape-toggle" }, { testId: "answer-prompt" }],
  },
  "show-korean-place": createPhraseScenario("placeName=Andong"),
  "show-korean-no-voice": { path: "/show-korean" },
  "show-korean-picker": {
    ...question,
    buildState: startJourneyAt(RAIL_ROUTE_ID, (step) => step.phraseId !== null),
    actions: [{ testId: "other-phrases" }],
  },
  "show-korean-picker-no-journey": { ...question, actions: [{ testId: "other-phrases" }] },
  phrases: { path: "/phrases" },
  "phrases-situation": { path: "/phrases", actions: [{ testId: "situation-taxi" }] },
  "phrases-filtered": { path: "/phrases", actions: [{ testId: "search-field", text: "card" }] },
  "phrases-no-match": { path: "/phrases", actions: [{ testId: "search-field", text: "vegan" }] },
};
