import * as fc from "fast-check";

import type { Route } from "@/features/content/schema";
import { rankRoutes, type RankingCriteria } from "@/features/routes/lib/rank-routes";
import { SORT_KEYS, type SortKey } from "@/features/routes/lib/route-order";
import { buildRoute } from "@dev/factories/content";
import { buildFrequentTimetable, buildServiceHours, buildTripOptions } from "@dev/factories/routes";
import { DEFAULT_NOW } from "@dev/fakes/fake-clock";

const RUN_OPTIONS = { seed: 20270113, numRuns: 200 };
const NIGHT_HOURS = buildServiceHours(buildFrequentTimetable("23:30", "28:00"));

// Each field has few values, so that ties are common.
const routesArbitrary = fc
  .array(
    fc.record({
      timeMaxMin: fc.constantFrom(60, 90, 120),
      fareMaxKrw: fc.constantFrom(5000, 17000, 80000),
      luggage: fc.constantFrom("easy", "medium", "hard"),
      transferRisk: fc.constantFrom("low", "med", "high"),
      serviceHours: fc.constantFrom(undefined, NIGHT_HOURS),
    }),
  )
  .map((entries) => entries.map((entry, index) => buildRoute({ id: `route-${index}`, ...entry })));

type ValueGetter = (route: Route) => number;

const getTime: ValueGetter = (route) => route.timeMaxMin;
const getFare: ValueGetter = (route) => route.fareMaxKrw;
const getRisk: ValueGetter = (route) => ["low", "med", "high"].indexOf(route.transferRisk);
const getLuggage: ValueGetter = (route) => ["easy", "medium", "hard"].indexOf(route.luggage);

/** The oracle: one stable sort per getter, from the least significant to the most. */
function sortByValues(routes: Route[], getters: ValueGetter[]) {
  return getters.reduceRight(
    (sortedRoutes, getValue) =>
      sortedRoutes.sort((first, second) => getValue(first) - getValue(second)),
    [...routes],
  );
}

function rankWithDefaults(routes: Route[], overrides: Partial<RankingCriteria> = {}) {
  const instant = new Date(DEFAULT_NOW);
  return rankRoutes(
    routes,
    { holidays: [] },
    { ...buildTripOptions(), sortKey: "suggested", instant, ...overrides },
  );
}

describe("the order of any routes", () => {
  const defaultGetters = [getRisk, getTime, getFare];

  it("is risk, time and fare by default, within the running and the not-running group", () => {
    const property = fc.property(routesArbitrary, (routes) => {
      const sortedRoutes = sortByValues(routes, defaultGetters);

      expect(rankWithDefaults(routes)).toEqual({
        mainRoutes: sortedRoutes.filter((route) => route.serviceHours !== NIGHT_HOURS),
        notRunningRoutes: sortedRoutes.filter((route) => route.serviceHours === NIGHT_HOURS),
        hiddenCount: 0,
      });
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it.each<[SortKey, ValueGetter]>([
    ["time", getTime],
    ["fare", getFare],
    ["luggage", getLuggage],
    ["risk", getRisk],
  ])("is one list when sorted by %s, with ties in the default order", (sortKey, getValue) => {
    const property = fc.property(routesArbitrary, (routes) => {
      const expectedRoutes = sortByValues(routes, [getValue, ...defaultGetters]);

      expect(rankWithDefaults(routes, { sortKey }).mainRoutes).toEqual(expectedRoutes);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("is unchanged in the input array", () => {
    const property = fc.property(
      routesArbitrary,
      fc.constantFrom(...SORT_KEYS),
      (routes, sortKey) => {
        const originalRoutes = [...routes];

        rankWithDefaults(routes, { sortKey });

        expect(routes).toEqual(originalRoutes);
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });
});

describe("the fare sort", () => {
  const bus = buildRoute({ id: "bus", fareMaxKrw: 18000 });
  const taxi = buildRoute({
    id: "taxi",
    fareMaxKrw: 60000,
    fareBasis: "per_vehicle",
    fareSurcharges: [{ startMinute: 0, endMinute: 120, percent: 40 }],
  });

  it("uses the party's total", () => {
    const ranking = rankWithDefaults([bus, taxi], { sortKey: "fare", travelerCount: 4 });

    expect(ranking.mainRoutes).toEqual([taxi, bus]);
  });

  it("includes the surcharge at the chosen time", () => {
    const instant = new Date("2027-01-14T00:40:00+09:00");

    const ranking = rankWithDefaults([taxi, bus], { sortKey: "fare", travelerCount: 4, instant });

    expect(ranking.mainRoutes).toEqual([bus, taxi]);
  });
});

describe("filters", () => {
  it.each<[Partial<RankingCriteria>, Partial<Route>]>([
    [{ isCardOnly: true }, { cashNeeded: true }],
    [{ isCardOnly: true }, { foreignCard: "no" }],
    [{ isStepFree: true }, { stepFreeAccess: "no" }],
  ])("%j hides a route with %j", (criteria, routeOverrides) => {
    expect(rankWithDefaults([buildRoute(routeOverrides)], criteria)).toMatchObject({
      mainRoutes: [],
      hiddenCount: 1,
    });
  });

  it.each<[Partial<RankingCriteria>, Partial<Route>]>([
    [{ isCardOnly: true }, { foreignCard: "partial" }],
    [{ isStepFree: true }, { stepFreeAccess: "unknown" }],
    [{}, { cashNeeded: true, stepFreeAccess: "no" }],
  ])("%j keeps a route with %j", (criteria, routeOverrides) => {
    expect(rankWithDefaults([buildRoute(routeOverrides)], criteria).mainRoutes).toHaveLength(1);
  });
});
