import type { ContentIndex } from "@/features/content/lib/content-index";
import { endJourney, reconcileJourney } from "@/features/journey/lib/journey-transitions";
import { findActiveJourney } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney, Journey } from "@/features/traveler/lib/traveler-state";
import type { TravelerStore } from "@/features/traveler/stores/traveler-store";

/** Abandons the active journey, if any, and adds `newJourney`, in one write. */
export function insertJourney(store: TravelerStore, newJourney: ActiveJourney): void {
  const now = new Date(newJourney.startedAt);
  const endedJourneys = store
    .getState()
    .journeys.map((journey) =>
      journey.status === "active" ? endJourney(journey, "abandoned", now) : journey,
    );
  store.setState({ journeys: [newJourney, ...endedJourneys] });
}

/** Replaces the stored journey that has the id of `updatedJourney`. */
export function saveJourney(store: TravelerStore, updatedJourney: Journey): void {
  store.setState(({ journeys }) => ({
    journeys: journeys.map((journey) =>
      journey.id === updatedJourney.id ? updatedJourney : journey,
    ),
  }));
}

/** Call it whenever the bundle in use changes, start-up included. */
export function reconcileActiveJourney(store: TravelerStore, content: ContentIndex): void {
  const activeJourney = findActiveJourney(store.getState().journeys);
  if (activeJourney) saveJourney(store, reconcileJourney(activeJourney, content));
}

/** Removes completed and abandoned journeys. */
export function clearJourneyHistory(store: TravelerStore): void {
  store.setState(({ journeys }) => ({
    journeys: journeys.filter((journey) => journey.status === "active"),
  }));
}
