import { buildLodging, ROMANIZED_ADDRESS } from "@dev/factories/lodging";
import { createFakeSpeechPlayer } from "@dev/fakes/fake-speech-player";

import type { Scenario, Scenarios } from "./scenario";

const largeView: Scenario = {
  path: "/lodging",
  buildState: () => ({ lodging: buildLodging() }),
  overrideServices: () => ({ speechPlayer: createFakeSpeechPlayer() }),
};
const filledForm: Scenario = { ...largeView, path: "/lodging/edit" };

export const lodgingScenarios: Scenarios = {
  lodging: largeView,
  "lodging-landscape": { ...largeView, actions: [{ testId: "landscape-toggle" }] },
  "lodging-no-hangul": {
    path: "/lodging",
    buildState: () => ({
      lodging: buildLodging({ name: "Iriro Hotel Myeongdong", address: ROMANIZED_ADDRESS }),
    }),
  },
  "lodging-empty": { path: "/lodging" },
  "lodging-form-empty": { path: "/lodging/edit" },
  "lodging-form-filled": filledForm,
  "lodging-form-no-hangul": {
    path: "/lodging/edit",
    actions: [{ testId: "lodging-address", text: ROMANIZED_ADDRESS }],
  },
  "lodging-form-errors": {
    path: "/lodging/edit",
    actions: [{ testId: "lodging-phoneNumber", text: "123" }, { testId: "save" }],
  },
  "lodging-form-remove": { ...filledForm, actions: [{ testId: "remove-lodging" }] },
};
