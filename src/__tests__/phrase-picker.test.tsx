import { screen } from "@testing-library/react-native";

import { buildBundle, buildPhrase, buildStep } from "@dev/factories/content";
import { buildLodging } from "@dev/factories/lodging";
import { buildActiveJourney } from "@dev/factories/traveler";

import { getRenderedText, pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const bundle = buildBundle({
  phrases: [
    buildPhrase({ situation: "basics" }),
    buildPhrase({ id: "meter", en: "Meter, please.", situation: "taxi" }),
    buildPhrase({ id: "ticket", en: "One ticket.", ko: "한 장 주세요", category: "step" }),
    buildPhrase({ id: "gate", en: "Is this the gate?", category: "step" }),
    buildPhrase({ id: "other-route", en: "Is this the bus?", category: "step" }),
  ],
  steps: ["ticket", "gate", "ticket", null].map((phraseId, index) =>
    buildStep({ order: index + 1, phraseId }),
  ),
});
const journeys = [buildActiveJourney({ bundle, stepIndex: 1 })];

function getPhraseTitles() {
  return screen
    .getAllByHintText("Shows it in large Korean text")
    .map((row) => row.props.accessibilityLabel);
}

async function openPickerFromStep() {
  const app = await renderApp({ url: "/journey", bundle, savedState: { journeys } });
  await pressButton("Show Korean");
  await pressButton("Other phrases");
  return app;
}

describe("the phrase picker", () => {
  it("lists this step's phrase, the journey's other phrases once, then general ones", async () => {
    await openPickerFromStep();

    expect(getPhraseTitles()).toEqual(["Is this the gate?", "One ticket.", "Please help me."]);
  });

  it("lists the phrases of the selected situation", async () => {
    await openPickerFromStep();

    await pressControl("radio", "Taxi");

    expect(getPhraseTitles().at(-1)).toBe("Meter, please.");
  });

  it("displays the selected phrase", async () => {
    await openPickerFromStep();

    await pressButton("One ticket.");

    expect(screen.getByTestId("fitted-paragraph")).toHaveTextContent(
      getRenderedText("한 장 주세요"),
    );
  });

  it("adds no screen to the history", async () => {
    const app = await openPickerFromStep();

    await pressButton("One ticket.");
    await pressButton("Close");

    expect(app.getPathname()).toBe("/journey");
  });

  it("renders a long group one page at a time", async () => {
    const phrases = Array.from({ length: 300 }, (_, index) => buildPhrase({ id: `id-${index}` }));
    await renderApp({ url: "/show-korean", bundle: buildBundle({ phrases, stuckScenarios: [] }) });

    await pressButton("Other phrases");
    await pressButton("Show more");

    expect(getPhraseTitles()).toHaveLength(40);
  });

  it("opens the saved address", async () => {
    const app = await renderApp({ url: "/show-korean", savedState: { lodging: buildLodging() } });

    await pressButton("Other phrases");
    await pressButton(/Show my address/);

    expect(app.getPathname()).toBe("/lodging");
  });

  it("opens the form if no address is saved", async () => {
    const app = await openPickerFromStep();

    await pressButton(/Add my address/);

    expect(app.getPathname()).toBe("/lodging/edit");
  });
});
