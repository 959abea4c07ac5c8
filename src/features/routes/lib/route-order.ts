import type { Route } from "@/features/content/schema";

import { quoteFare } from "./fares";

export const SORT_KEYS = ["suggested", "time", "fare", "luggage", "risk"] as const;

export type SortKey = (typeof SORT_KEYS)[number];

const LUGGAGE_RANKS: Record<Route["luggage"], number> = { easy: 0, medium: 1, hard: 2 };
const RISK_RANKS: Record<Route["transferRisk"], number> = { low: 0, med: 1, high: 2 };

export interface SortCriteria {
  sortKey: SortKey;
  instant: Date;
  travelerCount: number;
}

/** The default order: transfer risk, then maximum time, then maximum fare. */
export function compareRoutesByDefault(first: Route, second: Route): number {
  return (
    RISK_RANKS[first.transferRisk] - RISK_RANKS[second.transferRisk] ||
    first.timeMaxMin - second.timeMaxMin ||
    first.fareMaxKrw - second.fareMaxKrw
  );
}

/** Returns a sorted copy of `routes`. The default order breaks ties. */
export function sortRoutes(routes: readonly Route[], criteria: SortCriteria): Route[] {
  return routes
    .map((route) => ({ route, sortValue: getSortValue(route, criteria) }))
    .sort(
      (first, second) =>
        first.sortValue - second.sortValue || compareRoutesByDefault(first.route, second.route),
    )
    .map(({ route }) => route);
}

/** A range sorts by its maximum, as in the default order. */
function getSortValue(route: Route, { sortKey, instant, travelerCount }: SortCriteria): number {
  switch (sortKey) {
    case "time":
      return route.timeMaxMin;
    case "fare":
      return quoteFare(route, instant, travelerCount).partyFare.max;
    case "luggage":
      return LUGGAGE_RANKS[route.luggage];
    case "risk":
    case "suggested":
      return RISK_RANKS[route.transferRisk];
  }
}
