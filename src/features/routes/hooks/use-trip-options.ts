import type { TripOptions } from "@/features/traveler/lib/traveler-state";
import { useTravelerState, useTravelerStore } from "@/features/traveler/stores/traveler-store";

export function useTripOptions(): TripOptions {
  return useTravelerState((state) => state.tripOptions);
}

export function useTripOptionsUpdater(): (changes: Partial<TripOptions>) => void {
  const store = useTravelerStore();

  return function updateTripOptions(changes) {
    store.setState(({ tripOptions }) => ({ tripOptions: { ...tripOptions, ...changes } }));
  };
}
