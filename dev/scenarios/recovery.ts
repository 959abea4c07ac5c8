import {
  BUS_ROUTE_ID,
  disconnectNetwork,
  INTERCITY_ROUTE_ID,
  RAIL_ROUTE_ID,
  startJourneyAt,
} from "./presets";
import type { Scenario, Scenarios } from "./scenario";

const atSeoulStation: Scenario = {
  path: "/stuck",
  buildState: startJourneyAt(INTERCITY_ROUTE_ID, (step) => step.stepType === "transfer"),
};

const soldOut: Scenario = { ...atSeoulStation, actions: [{ testId: "scenario-sold-out" }] };

const afterBusRide: Scenario = {
  path: "/stuck",
  buildState: startJourneyAt(BUS_ROUTE_ID, (step) => step.stepType === "exit"),
};

export const recoveryScenarios: Scenarios = {
  stuck: atSeoulStation,
  "stuck-no-journey": { path: "/stuck" },
  "recovery-sold-out": soldOut,
  "recovery-nothing-running": { ...soldOut, now: "2027-01-14T00:40:00+09:00" },
  "recovery-missed-last-bus": {
    path: "/stuck",
    now: "2027-01-14T00:40:00+09:00",
    buildState: startJourneyAt(BUS_ROUTE_ID, (step) => step.stepType === "buy"),
    actions: [{ testId: "scenario-missed-last-bus" }],
  },
  "recovery-card-rejected": {
    path: "/stuck",
    buildState: startJourneyAt(RAIL_ROUTE_ID, (step) => step.stepType === "buy"),
    actions: [{ testId: "scenario-card-rejected" }],
  },
  "recovery-left-item": { ...afterBusRide, actions: [{ testId: "scenario-left-item" }] },
  "recovery-no-journey": {
    path: "/stuck",
    actions: [{ testId: "scenario-gate-closed" }, { testId: "mode-airport_express" }],
  },
  "recovery-sources": {
    path: "/stuck",
    actions: [{ testId: "scenario-sold-out" }, { testId: "source-list-toggle" }],
  },
  "hotline-options": { path: "/stuck", actions: [{ testId: "hotline-options" }] },
  "hotline-options-offline": {
    path: "/stuck",
    overrideServices: disconnectNetwork,
    actions: [{ testId: "hotline-options" }],
  },
  "cannot-call": { path: "/stuck", actions: [{ testId: "call-hotline" }] },
  "cannot-call-operator": {
    ...afterBusRide,
    actions: [
      { testId: "scenario-left-item" },
      { testId: "call-contact" },
      { testId: "copy-number" },
    ],
  },
};
