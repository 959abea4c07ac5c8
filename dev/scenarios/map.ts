import type { Step } from "@/features/content/schema";
import {
  createFakeLocationProvider,
  type LocationOutcome,
} from "@dev/fakes/fake-location-provider";

import {
  BUS_ROUTE_ID,
  disconnectNetwork,
  INTERCITY_ROUTE_ID,
  RAIL_ROUTE_ID,
  startJourneyAt,
} from "./presets";
import type { Scenario, Scenarios } from "./scenario";

const NEAR_MYEONGDONG = { lat: 37.5618, lng: 126.9872, accuracyMeters: 35 };
const LOS_ANGELES = { lat: 34.05, lng: -118.24, accuracyMeters: 20 };
const OPEN_MAP = { testId: "map-thumbnail" };
const ZOOM_OUT = { testId: "zoom-out" };

/** Step ids are derived from the content, so the map is opened from the step's thumbnail. */
function openMapAt(routeId: string, matchesStep: (step: Step) => boolean): Scenario {
  return {
    path: "/journey",
    buildState: startJourneyAt(routeId, matchesStep),
    actions: [OPEN_MAP],
  };
}

function openRideMap(routeId: string, lineId: string): Scenario {
  return openMapAt(routeId, (step) => step.transitLeg?.lineId === lineId);
}

const myeongdong = openMapAt(RAIL_ROUTE_ID, (step) => step.stepType === "exit");

function showPosition(outcome: LocationOutcome): Scenario {
  return {
    ...myeongdong,
    overrideServices: () => ({ locationProvider: createFakeLocationProvider(outcome) }),
    actions: [OPEN_MAP, { testId: "show-position" }],
  };
}

export const mapScenarios: Scenarios = {
  "map-airport": openMapAt(RAIL_ROUTE_ID, (step) => step.stepType === "walk"),
  "map-seoul-station": openMapAt(RAIL_ROUTE_ID, (step) => step.stepType === "transfer"),
  "map-myeongdong": myeongdong,
  "map-zoomed-out": { ...myeongdong, actions: [OPEN_MAP, ZOOM_OUT, ZOOM_OUT, ZOOM_OUT] },
  "map-busan": openMapAt(INTERCITY_ROUTE_ID, (step) => step.stepType === "exit"),
  "map-ride-airport-rail": openRideMap(RAIL_ROUTE_ID, "arex-all-stop"),
  "map-ride-subway": openRideMap(RAIL_ROUTE_ID, "seoul-4"),
  "map-ride-bus": openRideMap(BUS_ROUTE_ID, "bus-6015"),
  "map-ride-ktx": openRideMap(INTERCITY_ROUTE_ID, "ktx"),
  "map-offline": { ...myeongdong, overrideServices: disconnectNetwork },
  "map-position": showPosition(NEAR_MYEONGDONG),
  "map-position-far": showPosition(LOS_ANGELES),
  "map-position-denied": showPosition("denied"),
  "map-position-disabled": showPosition("disabled"),
  "map-position-unavailable": showPosition("unavailable"),
  "map-failed": {
    ...myeongdong,
    overrideServices: ({ assetReader }) => ({
      assetReader: {
        readText: (assetName) =>
          assetName === "mapPage"
            ? Promise.reject(new Error("simulated read error"))
            : assetReader.readText(assetName),
      },
    }),
  },
};
