import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";
import { buildBundle, buildHub, buildRoute } from "@dev/factories/content";

function parseWith(overrides: object) {
  return parseContentBundle(JSON.stringify({ ...buildBundle(), ...overrides }));
}

describe("a valid bundle", () => {
  it("is indexed by id", () => {
    expect(parseWith({}).routes.get("route")).toEqual(buildRoute());
  });

  it("groups routes by destination, in bundle order", () => {
    const routes = [buildRoute({ id: "second" }), buildRoute({ id: "first" })];

    expect(parseWith({ routes }).routesByDestinationId.get("destination")).toEqual(routes);
  });

  it.each([
    "transitLines",
    "stations",
    "runways",
    "operatorContacts",
    "unsupportedDestinations",
    "holidays",
  ])("may omit %s", (collectionName) => {
    expect(parseWith({ [collectionName]: undefined }).bundle).toHaveProperty(collectionName, []);
  });

  it("may have unknown keys, which are dropped", () => {
    const content = parseWith({ routes: [{ ...buildRoute(), futureField: true }] });

    expect(content.routes.get("route")).toEqual(buildRoute());
  });

  it.each([undefined, null, ""])("may have %p as a Korean text", (titleKo) => {
    const content = parseWith({ routes: [{ ...buildRoute(), titleKo }] });

    expect(content.routes.get("route")?.titleKo).toBe("");
  });
});

describe("an invalid bundle", () => {
  it.each(["", "{", "<html></html>"])("is rejected as invalid_json: %p", (text) => {
    expect(() => parseContentBundle(text)).toThrow(
      expect.objectContaining({ code: "invalid_json" }),
    );
  });

  it.each(["null", "[]", "3", "{}"])("is rejected as invalid_schema: %p", (text) => {
    expect(() => parseContentBundle(text)).toThrow(
      expect.objectContaining({ code: "invalid_schema" }),
    );
  });

  it.each([
    ["version", { version: "" }],
    ["publishedAt", { publishedAt: "2027-02-30" }],
    ["hubs", { hubs: [] }],
    ["hubs.0.lat", { hubs: [buildHub({ lat: 91 })] }],
    ["routes.0.fareMinKrw", { routes: [buildRoute({ fareMinKrw: -1 })] }],
    ["routes.0.timeMaxMin", { routes: [buildRoute({ timeMaxMin: 80.5 })] }],
    ["routes.0.luggage", { routes: [{ ...buildRoute(), luggage: "heavy" }] }],
    ["routes.0.titleEn", { routes: [buildRoute({ titleEn: undefined })] }],
  ])("is rejected with the path %s", (expectedPath, overrides) => {
    expect(() => parseWith(overrides)).toThrow(`${expectedPath}: `);
  });

  it("is rejected for a duplicate id", () => {
    expect(() => parseWith({ routes: [buildRoute(), buildRoute()] })).toThrow(
      'routes: duplicate id "route"',
    );
  });

  it("is rejected for a fare min above max", () => {
    expect(() => parseWith({ routes: [buildRoute({ fareMinKrw: 5001 })] })).toThrow(
      expect.objectContaining({ code: "invalid_range" }),
    );
  });

  it("is rejected for a dangling id", () => {
    expect(() => parseWith({ steps: [] })).toThrow(
      expect.objectContaining({ code: "dangling_reference" }),
    );
  });
});
