import { act, screen, within } from "@testing-library/react-native";
import { AppState } from "react-native";

import type { Route } from "@/features/content/schema";
import { buildBundle, buildRoute } from "@dev/factories/content";
import { buildFrequentTimetable, buildServiceHours } from "@dev/factories/routes";
import { buildSettings } from "@dev/factories/traveler";

import { getRenderedText, pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";
import { getRouteRow, listRouteIds } from "./support/route-rows";

const COMPARE_URL = "/destinations/destination";
const DAY_HOURS = buildServiceHours(buildFrequentTimetable("06:00", "23:00"));
const NIGHT_HOURS = buildServiceHours(buildFrequentTimetable("23:30", "28:00"));

function renderRoutes(routeOverrides: Partial<Route>[], now?: string) {
  const routes = routeOverrides.map(buildRoute);
  return renderApp({ url: COMPARE_URL, bundle: buildBundle({ routes }), now });
}

describe("acceptance check 2: Route Compare badges", () => {
  it("lists a picked destination's route with four badges, a fare range and a date", async () => {
    await renderApp({ url: "/destinations" });

    await pressButton(/^Myeongdong/);

    const row = within(getRouteRow("Test train"));
    expect(row.getByText("Foreign card OK")).toBeOnTheScreen();
    expect(row.getByText("No cash needed")).toBeOnTheScreen();
    expect(row.getByText("Luggage: easy")).toBeOnTheScreen();
    expect(row.getByText("Transfer risk: low")).toBeOnTheScreen();
    expect(row.getByText("₩4,000–₩5,000")).toBeOnTheScreen();
    expect(row.getByText("Test source · 1 Dec 2026")).toBeOnTheScreen();
  });
});

describe("acceptance check 3: Sorting", () => {
  it("lists easy routes before hard ones when sorted by luggage", async () => {
    await renderRoutes([
      { id: "hard", luggage: "hard", timeMaxMin: 70 },
      { id: "easy", luggage: "easy", timeMaxMin: 90 },
    ]);

    await pressControl("radio", "Luggage");

    expect(listRouteIds()).toEqual(["easy", "hard"]);
  });
});

describe("acceptance check 10: Stale badge", () => {
  it.each([
    { ageInDays: 200, now: "2027-07-20T12:00:00+09:00" },
    { ageInDays: 181, now: "2027-07-01T00:00:00+09:00" },
  ])("marks a route verified $ageInDays days ago", async ({ now }) => {
    await renderRoutes([{ verifiedAt: "2027-01-01" }], now);

    expect(screen.getByText("May be outdated")).toBeOnTheScreen();
  });

  it("does not mark a route verified 180 days ago", async () => {
    await renderRoutes([{ verifiedAt: "2027-01-01" }], "2027-06-30T23:59:00+09:00");

    expect(getRouteRow("Test train")).not.toHaveTextContent(/May be outdated/);
  });

  it("includes the badge in the spoken summary", async () => {
    await renderRoutes([{ verifiedAt: "2026-01-01" }]);

    expect(getRouteRow("Test train")).toHaveAccessibleName(/May be outdated$/);
  });
});

describe("a route row", () => {
  it("has one spoken summary with its ranges in words", async () => {
    await renderRoutes([{ serviceHours: DAY_HOURS, transfers: 1 }]);

    expect(getRouteRow("Test train")).toHaveAccessibleName(
      "Test train, Running until 23:00, from 60 to 80 minutes, from 4,000 to 5,000 won, " +
        "1 transfer, Foreign card OK, No cash needed, Luggage: easy, Transfer risk: low, " +
        "Test source · 1 Dec 2026",
    );
  });

  it("says that a taxi fare is per car", async () => {
    await renderRoutes([{ fareBasis: "per_vehicle" }]);

    expect(screen.getByText("per car")).toBeOnTheScreen();
  });

  it("says so when the bundle gives no hours", async () => {
    await renderRoutes([{ serviceHours: undefined }]);

    expect(screen.getByText("Hours not confirmed")).toBeOnTheScreen();
  });

  it("warns late in the evening that the last connection is unconfirmed", async () => {
    const timetable = {
      ...buildFrequentTimetable("06:00", "23:50"),
      unconfirmedFromMinute: 22 * 60,
    };
    await renderRoutes(
      [{ serviceHours: buildServiceHours(timetable) }],
      "2027-01-13T22:00:00+09:00",
    );

    expect(screen.getByText(/^Last connection not confirmed/)).toBeOnTheScreen();
  });

  it("opens Route Detail", async () => {
    const app = await renderRoutes([{ id: "train" }]);

    await pressButton(/^Test train/);

    expect(app.getPathname()).toBe("/routes/train");
  });

  it("follows the interface language", async () => {
    await renderApp({
      url: COMPARE_URL,
      savedState: { settings: buildSettings({ language: "ko" }) },
    });

    expect(screen.getByText(getRenderedText("해외 카드 가능"))).toBeOnTheScreen();
  });
});

describe("routes that are not running", () => {
  const routes = [
    { id: "night", serviceHours: NIGHT_HOURS, timeMaxMin: 70 },
    { id: "day", serviceHours: DAY_HOURS, timeMaxMin: 90 },
  ];

  it("follow the others under their own heading", async () => {
    await renderRoutes(routes);

    expect(listRouteIds()).toEqual(["day", "night"]);
    expect(screen.getByRole("heading", { name: "Not running at this time" })).toBeOnTheScreen();
  });

  it("join one list under an explicit sort", async () => {
    await renderRoutes(routes);

    await pressControl("radio", "Time");

    expect(listRouteIds()).toEqual(["night", "day"]);
    expect(screen.queryByText("Not running at this time")).not.toBeOnTheScreen();
  });
});

describe("the current time", () => {
  it("refreshes while the screen is open", async () => {
    const { services } = await renderRoutes(
      [{ serviceHours: DAY_HOURS }],
      "2027-01-13T22:40:00+09:00",
    );

    services.clock.advanceTime(60_000);
    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText("Not running · First departure 06:00 next day")).toBeOnTheScreen();
  });

  it("refreshes when the app returns to the foreground", async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await renderRoutes([{ serviceHours: DAY_HOURS }]);

    services.clock.setNow("2027-01-13T22:30:00+09:00");
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

    expect(screen.getByText("Last departure soon: board by 23:00")).toBeOnTheScreen();
  });
});

describe("a destination without routes", () => {
  it("offers to choose another", async () => {
    const app = await renderRoutes([]);

    await pressButton("Choose a destination");

    expect(app.getPathname()).toBe("/destinations");
  });

  it("is not found if its id is unknown", async () => {
    await renderApp({ url: "/destinations/unknown" });

    expect(screen.getByText("We could not find that page")).toBeOnTheScreen();
  });
});
