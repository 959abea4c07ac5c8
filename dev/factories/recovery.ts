import type {
  ContentBundle,
  OperatorContact,
  RecoveryAction,
  Step,
} from "@/features/content/schema";

import {
  buildBundle,
  buildDestination,
  buildHub,
  buildRoute,
  buildStation,
  buildStep,
  buildTransitLine,
} from "./content";

/** The indices of the steps of the default route in `buildTransferBundle`. */
export const TRANSFER_STEP_INDEX = {
  atAirport: 0,
  onAirportTrain: 1,
  atStation: 2,
  onIntercityTrain: 3,
};

export function buildRecoveryAction(overrides: Partial<RecoveryAction> = {}): RecoveryAction {
  return { en: "Ask staff.", ko: "직원에게 문의하세요.", ...overrides };
}

export function buildOperatorContact(overrides: Partial<OperatorContact> = {}): OperatorContact {
  return {
    id: "contact",
    nameEn: "Test Railway",
    nameKo: "시험철도",
    phoneNumber: "02-555-0100",
    ...overrides,
  };
}

/** Returns the step that leads to `lineId` and the ride on it. */
function buildLegSteps(lineId: string, fromHubId: string, toHubId?: string): Step[] {
  const transitLeg = { lineId, stationIds: ["station", "station"] };
  return [
    buildStep({ id: `buy-${lineId}`, stepType: "buy", lineId, hubId: fromHubId }),
    buildStep({ id: `ride-${lineId}`, stepType: "ride", transitLeg, hubId: toHubId }),
  ];
}

function getLegStepIds(...lineIds: string[]): string[] {
  return lineIds.flatMap((lineId) => [`buy-${lineId}`, `ride-${lineId}`]);
}

/**
 * The default route takes an airport train to the hub "central" and an intercity train from there.
 * "airport-bus" goes to the same area from the airport, and "central-bus" and "central-train" do
 * from "central".
 */
export function buildTransferBundle(overrides: Partial<ContentBundle> = {}): ContentBundle {
  const fromCentral = { hubId: "central", destinationId: "central-destination" };
  return buildBundle({
    hubs: [buildHub(), buildHub({ id: "central", nameEn: "Central Station" })],
    destinations: [
      buildDestination({ areaId: "area" }),
      buildDestination({ id: "central-destination", hubId: "central", areaId: "area" }),
    ],
    transitLines: [
      buildTransitLine({ id: "express", mode: "airport_express", operatorContactId: "contact" }),
      buildTransitLine({ id: "train", mode: "train" }),
      buildTransitLine({ id: "airport-bus", mode: "intercity_bus" }),
      buildTransitLine({ id: "central-bus", mode: "intercity_bus", nameEn: "Express bus" }),
    ],
    stations: [buildStation()],
    operatorContacts: [buildOperatorContact()],
    steps: [
      ...buildLegSteps("express", "hub", "central"),
      ...buildLegSteps("train", "central"),
      ...buildLegSteps("airport-bus", "hub"),
      ...buildLegSteps("central-bus", "central"),
    ],
    routes: [
      buildRoute({
        stepIds: getLegStepIds("express", "train"),
        alternativeRouteIds: ["airport-bus"],
      }),
      buildRoute({
        id: "airport-bus",
        stepIds: getLegStepIds("airport-bus"),
        alternativeRouteIds: ["route"],
      }),
      buildRoute({ id: "central-train", stepIds: getLegStepIds("train"), ...fromCentral }),
      buildRoute({ id: "central-bus", stepIds: getLegStepIds("central-bus"), ...fromCentral }),
    ],
    ...overrides,
  });
}

export function removeRoutes(bundle: ContentBundle, ...routeIds: string[]): ContentBundle {
  const isKept = (routeId: string) => !routeIds.includes(routeId);
  const routes = bundle.routes
    .filter((route) => isKept(route.id))
    .map((route) => ({ ...route, alternativeRouteIds: route.alternativeRouteIds.filter(isKept) }));
  return { ...bundle, routes };
}
