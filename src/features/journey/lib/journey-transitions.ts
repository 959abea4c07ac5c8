import * as v from "valibot";

import type { ContentIndex } from "@/features/content/lib/content-index";
import {
  ItinerarySchema,
  resolveItinerary,
  type Itinerary,
} from "@/features/content/lib/itinerary";
import type { Route } from "@/features/content/schema";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney, EndedJourney, Journey } from "@/features/traveler/lib/traveler-state";
import { getName, getTitle } from "@/lib/localized-text";

type RouteFields = Pick<
  ActiveJourney,
  "routeId" | "contentVersion" | "routeTitle" | "destinationName" | "routeSnapshot"
>;
type StepFields = Pick<ActiveJourney, "currentStepIndex" | "currentStepId">;

export function createJourney(
  id: string,
  content: ContentIndex,
  route: Route,
  now: Date,
): ActiveJourney {
  const routeFields = getRouteFields(content, route);
  return {
    id,
    status: "active",
    startedAt: now.toISOString(),
    updatedAt: now.toISOString(),
    completedAt: null,
    ...getStepFields(routeFields.routeSnapshot, 0),
    ...routeFields,
  };
}

/** Moves to the next step, or completes the journey on its last step. */
export function advanceJourney(journey: ActiveJourney, now: Date): Journey {
  const isLastStep = journey.currentStepIndex === journey.routeSnapshot.steps.length - 1;
  if (isLastStep) return endJourney(journey, "completed", now);
  return moveToStep(journey, journey.currentStepIndex + 1, now);
}

export function rewindJourney(journey: ActiveJourney, now: Date): ActiveJourney {
  return moveToStep(journey, journey.currentStepIndex - 1, now);
}

export function endJourney(
  journey: ActiveJourney,
  status: EndedJourney["status"],
  now: Date,
): EndedJourney {
  const { routeSnapshot, currentStepId, ...historyFields } = journey;
  const updatedAt = now.toISOString();
  return {
    ...historyFields,
    status,
    updatedAt,
    completedAt: status === "completed" ? updatedAt : null,
  };
}

/**
 * Updates a journey to the route as `content` defines it. The journey follows its step's id, or
 * keeps its clamped index if that step is gone. A retired route keeps its snapshot.
 */
export function reconcileJourney(journey: ActiveJourney, content: ContentIndex): ActiveJourney {
  const route = content.routes.get(journey.routeId);
  const updatedJourney = route ? { ...journey, ...getRouteFields(content, route) } : journey;
  const { routeSnapshot } = updatedJourney;
  const matchingIndex = routeSnapshot.steps.findIndex((step) => step.id === journey.currentStepId);
  const stepIndex = matchingIndex === -1 ? journey.currentStepIndex : matchingIndex;
  return { ...updatedJourney, ...getStepFields(routeSnapshot, stepIndex) };
}

export function isRouteRetired(journey: Journey, content: ContentIndex): boolean {
  return !content.routes.has(journey.routeId);
}

export function moveToStep(journey: ActiveJourney, stepIndex: number, now: Date): ActiveJourney {
  return {
    ...journey,
    ...getStepFields(journey.routeSnapshot, stepIndex),
    updatedAt: now.toISOString(),
  };
}

function getRouteFields(content: ContentIndex, route: Route): RouteFields {
  // Parsing drops what the schema omits, such as station exits, and so keeps the file small.
  const routeSnapshot = v.parse(ItinerarySchema, resolveItinerary(content, route));
  return {
    routeId: route.id,
    contentVersion: content.bundle.version,
    routeTitle: getTitle(route),
    destinationName: getName(routeSnapshot.destination),
    routeSnapshot,
  };
}

function getStepFields(routeSnapshot: Itinerary, stepIndex: number): StepFields {
  const currentStepIndex = Math.min(Math.max(stepIndex, 0), routeSnapshot.steps.length - 1);
  const currentStepId = getCurrentStep({ routeSnapshot, currentStepIndex }).id;
  return { currentStepIndex, currentStepId };
}
