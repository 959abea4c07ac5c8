import { createContentIndex } from "@/features/content/lib/content-index";
import { validateReferences } from "@/features/content/lib/validate-references";
import type { ContentBundle } from "@/features/content/schema";
import { buildBundle, buildRoute, buildStation, buildTransitLine } from "@dev/factories/content";

const VALID_BUNDLE = buildBundle({
  transitLines: [buildTransitLine()],
  stations: [buildStation()],
  operatorContacts: [{ id: "contact", nameEn: "Operator", nameKo: "운영사", phoneNumber: "0" }],
});

function validateWith(overrides: Partial<ContentBundle>) {
  validateReferences(createContentIndex({ ...VALID_BUNDLE, ...overrides }));
}

it("accepts a bundle in which every id resolves", () => {
  expect(() => validateWith({})).not.toThrow();
});

it.each([
  ["hubs", { sourceIds: ["missing"] }],
  ["destinations", { hubId: "missing" }],
  ["routes", { hubId: "missing" }],
  ["routes", { destinationId: "missing" }],
  ["routes", { stepIds: ["step-1", "missing"] }],
  ["routes", { sourceIds: ["missing"] }],
  ["routes", { alternativeRouteIds: ["missing"] }],
  ["steps", { phraseId: "missing" }],
  ["steps", { hubId: "missing" }],
  ["steps", { lineId: "missing" }],
  ["steps", { transitLeg: { lineId: "missing", stationIds: ["station", "station"] } }],
  ["steps", { transitLeg: { lineId: "line", stationIds: ["station", "missing"] } }],
  ["stuckScenarios", { phraseId: "missing" }],
  ["stuckScenarios", { phraseIdByMode: { taxi: "missing" } }],
  ["stuckScenarios", { sourceIds: ["missing"] }],
  ["stuckScenarios", { actions: [{ lineIds: ["missing"] }] }],
  ["stuckScenarios", { actions: [{ hubIds: ["missing"] }] }],
  ["stuckScenarios", { actions: [{ operatorContactId: "missing" }] }],
  ["guides", { sourceIds: ["missing"] }],
  ["guides", { sections: [{ phraseIds: ["missing"] }] }],
  ["transitLines", { operatorContactId: "missing" }],
  ["transitLines", { stationIds: ["missing"] }],
  ["operatorContacts", { sourceIds: ["missing"] }],
] as const)("rejects %s with %j", (collectionName, fields) => {
  const entities = VALID_BUNDLE[collectionName].map((entity) => ({ ...entity, ...fields }));

  expect(() => validateWith({ [collectionName]: entities })).toThrow('unknown id "missing"');
});

it("names the entity and the field of a dangling id", () => {
  expect(() => validateWith({ routes: [buildRoute({ hubId: "missing" })] })).toThrow(
    'route "route": hubId has unknown id "missing"',
  );
});

it("rejects a route with no steps", () => {
  expect(() => validateWith({ routes: [buildRoute({ stepIds: [] })] })).toThrow("stepIds is empty");
});

it("rejects a route that has one step twice", () => {
  const route = buildRoute({ stepIds: ["step-1", "step-1"] });

  expect(() => validateWith({ routes: [route] })).toThrow("repeats an id");
});
