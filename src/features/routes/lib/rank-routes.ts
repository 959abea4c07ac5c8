import type { Route } from "@/features/content/schema";
import type { TripOptions } from "@/features/traveler/lib/traveler-state";
import { groupBy } from "@/lib/group-by";

import { requiresCash } from "./fares";
import type { HolidayCalendar } from "./holidays";
import { sortRoutes, type SortCriteria } from "./route-order";
import { getServiceStatus, isRunning } from "./service-status";

export type RankingCriteria = SortCriteria & TripOptions;

export interface RouteRanking {
  mainRoutes: Route[];
  /** Listed after `mainRoutes` under their own heading. Empty under an explicit sort. */
  notRunningRoutes: Route[];
  /** The number of routes that the filters removed. */
  hiddenCount: number;
}

/** Filters, sorts and groups the routes of one destination, as Route Compare lists them. */
export function rankRoutes(
  routes: readonly Route[],
  calendar: HolidayCalendar,
  criteria: RankingCriteria,
): RouteRanking {
  const matchingRoutes = routes.filter((route) => matchesFilters(route, criteria));
  const sortedRoutes = sortRoutes(matchingRoutes, criteria);
  const hiddenCount = routes.length - matchingRoutes.length;
  if (criteria.sortKey !== "suggested") {
    return { mainRoutes: sortedRoutes, notRunningRoutes: [], hiddenCount };
  }

  const routesByIsRunning = groupBy(sortedRoutes, (route) =>
    isRunning(getServiceStatus(route, calendar, criteria.instant)),
  );
  return {
    mainRoutes: routesByIsRunning.get(true) ?? [],
    notRunningRoutes: routesByIsRunning.get(false) ?? [],
    hiddenCount,
  };
}

function matchesFilters(route: Route, { isCardOnly, isStepFree }: TripOptions): boolean {
  if (isCardOnly && requiresCash(route)) return false;
  return !(isStepFree && route.stepFreeAccess === "no");
}
