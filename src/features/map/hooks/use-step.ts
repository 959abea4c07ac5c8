import { useMemo } from "react";

import { resolveStep, type ItineraryStep } from "@/features/content/lib/itinerary";
import { useContent } from "@/features/content/stores/content-store";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";

/** Looks in the bundle, then in the active journey, whose route an update may have removed. */
export function useStep(stepId: string): ItineraryStep | undefined {
  const content = useContent();
  const snapshotSteps = useActiveJourney()?.routeSnapshot.steps;

  return useMemo(() => {
    const step = content.steps.get(stepId);
    return step ? resolveStep(content, step) : snapshotSteps?.find(({ id }) => id === stepId);
  }, [content, snapshotSteps, stepId]);
}
