import type { Route } from "@/features/content/schema";
import { requiresCash } from "@/features/routes/lib/fares";
import type { HolidayCalendar } from "@/features/routes/lib/holidays";
import { compareRoutesByDefault } from "@/features/routes/lib/route-order";
import { getServiceStatus, type ServiceStatus } from "@/features/routes/lib/service-status";
import type { TripOptions } from "@/features/traveler/lib/traveler-state";

export interface Alternative {
  route: Route;
  status: ServiceStatus;
}

export interface AlternativeCriteria extends Pick<TripOptions, "isCardOnly" | "isStepFree"> {
  now: Date;
  isCardRejected: boolean;
  /** Routes that the traveler has already switched away from. */
  abandonedRouteIds: string[];
}

/**
 * Puts running routes first and the others in order of departure. Ties go to the route that suits
 * the traveler best. None is hidden: a traveler who is stuck may have no other.
 */
export function rankAlternatives(
  routes: Route[],
  calendar: HolidayCalendar,
  criteria: AlternativeCriteria,
): Alternative[] {
  return routes
    .map((route) => ({ route, status: getServiceStatus(route, calendar, criteria.now) }))
    .sort(
      (first, second) =>
        getWaitMs(first.status, criteria.now) - getWaitMs(second.status, criteria.now) ||
        countConflicts(first.route, criteria) - countConflicts(second.route, criteria) ||
        compareRoutesByDefault(first.route, second.route),
    );
}

function getWaitMs(status: ServiceStatus, now: Date): number {
  return status.kind === "not_running" ? status.departureAt.getTime() - now.getTime() : 0;
}

function countConflicts(route: Route, criteria: AlternativeCriteria): number {
  const { isCardRejected, isCardOnly, isStepFree, abandonedRouteIds } = criteria;
  const conflicts = [
    abandonedRouteIds.includes(route.id),
    isCardRejected && route.foreignCard !== "yes",
    (isCardRejected || isCardOnly) && requiresCash(route),
    isStepFree && route.stepFreeAccess === "no",
  ];
  return conflicts.filter(Boolean).length;
}
