import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildBundle, buildRoute } from "@dev/factories/content";
import { buildFrequentTimetable, buildServiceHours } from "@dev/factories/routes";
import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const AFTER_LAST_DEPARTURE = "2027-01-14T01:00:00+09:00";

const serviceHours = buildServiceHours(buildFrequentTimetable("06:00", "23:00"));
const bundle = buildBundle({
  routes: [buildRoute({ id: "bus", serviceHours }), buildRoute({ id: "train" })],
});

function renderBusDetail({ activeRouteId, now }: { activeRouteId?: string; now?: string } = {}) {
  const journeys = activeRouteId
    ? [buildActiveJourney({ bundle, routeId: activeRouteId, stepIndex: 2 })]
    : [];
  return renderApp({ url: "/routes/bus", bundle, savedState: { journeys }, now });
}

describe("acceptance check 4: Starting a journey", () => {
  it("opens the Step Card at step 1", async () => {
    await renderBusDetail();

    await pressButton("Start journey");

    expect(screen.getByRole("heading", { name: "Step 1 of 4" })).toBeOnTheScreen();
  });

  it("adds Continue journey to Home", async () => {
    const app = await renderBusDetail();
    await pressButton("Start journey");

    await pressButton("Close");

    expect(app.getPathname()).toBe("/");
    expect(screen.getByRole("button", { name: "Continue journey" })).toBeOnTheScreen();
  });
});

describe("a double tap on Start journey", () => {
  it("starts one journey and asks no question", async () => {
    const app = await renderBusDetail();
    const startButton = screen.getByRole("button", { name: "Start journey" });

    await act(async () => {
      fireEvent.press(startButton);
      app.services.clock.advanceTime(300);
      fireEvent.press(startButton);
    });

    expect((await app.readSavedState()).journeys).toHaveLength(1);
    expect(screen.queryByText("End your current journey?")).not.toBeOnTheScreen();
  });
});

describe("starting while another route is the active journey", () => {
  it("keeps that journey if the traveler declines", async () => {
    const app = await renderBusDetail({ activeRouteId: "train" });
    await pressButton("Start journey");

    await pressButton("Keep my journey");

    expect((await app.readSavedState()).journeys).toMatchObject([
      { routeId: "train", status: "active" },
    ]);
  });

  it("abandons that journey once the traveler confirms", async () => {
    const app = await renderBusDetail({ activeRouteId: "train" });
    await pressButton("Start journey");

    await pressButton("End it and start this one");

    expect((await app.readSavedState()).journeys).toMatchObject([
      { routeId: "bus", status: "active" },
      { routeId: "train", status: "abandoned" },
    ]);
  });
});

describe("the route of the active journey", () => {
  it("can be continued at its current step", async () => {
    await renderBusDetail({ activeRouteId: "bus" });

    await pressButton("Continue journey");

    expect(screen.getByRole("heading", { name: "Step 3 of 4" })).toBeOnTheScreen();
  });

  it("can be started over after a confirmation", async () => {
    await renderBusDetail({ activeRouteId: "bus" });

    await pressButton("Start over");
    await pressButton("End it and start this one");

    expect(screen.getByRole("heading", { name: "Step 1 of 4" })).toBeOnTheScreen();
  });
});

describe("starting a route that is not running", () => {
  it("asks for confirmation before it saves a journey", async () => {
    const app = await renderBusDetail({ now: AFTER_LAST_DEPARTURE });

    await pressButton("Start journey");

    expect(screen.getByRole("heading", { name: "This route is not running" })).toBeOnTheScreen();
    expect((await app.readSavedState()).journeys).toEqual([]);
  });

  it("starts once the traveler confirms", async () => {
    await renderBusDetail({ now: AFTER_LAST_DEPARTURE });
    await pressButton("Start journey");

    await pressButton("Start anyway");

    expect(screen.getByRole("heading", { name: "Step 1 of 4" })).toBeOnTheScreen();
  });

  it("still asks before it replaces the active journey", async () => {
    await renderBusDetail({ activeRouteId: "train", now: AFTER_LAST_DEPARTURE });
    await pressButton("Start journey");

    await pressButton("Start anyway");

    expect(screen.getByRole("heading", { name: "End your current journey?" })).toBeOnTheScreen();
  });
});
