import { screen } from "@testing-library/react-native";

import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { MAP_BUNDLE, renderMap } from "./support/render-map";

const STEP_WITH_PINS = 0;
const STEP_WITHOUT_COORDINATES = 1;

function renderStepCard(stepIndex: number) {
  const journey = buildActiveJourney({ bundle: MAP_BUNDLE, stepIndex });
  return renderMap({ url: "/journey", savedState: { journeys: [journey] } });
}

it("opens the step's map", async () => {
  const app = await renderStepCard(STEP_WITH_PINS);

  await pressButton("See it on the map");

  expect(app.getPathname()).toBe("/map/step-1");
});

it("is absent from a step without coordinates", async () => {
  await renderStepCard(STEP_WITHOUT_COORDINATES);

  expect(screen.queryByRole("button", { name: "See it on the map" })).toBeNull();
});

it("reads no map asset until a step has coordinates", async () => {
  const app = await renderStepCard(STEP_WITHOUT_COORDINATES);

  expect(app.getReadAssetNames()).toEqual(["contentBundle"]);
});

it("draws from the tiles without the web page", async () => {
  const app = await renderStepCard(STEP_WITH_PINS);

  expect(app.getReadAssetNames()).toEqual(["contentBundle", "mapTiles"]);
});

it("shares one read of the tiles with Map View", async () => {
  const app = await renderStepCard(STEP_WITH_PINS);

  await pressButton("See it on the map");

  expect(app.getReadAssetNames()).toEqual(["contentBundle", "mapTiles", "mapPage"]);
});
