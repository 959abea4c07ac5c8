import type { Route } from "@/features/content/schema";
import {
  rankAlternatives,
  type AlternativeCriteria,
} from "@/features/recovery/lib/rank-alternatives";
import { buildBundle, buildRoute } from "@dev/factories/content";
import { buildFrequentTimetable, buildServiceHours, buildTripOptions } from "@dev/factories/routes";

const now = new Date("2027-01-14T01:00:00+09:00");

/** Ranks a route named "fast" and one named "slow", which the default order puts last. */
function rankPair(
  fastOverrides: Partial<Route>,
  slowOverrides: Partial<Route>,
  criteriaOverrides: Partial<AlternativeCriteria> = {},
) {
  const routes = [
    buildRoute({ id: "slow", timeMaxMin: 120, ...slowOverrides }),
    buildRoute({ id: "fast", timeMaxMin: 70, ...fastOverrides }),
  ];
  const criteria = {
    ...buildTripOptions(),
    now,
    isCardRejected: false,
    abandonedRouteIds: [],
    ...criteriaOverrides,
  };
  return rankAlternatives(routes, buildBundle(), criteria).map(({ route }) => route.id);
}

function buildDayService(firstTime: string): Partial<Route> {
  return { serviceHours: buildServiceHours(buildFrequentTimetable(firstTime, "22:00")) };
}

describe("rankAlternatives", () => {
  it("uses the default order among running routes", () => {
    expect(rankPair({}, {})).toEqual(["fast", "slow"]);
  });

  it("puts a running route before one that is not running", () => {
    expect(rankPair(buildDayService("05:00"), {})).toEqual(["slow", "fast"]);
  });

  it("puts the earliest departure first when nothing runs", () => {
    expect(rankPair(buildDayService("07:00"), buildDayService("05:00"))).toEqual(["slow", "fast"]);
  });

  it("prefers a route that takes foreign cards throughout after a rejected card", () => {
    const routeIds = rankPair({ foreignCard: "partial" }, {}, { isCardRejected: true });

    expect(routeIds).toEqual(["slow", "fast"]);
  });

  it("puts a route that needs cash last for a traveler with only a card", () => {
    expect(rankPair({ cashNeeded: true }, {}, { isCardOnly: true })).toEqual(["slow", "fast"]);
  });

  it("puts a route with stairs last for a traveler who needs step-free access", () => {
    expect(rankPair({ stepFreeAccess: "no" }, {}, { isStepFree: true })).toEqual(["slow", "fast"]);
  });
});
