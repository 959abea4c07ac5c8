import { useMemo } from "react";

import { getEndedJourneys } from "@/features/traveler/lib/journey-selectors";
import type { EndedJourney } from "@/features/traveler/lib/traveler-state";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";

/** Returns the completed and abandoned journeys, newest first. */
export function useJourneyHistory(): EndedJourney[] {
  const journeys = useTravelerState((state) => state.journeys);

  return useMemo(() => getEndedJourneys(journeys), [journeys]);
}

/** Unlike `useJourneyHistory`, it does not render the mounted Settings tab again on every Done. */
export function useHistoryCount(): number {
  return useTravelerState((state) => getEndedJourneys(state.journeys).length);
}
