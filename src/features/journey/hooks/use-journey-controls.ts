import { router } from "expo-router";

import {
  advanceJourney,
  endJourney,
  rewindJourney,
} from "@/features/journey/lib/journey-transitions";
import { isRepeatedTap } from "@/features/journey/lib/repeated-tap";
import { saveJourney } from "@/features/journey/usecases/update-journeys";
import { findActiveJourney } from "@/features/traveler/lib/journey-selectors";
import { useTravelerStore } from "@/features/traveler/stores/traveler-store";
import { useUsageReporter } from "@/features/usage/hooks/use-usage-reporter";
import { navigateHome } from "@/lib/navigation";
import { useServices } from "@/services/services-context";

interface JourneyControls {
  completeStep: () => void;
  returnToPreviousStep: () => void;
  abandonJourney: () => void;
}

/** Each control reads the store when called, so a tap on a screen that is closing does nothing. */
export function useJourneyControls(): JourneyControls {
  const { clock, haptics } = useServices();
  const store = useTravelerStore();
  const reportUsage = useUsageReporter();

  function completeStep(): void {
    const now = clock.getNow();
    const journey = findActiveJourney(store.getState().journeys);
    if (!journey || isRepeatedTap(journey, now)) return;

    const advancedJourney = advanceJourney(journey, now);
    saveJourney(store, advancedJourney);
    if (advancedJourney.status === "active") return haptics.playImpact();

    haptics.playSuccess();
    reportUsage({ name: "journey_completed", routeId: journey.routeId });
    router.replace(`/completion/${journey.id}`);
  }

  function returnToPreviousStep(): void {
    const journey = findActiveJourney(store.getState().journeys);
    if (journey) saveJourney(store, rewindJourney(journey, clock.getNow()));
  }

  function abandonJourney(): void {
    const journey = findActiveJourney(store.getState().journeys);
    if (!journey) return;

    saveJourney(store, endJourney(journey, "abandoned", clock.getNow()));
    reportUsage({
      name: "journey_abandoned",
      routeId: journey.routeId,
      stepId: journey.currentStepId,
    });
    navigateHome();
  }

  return { completeStep, returnToPreviousStep, abandonJourney };
}
