import { screen } from "@testing-library/react-native";

import type { Journey } from "@/features/traveler/lib/traveler-state";
import { buildBundle } from "@dev/factories/content";
import { buildActiveJourney, buildEndedJourney, buildSettings } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const MIXED_JOURNEYS = [
  buildActiveJourney(),
  buildEndedJourney("abandoned"),
  buildEndedJourney("completed"),
];

function renderHistory(journeys: Journey[], bundle = buildBundle()) {
  return renderApp({ url: "/history", bundle, savedState: { journeys } });
}

describe("Journey history", () => {
  it("opens from a Settings row that counts the ended journeys", async () => {
    const app = await renderApp({ url: "/settings", savedState: { journeys: MIXED_JOURNEYS } });

    await pressButton("Journey history, 2");

    expect(app.getPathname()).toBe("/history");
  });

  it("lists the ended journeys, newest first", async () => {
    await renderHistory(MIXED_JOURNEYS);

    const statusLabels = screen.getAllByText(/Arrived|Ended early/);

    expect(statusLabels.map((label) => label.props.children)).toEqual(["Ended early", "Arrived"]);
  });

  it("dates a journey by the day in Korea", async () => {
    const startedAt = new Date("2027-01-10T00:30:00+09:00");

    await renderHistory([buildEndedJourney("completed", { startedAt })]);

    expect(screen.getByText("10 Jan 2027")).toBeOnTheScreen();
  });

  it("opens the route on Go again", async () => {
    const app = await renderHistory([buildEndedJourney("completed")]);

    await pressButton(/Go again/);

    expect(app.getPathname()).toBe("/routes/route");
  });

  it("still names a retired route", async () => {
    await renderHistory([buildEndedJourney("completed")], buildBundle({ routes: [] }));

    expect(screen.getByText("Test train")).toBeOnTheScreen();
  });

  it("says Route retired in place of Go again", async () => {
    await renderHistory([buildEndedJourney("completed")], buildBundle({ routes: [] }));

    expect(screen.getByText("Route retired")).toBeOnTheScreen();
    expect(screen.queryByText("Go again")).toBeNull();
  });

  it("leads from the empty state to the Destination Picker", async () => {
    const app = await renderHistory([]);

    await pressButton("Choose a destination");

    expect(app.getPathname()).toBe("/destinations");
  });

  it("renders only the first cards of 500 journeys", async () => {
    const journey = buildEndedJourney("completed");

    await renderHistory(
      Array.from({ length: 500 }, (_, index) => ({ ...journey, id: `${index}` })),
    );

    expect(screen.getAllByText("Test train").length).toBeLessThan(50);
  });
});

describe("Clear journey history", () => {
  async function openConfirmation() {
    const app = await renderApp({
      url: "/settings",
      savedState: {
        journeys: MIXED_JOURNEYS,
        settings: buildSettings({ usageOptOut: true }),
        lodging: { name: "Test Hotel", address: "1 Test Road", phoneNumber: "" },
      },
    });
    await pressButton("Clear journey history");
    return app;
  }

  it("says how many journeys it will remove", async () => {
    await openConfirmation();

    expect(screen.getByText(/This removes 2 past journeys/)).toBeOnTheScreen();
  });

  it("removes the ended journeys and nothing else", async () => {
    const app = await openConfirmation();
    const previousState = await app.readSavedState();

    await pressButton("Clear history");

    expect(await app.readSavedState()).toEqual({
      ...previousState,
      journeys: [buildActiveJourney()],
    });
  });

  it("removes nothing when the traveler declines", async () => {
    const app = await openConfirmation();

    await pressButton("Keep history");

    expect((await app.readSavedState()).journeys).toHaveLength(3);
  });

  it("is disabled once the history is empty", async () => {
    await openConfirmation();

    await pressButton("Clear history");

    expect(screen.getByRole("button", { name: "Clear journey history" })).toBeDisabled();
  });
});
