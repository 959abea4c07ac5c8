import type { TripOptions } from "@/features/traveler/lib/traveler-state";
import { buildTripOptions } from "@dev/factories/routes";

import {
  BUS_ROUTE_ID,
  disconnectNetwork,
  INTERCITY_ROUTE_ID,
  RAIL_ROUTE_ID,
  startJourneyAt,
  TAXI_ROUTE_ID,
} from "./presets";
import type { Scenario, Scenarios } from "./scenario";

const MYEONGDONG_PATH = "/destinations/icn-t1-myeongdong";
const AFTER_MIDNIGHT = "2027-01-14T00:40:00+09:00";
const OPEN_PLANNER = [{ testId: "trip-options" }, { testId: "edit-time" }];

const startRailJourney = startJourneyAt(RAIL_ROUTE_ID, (step) => step.stepType === "ride");

function setTripOptions(overrides: Partial<TripOptions>): Scenario["buildState"] {
  return () => ({ tripOptions: buildTripOptions(overrides) });
}

export const routesScenarios: Scenarios = {
  compare: { path: MYEONGDONG_PATH },
  "compare-by-fare": { path: MYEONGDONG_PATH, actions: [{ testId: "sort-fare" }] },
  "compare-last-departures": { path: MYEONGDONG_PATH, now: "2027-01-13T22:40:00+09:00" },
  "compare-night-party": {
    path: "/destinations/icn-t2-myeongdong",
    now: AFTER_MIDNIGHT,
    buildState: setTripOptions({ travelerCount: 4 }),
  },
  "compare-not-running": { path: "/destinations/icn-t1-sokcho", now: "2027-01-13T17:00:00+09:00" },
  "compare-holiday": { path: "/destinations/icn-t1-busan", now: "2027-02-06T09:00:00+09:00" },
  "compare-stale": { path: MYEONGDONG_PATH, now: "2027-10-13T14:00:00+09:00" },
  "compare-filtered": {
    path: "/destinations/icn-t1-hongdae",
    buildState: setTripOptions({ travelerCount: 2, isCardOnly: true, isStepFree: true }),
  },
  "compare-no-match": {
    path: "/destinations/icn-t1-sokcho",
    buildState: setTripOptions({ isStepFree: true }),
  },
  "trip-options": {
    path: MYEONGDONG_PATH,
    buildState: setTripOptions({ travelerCount: 2, isCardOnly: true }),
    actions: [{ testId: "trip-options" }],
  },
  "planner-date": { path: MYEONGDONG_PATH, actions: [...OPEN_PLANNER, { testId: "next-month" }] },
  "planner-month": {
    path: MYEONGDONG_PATH,
    actions: [...OPEN_PLANNER, { testId: "choose-month" }],
  },
  "planner-time": {
    path: MYEONGDONG_PATH,
    actions: [...OPEN_PLANNER, { testId: "date-2027-01-14" }],
  },
  detail: { path: `/routes/${INTERCITY_ROUTE_ID}` },
  "detail-cash": {
    path: "/routes/icn-t1-myeongdong-express",
    buildState: setTripOptions({ travelerCount: 3 }),
  },
  "detail-night-taxi": {
    path: `/routes/${TAXI_ROUTE_ID}`,
    now: AFTER_MIDNIGHT,
    buildState: setTripOptions({ travelerCount: 5 }),
  },
  "detail-step-free": {
    path: "/routes/icn-t1-hongdae-all-stop",
    buildState: setTripOptions({ isStepFree: true }),
  },
  "detail-holiday": { path: `/routes/${INTERCITY_ROUTE_ID}?plannedAt=2027-02-06T09:00` },
  "detail-offline": { path: `/routes/${INTERCITY_ROUTE_ID}`, overrideServices: disconnectNetwork },
  "detail-not-running": {
    path: `/routes/${BUS_ROUTE_ID}`,
    now: AFTER_MIDNIGHT,
    actions: [{ testId: "start-journey" }],
  },
  "detail-replace-journey": {
    path: `/routes/${INTERCITY_ROUTE_ID}`,
    buildState: startRailJourney,
    actions: [{ testId: "start-journey" }],
  },
  "detail-active-journey": { path: `/routes/${RAIL_ROUTE_ID}`, buildState: startRailJourney },
};
