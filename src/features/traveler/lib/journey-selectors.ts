import type { ItineraryStep } from "@/features/content/lib/itinerary";

import type { ActiveJourney, EndedJourney, Journey } from "./traveler-state";

export function findActiveJourney(journeys: Journey[]): ActiveJourney | undefined {
  return journeys.find((journey) => journey.status === "active");
}

export function getEndedJourneys(journeys: Journey[]): EndedJourney[] {
  return journeys.filter((journey) => journey.status !== "active");
}

export function getCurrentStep({
  routeSnapshot,
  currentStepIndex,
}: Pick<ActiveJourney, "routeSnapshot" | "currentStepIndex">): ItineraryStep {
  const step = routeSnapshot.steps[currentStepIndex];
  if (!step) {
    throw new RangeError(
      `currentStepIndex (${currentStepIndex}) is outside 0 to ${routeSnapshot.steps.length - 1}`,
    );
  }
  return step;
}
