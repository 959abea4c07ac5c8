import { buildEndedJourney } from "@dev/factories/traveler";

import {
  buildRetiredState,
  BUS_ROUTE_ID,
  disconnectNetwork,
  INTERCITY_ROUTE_ID,
  RAIL_ROUTE_ID,
  startJourneyAt,
  TAXI_ROUTE_ID,
} from "./presets";
import type { Scenario, Scenarios } from "./scenario";

const rideStep: Scenario = {
  path: "/journey",
  buildState: startJourneyAt(RAIL_ROUTE_ID, (step) => step.stepType === "ride"),
};

function throwDeviceError(): never {
  throw new Error("simulated device error");
}

export const journeyScenarios: Scenarios = {
  "step-walk": {
    path: "/journey",
    buildState: startJourneyAt(RAIL_ROUTE_ID, (step) => step.stepType === "walk"),
  },
  "step-buy": {
    path: "/journey",
    buildState: startJourneyAt(BUS_ROUTE_ID, (step) => step.stepType === "buy"),
  },
  "step-bay": {
    path: "/journey",
    buildState: startJourneyAt(BUS_ROUTE_ID, (step) => step.signVariant === "bay"),
  },
  "step-ride": rideStep,
  "step-ride-all-stops": { ...rideStep, actions: [{ testId: "stop-list-toggle" }] },
  "step-exit": {
    path: "/journey",
    buildState: startJourneyAt(RAIL_ROUTE_ID, (step) => step.stepType === "exit"),
  },
  "step-taxi": {
    path: "/journey",
    now: "2027-01-14T00:40:00+09:00",
    buildState: startJourneyAt(TAXI_ROUTE_ID, (step) => step.fareMinKrw !== null),
  },
  "step-booking-offline": {
    path: "/journey",
    buildState: startJourneyAt(INTERCITY_ROUTE_ID, (step) => step.bookingUrl !== null),
    overrideServices: disconnectNetwork,
  },
  "step-save-failed": {
    ...rideStep,
    overrideServices: ({ fileStorage }) => ({
      fileStorage: { ...fileStorage, writeText: throwDeviceError },
    }),
  },
  "step-list": { ...rideStep, actions: [{ testId: "step-list" }] },
  "step-end-journey": {
    ...rideStep,
    actions: [{ testId: "step-list" }, { testId: "end-journey" }],
  },
  "step-retired-route": { path: "/journey", buildState: buildRetiredState },
  "step-no-journey": { path: "/journey" },
  "render-error": {
    ...rideStep,
    overrideServices: () => ({ screenReader: { moveFocus: throwDeviceError } }),
  },
  completion: {
    path: "/completion/completed-journey",
    buildState: (bundle) => ({
      journeys: [
        buildEndedJourney("completed", { bundle, routeId: RAIL_ROUTE_ID, stepIndex: Infinity }),
      ],
    }),
  },
};
