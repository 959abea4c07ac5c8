interface EntityIds {
  destinationId: string;
  routeId: string;
  stepId: string;
  guideId: string;
}

/** Returns a URL for every screen. Completion needs a journey with the id "completed-journey". */
export function listScreenUrls({ destinationId, routeId, stepId, guideId }: EntityIds) {
  return [
    "/",
    "/destinations",
    `/destinations/${destinationId}`,
    `/routes/${routeId}`,
    "/journey",
    "/completion/completed-journey",
    "/show-korean",
    "/phrases",
    "/lodging",
    "/lodging/edit",
    "/stuck",
    "/guides",
    `/guides/${guideId}`,
    `/map/${stepId}`,
    "/settings",
    "/history",
    "/sources",
    "/privacy",
  ];
}
