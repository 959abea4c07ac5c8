import { screen } from "@testing-library/react-native";

import type { ContentBundle, Route } from "@/features/content/schema";
import { buildBundle, buildRoute, buildStuckScenario } from "@dev/factories/content";
import { buildTransferBundle, removeRoutes, TRANSFER_STEP_INDEX } from "@dev/factories/recovery";
import { buildFrequentTimetable, buildServiceHours } from "@dev/factories/routes";
import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const SWITCH_LABEL = "Switch to alternative route";
const NIGHT = "2027-01-14T01:00:00+09:00";

const dayService = { serviceHours: buildServiceHours(buildFrequentTimetable("05:30", "22:00")) };

function buildBundleWithAlternative(overrides: Partial<Route> = {}) {
  const alternative = buildRoute({ id: "second", stepIds: ["step-1", "step-2"], ...overrides });
  return buildBundle({ routes: [buildRoute({ alternativeRouteIds: ["second"] }), alternative] });
}

async function reportSoldOut(bundle: ContentBundle, now?: string) {
  const journey = buildActiveJourney({ bundle, stepIndex: TRANSFER_STEP_INDEX.atStation });
  const app = await renderApp({
    url: "/journey",
    bundle,
    now,
    savedState: { journeys: [journey] },
  });
  await pressButton("I am stuck");
  await pressButton("The train is sold out");
  return app;
}

describe("acceptance check 8: stuck with alternative", () => {
  it("abandons the old journey and starts the alternative", async () => {
    const app = await reportSoldOut(buildBundleWithAlternative());

    await pressButton(SWITCH_LABEL);

    expect((await app.readSavedState()).journeys).toMatchObject([
      { routeId: "second", status: "active" },
      { routeId: "route", status: "abandoned" },
    ]);
  });

  it("opens the new journey at step 1", async () => {
    await reportSoldOut(buildBundleWithAlternative());

    await pressButton(SWITCH_LABEL);

    expect(screen.getByRole("heading", { name: "Step 1 of 2" })).toBeOnTheScreen();
  });

  it("switches to an alternative that is not running yet", async () => {
    await reportSoldOut(buildBundleWithAlternative(dayService), NIGHT);

    await pressButton(SWITCH_LABEL);

    expect(screen.getByRole("heading", { name: "Step 1 of 2" })).toBeOnTheScreen();
  });
});

describe("an alternative's card", () => {
  it.each(["60–80 min", "₩4,000–₩5,000", "From Central Station"])("shows %s", async (text) => {
    await reportSoldOut(buildTransferBundle());

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("shows the route's lines", async () => {
    await reportSoldOut(buildTransferBundle());

    expect(screen.getByRole("img", { name: "Express bus" })).toBeOnTheScreen();
  });

  it("includes the night surcharge in the fare", async () => {
    const fareSurcharges = [{ startMinute: 0, endMinute: 120, percent: 40 }];

    await reportSoldOut(buildBundleWithAlternative({ fareSurcharges }), NIGHT);

    expect(screen.getByText("₩5,600–₩7,000")).toBeOnTheScreen();
  });

  it("shows the first departure of a route that is not running", async () => {
    await reportSoldOut(buildBundleWithAlternative(dayService), NIGHT);

    expect(screen.getByText(/First departure 05:30/)).toBeOnTheScreen();
  });
});

describe("the alternatives of a Recovery sheet", () => {
  it.each([
    [NIGHT, "No other route is running now. The first leaves at 05:30."],
    [
      "2027-01-13T23:00:00+09:00",
      "No other route is running now. The first leaves tomorrow at 05:30.",
    ],
  ])("say at %s when the first one runs", async (now, expectedMessage) => {
    await reportSoldOut(buildBundleWithAlternative(dayService), now);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("are offered on a retired route", async () => {
    const journey = buildActiveJourney({ bundle: buildTransferBundle() });
    const bundle = removeRoutes(buildTransferBundle(), "route");
    await renderApp({ url: "/stuck", bundle, savedState: { journeys: [journey] } });

    await pressButton("The train is sold out");

    expect(screen.getByRole("button", { name: SWITCH_LABEL })).toBeOnTheScreen();
  });

  it("are absent from a scenario that offers none", async () => {
    const stuckScenarios = [buildStuckScenario({ offersAlternative: false })];

    await reportSoldOut(buildTransferBundle({ stuckScenarios }));

    expect(screen.queryByRole("button", { name: SWITCH_LABEL })).toBeNull();
  });

  it("are absent without a journey", async () => {
    await renderApp({ url: "/stuck", bundle: buildTransferBundle() });

    await pressButton("The train is sold out");

    expect(screen.queryByRole("button", { name: SWITCH_LABEL })).toBeNull();
  });
});
