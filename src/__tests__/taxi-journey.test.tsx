import { screen } from "@testing-library/react-native";

import { buildBundle, buildRoute, buildSteps, buildTransitLine } from "@dev/factories/content";
import { buildActiveJourney, buildEndedJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const bundle = buildBundle({
  routes: [
    buildRoute({
      fareMinKrw: 50_000,
      fareMaxKrw: 50_000,
      fareSurcharges: [{ startMinute: 23 * 60, endMinute: 2 * 60, percent: 40 }],
    }),
  ],
  steps: buildSteps({ lineId: "line", payMethod: "card", fareMinKrw: 50_000, fareMaxKrw: 50_000 }),
  transitLines: [buildTransitLine({ mode: "taxi" })],
});
const savedState = {
  journeys: [buildActiveJourney({ bundle }), buildEndedJourney("completed", { bundle })],
  lodging: { name: "", address: "서울 중구 명동길 1", phoneNumber: "" },
};

describe("the fare on a taxi step", () => {
  it("includes the surcharge at night", async () => {
    await renderApp({ url: "/journey", bundle, savedState, now: "2027-01-14T00:40:00+09:00" });

    expect(screen.getByText("Expect ₩70,000 at this hour.")).toBeOnTheScreen();
  });

  it("has no surcharge notice by day", async () => {
    await renderApp({ url: "/journey", bundle, savedState });

    expect(screen.queryByText(/surcharge/)).toBeNull();
  });
});

describe("the saved address", () => {
  it.each([
    ["/", /^My stay/],
    ["/journey", /^Show my address/],
    ["/completion/completed-journey", /^Show my address/],
  ])("opens from %s", async (url, buttonName) => {
    const app = await renderApp({ url, bundle, savedState });

    await pressButton(buttonName);

    expect(app.getPathname()).toBe("/lodging");
  });
});
