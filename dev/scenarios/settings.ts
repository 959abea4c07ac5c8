import type { ContentBundle } from "@/features/content/schema";
import type { TravelerState } from "@/features/traveler/lib/traveler-state";
import { buildEndedJourney } from "@dev/factories/traveler";

import { BUS_ROUTE_ID, disconnectNetwork, INTERCITY_ROUTE_ID, RAIL_ROUTE_ID } from "./presets";
import type { Scenarios } from "./scenario";

function buildReturningState(bundle: ContentBundle): Partial<TravelerState> {
  const railJourney = buildEndedJourney("completed", { bundle, routeId: RAIL_ROUTE_ID });
  const intercityJourney = buildEndedJourney("abandoned", {
    bundle,
    routeId: INTERCITY_ROUTE_ID,
    startedAt: new Date("2027-01-09T10:00:00+09:00"),
  });
  const busJourney = buildEndedJourney("completed", {
    id: "retired-journey",
    bundle,
    routeId: BUS_ROUTE_ID,
    startedAt: new Date("2026-10-02T18:00:00+09:00"),
  });
  return {
    journeys: [railJourney, intercityJourney, { ...busJourney, routeId: "removed-route" }],
    lodging: {
      name: "Example Grand Hotel and Residence Myeongdong",
      address: "서울 중구 예시로 1",
      phoneNumber: "",
    },
  };
}

export const settingsScenarios: Scenarios = {
  settings: { path: "/settings" },
  "settings-saved-data": { path: "/settings", buildState: buildReturningState },
  "settings-clear-history": {
    path: "/settings",
    buildState: buildReturningState,
    actions: [{ testId: "clear-history" }],
  },
  history: { path: "/history", buildState: buildReturningState },
  "history-empty": { path: "/history" },
  sources: { path: "/sources" },
  "sources-offline": { path: "/sources", overrideServices: disconnectNetwork },
  licenses: { path: "/sources?list=licenses" },
  privacy: { path: "/privacy" },
};
