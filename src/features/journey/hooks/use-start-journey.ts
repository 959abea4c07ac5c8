import { router } from "expo-router";

import type { Route } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { createJourney } from "@/features/journey/lib/journey-transitions";
import { isRepeatedTap } from "@/features/journey/lib/repeated-tap";
import { insertJourney } from "@/features/journey/usecases/update-journeys";
import { findActiveJourney } from "@/features/traveler/lib/journey-selectors";
import { useTravelerStore } from "@/features/traveler/stores/traveler-store";
import { useUsageReporter } from "@/features/usage/hooks/use-usage-reporter";
import { navigateHome } from "@/lib/navigation";
import { useServices } from "@/services/services-context";

interface StartJourneyOptions {
  /** Called instead of starting while another journey is active, to ask for confirmation. */
  onConflict?: () => void;
}

/** Returns a function that abandons the active journey, starts `route` and opens its first step. */
export function useStartJourney(): (route: Route, options?: StartJourneyOptions) => void {
  const { clock, cryptoProvider, haptics } = useServices();
  const content = useContent();
  const store = useTravelerStore();
  const reportUsage = useUsageReporter();

  return function startJourney(route, { onConflict } = {}) {
    const now = clock.getNow();
    const activeJourney = findActiveJourney(store.getState().journeys);
    if (activeJourney) {
      if (activeJourney.routeId === route.id && isRepeatedTap(activeJourney, now)) return;
      if (onConflict) return onConflict();
      const { routeId, currentStepId } = activeJourney;
      reportUsage({ name: "journey_abandoned", routeId, stepId: currentStepId });
    }

    insertJourney(store, createJourney(cryptoProvider.createUuid(), content, route, now));
    reportUsage({ name: "journey_started", routeId: route.id });
    haptics.playImpact();
    // The Step Card sits directly above Home, so that going back never reopens the route choice.
    navigateHome();
    router.push("/journey");
  };
}
