import { disconnectNetwork } from "./presets";
import type { Scenarios } from "./scenario";

export const guidesScenarios: Scenarios = {
  guides: { path: "/guides" },
  "guides-offline": { path: "/guides", overrideServices: disconnectNetwork },
  "guide-article": { path: "/guides/airport-exit" },
  "guide-article-offline": { path: "/guides/transit-card", overrideServices: disconnectNetwork },
  "guide-article-stale": { path: "/guides/rail", now: "2028-01-12T14:00:00+09:00" },
  "guide-contents": { path: "/guides/express-bus", actions: [{ testId: "guide-contents" }] },
  "guide-section": {
    path: "/guides/airport-exit",
    actions: [{ testId: "guide-contents" }, { testId: "section-2" }],
  },
};
