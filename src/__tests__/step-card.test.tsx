import { screen } from "@testing-library/react-native";

import type { Step } from "@/features/content/schema";
import { buildBundle, buildStation, buildSteps, buildTransitLine } from "@dev/factories/content";
import { buildActiveJourney, buildSettings } from "@dev/factories/traveler";

import { getRenderedText, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const stations = [1, 2, 3, 4, 5, 6].map((number) =>
  buildStation({ id: `stop-${number}`, nameEn: `Stop ${number}`, nameKo: `정류장 ${number}` }),
);

const rideStep: Partial<Step> = {
  transitLeg: {
    lineId: "line",
    direction: { en: "Toward Jinjeop", ko: "진접 방면" },
    stationIds: stations.map((station) => station.id),
  },
};

function renderFirstStep(stepOverrides: Partial<Step>, settings = buildSettings()) {
  const bundle = buildBundle({
    steps: buildSteps(stepOverrides),
    transitLines: [buildTransitLine()],
    stations,
  });
  return renderApp({
    url: "/journey",
    bundle,
    savedState: { settings, journeys: [buildActiveJourney({ bundle })] },
  });
}

function getTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe("Step Card", () => {
  it("lists the checks", async () => {
    await renderFirstStep({ checks: [{ en: "The gate is blue", ko: "파란 개찰구" }] });

    expect(screen.getByText("The gate is blue")).toBeOnTheScreen();
  });

  it("shows the payment method with its fare range", async () => {
    await renderFirstStep({ payMethod: "cash", fareMinKrw: 4750, fareMaxKrw: 4950 });

    expect(getTexts(/Cash|₩/)).toEqual(["Cash, in won", "₩4,750–₩4,950"]);
  });

  it("shows one value for a fare whose bounds are equal", async () => {
    await renderFirstStep({ payMethod: "card", fareMinKrw: 17000, fareMaxKrw: 17000 });

    expect(screen.getByText("₩17,000")).toBeOnTheScreen();
  });

  it("formats a fare range for screen readers", async () => {
    await renderFirstStep({ payMethod: "cash", fareMinKrw: 4750, fareMaxKrw: 4950 });

    expect(screen.getByLabelText("from 4,750 to 4,950 won")).toBeOnTheScreen();
  });

  it("shows what to do if the card fails", async () => {
    await renderFirstStep({ paymentFallback: { en: "Go to the counter.", ko: "창구로 가세요." } });

    expect(screen.getByText("Go to the counter.")).toBeOnTheScreen();
  });

  it("shows the sign in both languages", async () => {
    await renderFirstStep({ signTextKo: "공항철도", signTextEn: "Airport Railroad" });

    expect(screen.getByText(getRenderedText("공항철도"))).toBeOnTheScreen();
    expect(screen.getByText("Airport Railroad")).toBeOnTheScreen();
  });

  it("marks Korean text as Korean for screen readers", async () => {
    await renderFirstStep({ signTextKo: "공항철도" });

    expect(screen.getByText(getRenderedText("공항철도"))).toHaveProp("accessibilityLanguage", "ko");
  });

  it("falls back to English when the Korean instruction is empty", async () => {
    await renderFirstStep({ instructionKo: "" }, buildSettings({ language: "ko" }));

    expect(screen.getByRole("heading", { name: "Instruction 1" })).toBeOnTheScreen();
  });

  it("reads a later step from the step list without moving the journey", async () => {
    const app = await renderFirstStep({});

    await pressButton("All steps");
    await pressButton("Instruction 3");

    expect(screen.getByRole("button", { name: "Instruction 3" })).toBeExpanded();
    expect((await app.readSavedState()).journeys).toMatchObject([{ currentStepIndex: 0 }]);
  });
});

describe("a traveler on a ride who is unsure of the stop", () => {
  it("sees the direction and the stop count", async () => {
    await renderFirstStep(rideStep);

    expect(getTexts(/^\d stops$|^Toward/)).toEqual(["5 stops", "Toward Jinjeop"]);
  });

  it("sees the preceding stop marked", async () => {
    await renderFirstStep(rideStep);

    expect(getTexts(/^Stop \d|^Get /)).toEqual([
      "Stop 1",
      "Stop 5",
      "Get ready after this stop",
      "Stop 6",
      "Get off here",
    ]);
  });

  it("expands the list to every stop in order", async () => {
    await renderFirstStep(rideStep);

    await pressButton("3 more stops");

    expect(getTexts(/^Stop \d/)).toEqual(stations.map((station) => station.nameEn));
  });

  it("sees each stop's Korean name", async () => {
    await renderFirstStep(rideStep);

    await pressButton("3 more stops");

    for (const { nameKo } of stations) {
      expect(screen.getByText(getRenderedText(nameKo))).toBeOnTheScreen();
    }
  });
});
