import { compileSample, getRouteSteps, type Edit } from "./support/sample";

const BUS_ROUTE_ID = "t1-downtown-bus";

function addBuyStepField(yamlField: string): Edit {
  return ["segments.yaml", "type: buy", `type: buy\n      ${yamlField}`];
}

describe("a route", () => {
  it("is compiled once for each of its hubs", async () => {
    const { destinations } = await compileSample();

    expect([...destinations.keys()]).toEqual(["t1-downtown", "t2-downtown"]);
  });

  it.each([
    ["the fare total", { fareMinKrw: 18_550, fareMaxKrw: 18_650 }],
    ["the time total", { timeMinMin: 75, timeMaxMin: 105 }],
    ["the transfer count", { transfers: 1 }],
    ["the title", { titleEn: "Bus 1 and Line 2", titleKo: "1번 버스 + 2호선" }],
    ["the alternatives", { alternativeRouteIds: ["t1-downtown-taxi"] }],
  ])("derives %s", async (_fieldName, expectedFields) => {
    const { routes } = await compileSample();

    expect(routes.get(BUS_ROUTE_ID)).toMatchObject(expectedFields);
  });

  it("is dated by its oldest figure source, which it lists first", async () => {
    const { routes } = await compileSample();

    expect(routes.get(BUS_ROUTE_ID)).toMatchObject({
      verifiedAt: "2026-10-01",
      sourceIds: ["timetable", "fare-table", "sign-photos"],
    });
  });

  it("adds the extra minutes of its boarding point", async () => {
    const { routes } = await compileSample();

    expect(routes.get("t2-downtown-bus")).toMatchObject({ timeMinMin: 95, timeMaxMin: 125 });
  });

  it("ends its hours at the last departure that makes the transfer on each day type", async () => {
    const { routes } = await compileSample();

    expect(routes.get(BUS_ROUTE_ID)?.serviceHours).toEqual({
      kind: "timetable",
      accessMinutes: 20,
      weekday: { firstDepartureMinute: 6 * 60, lastDepartureMinute: 23 * 60 },
      weekend: { firstDepartureMinute: 6 * 60, lastDepartureMinute: 22 * 60 },
    });
  });

  it("ends its hours one headway earlier when a transfer limits them", async () => {
    const { routes } = await compileSample([
      "lines.yaml",
      "fare: bus",
      "fare: bus\n  headwayMinutes: 40",
    ]);

    expect(routes.get(BUS_ROUTE_ID)?.serviceHours).toMatchObject({
      weekend: { lastDepartureMinute: 21 * 60 + 20 },
    });
  });

  it("rounds the cash to have ready up to a banknote", async () => {
    const { routes } = await compileSample(["payments.yaml", "method: card", "method: cash"]);

    expect(routes.get(BUS_ROUTE_ID)).toMatchObject({ cashNeeded: true, cashAmountKrw: 20_000 });
  });

  it("prices a taxi per vehicle, with the toll exempt from the surcharge", async () => {
    const { routes } = await compileSample();

    expect(routes.get("t1-downtown-taxi")).toMatchObject({
      fareMaxKrw: 63_200,
      fareBasis: "per_vehicle",
      surchargeExemptKrw: 3200,
      fareSurcharges: [{ startMinute: 23 * 60, endMinute: 2 * 60, percent: 40 }],
    });
  });
});

describe("a step", () => {
  it("is shared by routes once their paths have joined", async () => {
    const content = await compileSample();

    const sharedSteps = getRouteSteps(content, "t2-downtown-bus").slice(2);

    expect(sharedSteps).toEqual(getRouteSteps(content, BUS_ROUTE_ID).slice(2));
  });

  it("is shared by the routes of every hub if it omits the hub", async () => {
    const content = await compileSample(addBuyStepField("omitsHub: true"));

    const [firstStep] = getRouteSteps(content, "t2-downtown-bus");

    expect(firstStep).toBe(getRouteSteps(content, BUS_ROUTE_ID)[0]);
  });

  it("keeps its id on another leg to the same stop if its scope is the stop", async () => {
    const scopeEdit = addBuyStepField("scope: stop");
    const [originalStep] = getRouteSteps(await compileSample(scopeEdit), BUS_ROUTE_ID);

    const content = await compileSample(
      scopeEdit,
      ["legs.yaml", "bus-plaza", "other-leg"],
      ["routes.yaml", "bus-plaza", "other-leg"],
      ["guides.yaml", "bus-plaza", "other-leg"],
    );

    expect(getRouteSteps(content, BUS_ROUTE_ID)[0]?.id).toBe(originalStep?.id);
  });

  it("marks a relabeled pin as approximate", async () => {
    const content = await compileSample(
      addBuyStepField("pins: [hub]"),
      addBuyStepField("pinLabel: { en: Counter, ko: 매표소 }"),
    );

    const [buyStep] = getRouteSteps(content, BUS_ROUTE_ID);

    expect(buyStep?.pins).toMatchObject([{ label: "Counter", isApproximate: true }]);
  });

  it("keeps its id after an edit to a fare and to its wording", async () => {
    const original = await compileSample();

    const edited = await compileSample(
      ["fares.yaml", "17000", "18000"],
      ["segments.yaml", "Ride to {to}", "Take {line}"],
    );

    expect([...edited.steps.keys()]).toEqual([...original.steps.keys()]);
  });

  it.each([
    ["west", ["north", "west", "south"]],
    ["east", ["north", "east", "south"]],
  ])("lists the stops of a loop via %s", async (viaId, expectedStationIds) => {
    const content = await compileSample(["legs.yaml", "via: west", `via: ${viaId}`]);

    const rideStep = getRouteSteps(content, BUS_ROUTE_ID).at(-1);

    expect(rideStep?.transitLeg?.stationIds).toEqual(expectedStationIds);
  });

  it("has no pin for a stop whose position is unknown", async () => {
    const [, rideStep] = getRouteSteps(await compileSample(), BUS_ROUTE_ID);

    expect(rideStep?.pins).toEqual([
      { label: "Plaza", labelKo: "플라자", lat: 37.56, lng: 126.97 },
    ]);
  });

  it.each([
    ["플라자", "플라자로 가요."],
    ["광장", "광장으로 가요."],
    ["터미널", "터미널로 가요."],
    ["광장(노포)", "광장(노포)으로 가요."],
    ["DDP", "DDP로 가요."],
  ])("has a phrase with the particle that fits %s", async (stopName, expectedText) => {
    const { bundle } = await compileSample(["stations.yaml", "플라자", stopName]);

    expect(bundle.phrases.map(({ ko }) => ko)).toContain(expectedText);
  });

  it("names a rail station with 역 in Korean", async () => {
    const rideStep = getRouteSteps(await compileSample(), BUS_ROUTE_ID).at(-1);

    expect(rideStep?.instructionKo).toBe("남문역까지 가세요");
  });
});
