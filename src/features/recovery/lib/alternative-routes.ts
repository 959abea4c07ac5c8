import { getEntities, type ContentIndex } from "@/features/content/lib/content-index";
import type { Route } from "@/features/content/schema";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";

import { findFailedLine, type Disruption } from "./failed-line";

/**
 * Returns the routes to the journey's area that avoid the failed line and start at the nearest hub
 * that has any. If no hub does, it returns the route's own alternatives.
 */
export function findAlternativeRoutes(content: ContentIndex, disruption: Disruption): Route[] {
  const { journey } = disruption;
  const { route: currentRoute, destination } = journey.routeSnapshot;
  const failedLine = findFailedLine(disruption);

  function avoidsFailure(route: Route): boolean {
    if (route.id === currentRoute.id) return false;
    return !failedLine || !ridesLine(content, route, failedLine.id);
  }

  for (const hubId of listNearestHubIds(journey)) {
    const routes = listRoutesToArea(content, hubId, destination.areaId).filter(avoidsFailure);
    if (routes.length > 0) return routes;
  }

  // `alternativeRouteIds` start at the origin, which would lead from a station to the airport.
  if (failedLine?.mode === "train" && isAtTransferHub(journey)) return [];
  // A retired route's snapshot may name routes that are gone too.
  return currentRoute.alternativeRouteIds
    .flatMap((routeId) => content.routes.get(routeId) ?? [])
    .filter(avoidsFailure);
}

/** Returns the current hub, the hubs ahead, and then the transfer hubs passed, latest first. */
function listNearestHubIds({ routeSnapshot, currentStepIndex }: Disruption["journey"]): string[] {
  const hubIds = routeSnapshot.steps.map((step) => step.hubId);
  const remainingHubIds = hubIds.slice(currentStepIndex);
  const passedHubIds = hubIds
    .slice(0, currentStepIndex)
    .filter((hubId) => hubId !== routeSnapshot.route.hubId)
    .reverse();
  return [...new Set([...remainingHubIds, ...passedHubIds])].filter((hubId) => hubId !== undefined);
}

function isAtTransferHub(journey: Disruption["journey"]): boolean {
  const { hubId } = getCurrentStep(journey);
  return hubId !== undefined && hubId !== journey.routeSnapshot.route.hubId;
}

function listRoutesToArea(content: ContentIndex, hubId: string, areaId?: string): Route[] {
  if (areaId === undefined) return [];
  return (content.destinationsByHubId.get(hubId) ?? [])
    .filter((destination) => destination.areaId === areaId)
    .flatMap((destination) => content.routesByDestinationId.get(destination.id) ?? []);
}

function ridesLine(content: ContentIndex, route: Route, lineId: string): boolean {
  const steps = getEntities(content.steps, route.stepIds);
  return steps.some((step) => step.transitLeg?.lineId === lineId);
}
