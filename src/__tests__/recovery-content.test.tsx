import { fireEvent, screen } from "@testing-library/react-native";

import { AMBULANCE_NUMBER, POLICE_NUMBER } from "@/constants/help-numbers";
import { getRideLines, resolveItinerary } from "@/features/content/lib/itinerary";
import type { StepType } from "@/features/content/schema";
import { findAlternativeRoutes } from "@/features/recovery/lib/alternative-routes";
import { getCallPhrase } from "@/features/recovery/lib/call-phrase";
import { rankAlternatives } from "@/features/recovery/lib/rank-alternatives";
import { createRecoveryPlan } from "@/features/recovery/lib/recovery-plan";
import { findActiveJourney } from "@/features/traveler/lib/journey-selectors";
import { createKoreaInstant } from "@/lib/korea-time";
import { buildTripOptions } from "@dev/factories/routes";
import {
  BUS_ROUTE_ID,
  INTERCITY_ROUTE_ID,
  RAIL_ROUTE_ID,
  startJourneyAt,
} from "@dev/scenarios/presets";

import { pressButton } from "./support/interactions";
import { flushPromises, renderApp } from "./support/render-app";
import { shippedBundle, shippedContent } from "./support/shipped-bundle";

/** Every step of every shipped route, with its alternatives after a sell-out. */
const routeSteps = shippedBundle.routes.flatMap((route) => {
  const routeSnapshot = resolveItinerary(shippedContent, route);
  return routeSnapshot.steps.map((step, currentStepIndex) => {
    const journey = { routeSnapshot, currentStepIndex };
    const alternatives = findAlternativeRoutes(shippedContent, { journey, type: "sold_out" });
    return { label: `${route.id}: ${step.id}`, route, step, alternatives };
  });
});

async function openScenario(title: string, routeId: string, stepType: StepType) {
  const savedState = startJourneyAt(routeId, (step) => step.stepType === stepType)(shippedBundle);
  const app = await renderApp({ url: "/stuck", bundle: shippedBundle, savedState });
  await pressButton(title);
  return app;
}

async function switchToFirstAlternative() {
  const [switchButton] = screen.queryAllByRole("button", { name: "Switch to alternative route" });
  if (!switchButton) throw new Error("the Recovery sheet offers no alternative");
  fireEvent.press(switchButton);
  await flushPromises();
}

describe("acceptance check 8: stuck with alternative, on every shipped route", () => {
  const hours = Array.from({ length: 24 }, (_, hour) => hour);

  it.each(hours)("offers a route on each step at %i:00", (hour) => {
    const now = createKoreaInstant("2027-01-13", hour * 60);
    const criteria = { ...buildTripOptions(), now, isCardRejected: false, abandonedRouteIds: [] };

    const stepsWithoutAlternative = routeSteps
      .filter(({ route }) => route.alternativeRouteIds.length > 0)
      .filter(
        ({ alternatives }) => rankAlternatives(alternatives, shippedBundle, criteria).length === 0,
      );

    expect(stepsWithoutAlternative.map(({ label }) => label)).toEqual([]);
  });
});

describe("the shipped recovery content", () => {
  it.each(shippedBundle.stuckScenarios)(
    "has two or more actions for $id on each step",
    (scenario) => {
      const stepsWithFewActions = routeSteps.filter(
        ({ step }) => createRecoveryPlan(shippedContent, scenario, step).actions.length < 2,
      );

      expect(stepsWithFewActions.map(({ label }) => label)).toEqual([]);
    },
  );

  it.each([
    [POLICE_NUMBER, /police/],
    [AMBULANCE_NUMBER, /ambulance/],
    ["02-2664-9898", /use your phone/],
  ])("has a phrase for a device that cannot call %s", (phoneNumber, expectedMeaning) => {
    expect(getCallPhrase(shippedContent, phoneNumber).en).toMatch(expectedMeaning);
  });
});

describe("any train sold out at Seoul Station", () => {
  const offers = routeSteps
    .filter(({ step }) => step.hubId === "seoul-station" && step.line?.mode === "train")
    .flatMap(({ step, alternatives }) => alternatives.map((route) => ({ step, route })));

  it("has only alternatives that start there", () => {
    expect(new Set(offers.map(({ route }) => route.hubId))).toEqual(new Set(["seoul-station"]));
  });

  it("has no alternative on the same line", () => {
    const sameLineOffers = offers.filter(({ step, route }) =>
      getRideLines(resolveItinerary(shippedContent, route)).some(({ id }) => id === step.line?.id),
    );

    expect(sameLineOffers).toEqual([]);
  });
});

describe("the KTX to Busan is sold out at Seoul Station", () => {
  it("suggests a standing ticket, a later train and then another route", async () => {
    await openScenario("The train is sold out", INTERCITY_ROUTE_ID, "transfer");

    expect(screen.root).toHaveTextContent(/standing ticket.*later trains.*From Seoul Station/);
  });

  it("switches to a route whose first step is at Seoul Station", async () => {
    const app = await openScenario("The train is sold out", INTERCITY_ROUTE_ID, "transfer");

    await switchToFirstAlternative();

    const journey = findActiveJourney((await app.readSavedState()).journeys);
    expect(journey?.routeSnapshot.steps[0]?.hubId).toBe("seoul-station");
  });

  it("suggests an untried route when the alternative is sold out too", async () => {
    const app = await openScenario("The train is sold out", "seoul-station-busan-ktx", "board");
    await switchToFirstAlternative();

    await pressButton("I am stuck");
    await pressButton("The train is sold out");
    await switchToFirstAlternative();

    const { journeys } = await app.readSavedState();
    expect(new Set(journeys.map(({ routeId }) => routeId)).size).toBe(3);
  });
});

describe("the gate stays shut after a tap", () => {
  beforeEach(() => openScenario("The gate will not open", RAIL_ROUTE_ID, "board"));

  it("says to press the call button at the wide gate", () => {
    expect(screen.getByText(/call button at the wide gate/)).toBeOnTheScreen();
  });

  it("offers a phrase for staff", () => {
    expect(screen.getByRole("button", { name: /The gate will not open\./ })).toBeOnTheScreen();
  });
});

describe("a bag left on the airport bus", () => {
  beforeEach(() => openScenario("I left something behind", BUS_ROUTE_ID, "exit"));

  it("shows the bus number", () => {
    expect(screen.getByText("6015")).toBeOnTheScreen();
  });

  it("shows that operator's phone number", () => {
    expect(
      screen.getByRole("button", { name: "Call Airport Limousine, 02-2664-9898" }),
    ).toBeOnTheScreen();
  });

  it("offers a phrase that asks staff to call the bus company", () => {
    expect(screen.getByRole("button", { name: /call the bus company/ })).toBeOnTheScreen();
  });
});
