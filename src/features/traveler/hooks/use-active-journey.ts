import { findActiveJourney } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";

export function useActiveJourney(): ActiveJourney | undefined {
  return useTravelerState((state) => findActiveJourney(state.journeys));
}
