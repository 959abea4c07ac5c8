import { buildRetiredState, RAIL_ROUTE_ID, startJourneyAt } from "./presets";
import type { Scenarios } from "./scenario";

export const homeScenarios: Scenarios = {
  home: { path: "/" },
  "home-active-journey": {
    path: "/",
    buildState: startJourneyAt(RAIL_ROUTE_ID, (step) => step.stepType === "ride"),
  },
  "home-retired-route": { path: "/", buildState: buildRetiredState },
  "home-unreadable-state": {
    path: "/",
    overrideServices: ({ fileStorage }) => ({
      fileStorage: { ...fileStorage, readText: async () => "{" },
    }),
  },
  "not-found": { path: "/no-such-page" },
  "startup-error": {
    path: "/",
    overrideServices: () => ({ assetReader: { readText: async () => "" } }),
  },
};
