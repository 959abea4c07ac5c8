import type { Href } from "expo-router";

import type { ContentIndex } from "@/features/content/lib/content-index";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";

/** Returns where to replace a retired route: its destination's routes, if any remain. */
export function getReplacementHref(journey: ActiveJourney, content: ContentIndex): Href {
  const destinationId = journey.routeSnapshot.destination.id;
  if (!content.routesByDestinationId.has(destinationId)) return "/destinations";
  return { pathname: "/destinations/[destinationId]", params: { destinationId } };
}
