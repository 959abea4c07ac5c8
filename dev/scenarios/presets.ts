import { createContentIndex, getEntities, getEntity } from "@/features/content/lib/content-index";
import type { ContentBundle, Step } from "@/features/content/schema";
import type { TravelerState } from "@/features/traveler/lib/traveler-state";
import type { Services } from "@/services/services";
import { buildActiveJourney } from "@dev/factories/traveler";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

type StateBuilder = (bundle: ContentBundle) => Pick<TravelerState, "journeys">;

export const RAIL_ROUTE_ID = "icn-t1-myeongdong-all-stop";
export const BUS_ROUTE_ID = "icn-t1-myeongdong-bus-6015";
export const TAXI_ROUTE_ID = "icn-t1-myeongdong-taxi";
export const INTERCITY_ROUTE_ID = "icn-t1-busan-express-ktx";

/** Returns a `buildState` for a journey on the first step of the route that `matchesStep` accepts. */
export function startJourneyAt(
  routeId: string,
  matchesStep: (step: Step) => boolean,
): StateBuilder {
  return (bundle) => {
    const { routes, steps } = createContentIndex(bundle);
    const stepIndex = getEntities(steps, getEntity(routes, routeId).stepIds).findIndex(matchesStep);
    if (stepIndex === -1)
      throw new Error(`route "${routeId}" has no step that matchesStep accepts`);
    return { journeys: [buildActiveJourney({ bundle, routeId, stepIndex })] };
  };
}

export function buildRetiredState(bundle: ContentBundle): Pick<TravelerState, "journeys"> {
  const journey = buildActiveJourney({ bundle, routeId: BUS_ROUTE_ID, stepIndex: 2 });
  return { journeys: [{ ...journey, routeId: "removed-route" }] };
}

export function disconnectNetwork(): Partial<Services> {
  return { networkMonitor: createFakeNetworkMonitor({ isOffline: true }) };
}
