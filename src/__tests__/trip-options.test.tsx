import { screen } from "@testing-library/react-native";

import type { Route } from "@/features/content/schema";
import type { TripOptions } from "@/features/traveler/lib/traveler-state";
import { buildBundle, buildRoute } from "@dev/factories/content";
import { buildTripOptions } from "@dev/factories/routes";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";
import { getRouteRow, listRouteIds } from "./support/route-rows";

const COMPARE_URL = "/destinations/destination";
const CARD_ROUTE = buildRoute({ id: "card" });
const CASH_ROUTE = buildRoute({ id: "cash", titleEn: "Cash bus", cashNeeded: true });

function renderCompare(routes: Route[] = [CARD_ROUTE], options: Partial<TripOptions> = {}) {
  return renderApp({
    url: COMPARE_URL,
    bundle: buildBundle({ routes }),
    savedState: { tripOptions: buildTripOptions(options) },
  });
}

async function openPlannerMonth(month: string) {
  await pressButton("Trip options");
  await pressButton(/^Leave/);
  await pressButton("Jan 2027");
  await pressControl("radio", month);
}

async function planSeptemberTrip() {
  await openPlannerMonth("Sep 2027");
  await pressControl("radio", "Tue 14 Sep");
  await pressControl("radio", "22");
  await pressControl("radio", "50");
  await pressButton("Set time");
  await pressButton("Show 1 route");
}

describe("travelers", () => {
  it("adds the party's total to each row", async () => {
    await renderCompare();

    await pressButton("Trip options");
    await pressButton("More travelers");
    await pressButton("Show 1 route");

    expect(getRouteRow("Test train")).toHaveTextContent(/Total for 2₩8,000–₩10,000/);
  });

  it("cannot go below one", async () => {
    await renderCompare();

    await pressButton("Trip options");

    expect(screen.getByRole("button", { name: "Fewer travelers" })).toBeDisabled();
  });
});

describe("filters", () => {
  it("are remembered after a restart", async () => {
    const app = await renderCompare([CARD_ROUTE, CASH_ROUTE]);
    await pressButton("Trip options");
    await pressControl("switch", "Card only");

    await app.restartApp(COMPARE_URL);

    expect(listRouteIds()).toEqual(["card"]);
  });

  it("say how many routes they hide", async () => {
    await renderCompare([CARD_ROUTE, CASH_ROUTE], { isCardOnly: true });

    expect(screen.getByText("1 route hidden by your filters")).toBeOnTheScreen();
  });

  it("are removed by their chips", async () => {
    await renderCompare([CARD_ROUTE, CASH_ROUTE], { isCardOnly: true });

    await pressButton("Remove Card only");

    expect(listRouteIds()).toEqual(["card", "cash"]);
  });

  it("can be cleared from an empty result", async () => {
    await renderCompare([{ ...CASH_ROUTE, stepFreeAccess: "no" }], {
      isCardOnly: true,
      isStepFree: true,
    });

    await pressButton("Clear filters");

    expect(listRouteIds()).toEqual(["cash"]);
  });

  it("keep and label a route whose step-free access is unconfirmed", async () => {
    await renderCompare();

    await pressButton("Trip options");
    await pressControl("switch", "Step-free");
    await pressButton("Show 1 route");

    expect(getRouteRow("Test train")).toHaveTextContent(/Step-free not confirmed/);
  });
});

describe("the planned time", () => {
  it("applies to Route Compare", async () => {
    await renderCompare();

    await planSeptemberTrip();

    expect(screen.getByText("Timetable times for Tue 14 Sep 22:50, Korea time.")).toBeOnTheScreen();
  });

  it("carries over to Route Detail", async () => {
    await renderCompare();
    await planSeptemberTrip();

    await pressButton(/^Test train/);

    expect(screen.getByRole("button", { name: "Start journey" })).toBeOnTheScreen();
    expect(screen.getByText("Timetable times for Tue 14 Sep 22:50, Korea time.")).toBeOnTheScreen();
  });

  it("is not remembered after a restart", async () => {
    const app = await renderCompare();
    await planSeptemberTrip();

    await app.restartApp(COMPARE_URL);

    expect(screen.getByText(/It is 14:00 in Korea/)).toBeOnTheScreen();
  });

  it("is removed by its chip", async () => {
    await renderCompare();
    await planSeptemberTrip();

    await pressButton("Remove Tue 14 Sep 22:50");

    expect(screen.getByText(/It is 14:00 in Korea/)).toBeOnTheScreen();
  });

  it("is removed by Leave now", async () => {
    await renderCompare();
    await planSeptemberTrip();
    await pressButton("Trip options");
    await pressButton(/^Leave/);

    await pressButton("Leave now");

    expect(screen.getByRole("button", { name: "Leave, Now" })).toBeOnTheScreen();
  });

  it("cannot be before today", async () => {
    await renderCompare();

    await openPlannerMonth("Jan 2027");

    expect(screen.getByRole("radio", { name: "Tue 12 Jan" })).toBeDisabled();
  });

  it("can be a year ahead", async () => {
    await renderCompare();

    await openPlannerMonth("Dec 2027");
    await pressButton("Next month");

    expect(screen.getByRole("radio", { name: "Thu 13 Jan" })).toBeEnabled();
  });
});
