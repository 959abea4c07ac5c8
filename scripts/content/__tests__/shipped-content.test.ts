import { getRouteSteps } from "./support/sample";
import { shippedContent as content } from "./support/shipped";

const { routes, steps } = content.bundle;

function listFailingIds<Entity extends { id: string }>(
  entities: Entity[],
  isValid: (entity: Entity) => unknown,
): string[] {
  return entities.filter((entity) => !isValid(entity)).map(({ id }) => id);
}

it.each(["icn-t1", "icn-t2"])("offers a choice of routes to 20 destinations from %s", (hubId) => {
  const destinations = content.destinationsByHubId.get(hubId) ?? [];
  const routeCounts = destinations.map(({ id }) => content.routesByDestinationId.get(id)?.length);

  expect(routeCounts.filter((count = 0) => count >= 2).length).toBeGreaterThanOrEqual(20);
});

it("keeps every instruction to 12 words", () => {
  expect(listFailingIds(steps, (step) => step.instructionEn.split(" ").length <= 12)).toEqual([]);
});

it("writes every Korean instruction and check in Hangul", () => {
  const failingIds = listFailingIds(steps, (step) =>
    [step.instructionKo, ...step.checks.map(({ ko }) => ko)].every((text) => /[가-힣]/.test(text)),
  );

  expect(failingIds).toEqual([]);
});

it("says how to pay, and what to do if that fails, on every step with a fare", () => {
  const stepsWithFare = steps.filter(({ fareMinKrw }) => fareMinKrw !== null);

  expect(listFailingIds(stepsWithFare, (step) => step.paymentNote && step.paymentFallback)).toEqual(
    [],
  );
});

it("has a sign on every step that buys a ticket", () => {
  const buySteps = steps.filter(({ stepType }) => stepType === "buy");

  expect(listFailingIds(buySteps, ({ signTextKo }) => signTextKo)).toEqual([]);
});

it("has a boarding step between every purchase and its ride", () => {
  const failingIds = listFailingIds(routes, ({ id }) => {
    const stepTypes = getRouteSteps(content, id).map(({ stepType }) => stepType);
    return !stepTypes.join(" ").includes("buy ride");
  });

  expect(failingIds).toEqual([]);
});

it("starts every route at its hub", () => {
  const failingIds = listFailingIds(
    routes,
    ({ id, hubId }) => getRouteSteps(content, id).find((step) => step.hubId)?.hubId === hubId,
  );

  expect(failingIds).toEqual([]);
});

it("has a booking link on every route with a long-distance train", () => {
  const trainRoutes = routes.filter(({ id }) =>
    getRouteSteps(content, id).some(
      ({ transitLeg }) => content.transitLines.get(transitLeg?.lineId ?? "")?.mode === "train",
    ),
  );

  const failingIds = listFailingIds(trainRoutes, ({ id }) =>
    getRouteSteps(content, id).some(({ bookingUrl }) => bookingUrl),
  );

  expect(failingIds).toEqual([]);
});

it("has an onward route for every route that changes at Seoul Station", () => {
  const changingRoutes = routes.filter(({ id }) =>
    getRouteSteps(content, id).some(
      ({ stepType, hubId }) => stepType === "transfer" && hubId === "seoul-station",
    ),
  );

  const failingIds = listFailingIds(changingRoutes, ({ destinationId }) =>
    content.destinations.has(`seoul-station-${content.destinations.get(destinationId)?.areaId}`),
  );

  expect(failingIds).toEqual([]);
});

it("has a position for every station that the map joins", () => {
  const failingIds = listFailingIds(content.bundle.transitLines, ({ stationIds = [] }) =>
    stationIds.every((id) => content.stations.get(id)?.lat !== undefined),
  );

  expect(failingIds).toEqual([]);
});
