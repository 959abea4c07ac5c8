import { screen } from "@testing-library/react-native";

import { buildBundle, buildDestination } from "@dev/factories/content";
import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

describe("Home", () => {
  it("shows the route name and progress of the active journey", async () => {
    await renderApp({ savedState: { journeys: [buildActiveJourney({ stepIndex: 2 })] } });

    expect(screen.getByText("Test train")).toBeOnTheScreen();
    expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
  });

  it.each([
    ["Start from the airport", "/destinations"],
    ["Guides", "/guides"],
    ["I am stuck", "/stuck"],
  ])("opens %s at %s", async (label, expectedPathname) => {
    const app = await renderApp();

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it("opens the routes of a quick pick", async () => {
    const app = await renderApp({
      bundle: buildBundle({ destinations: [buildDestination({ isQuickPick: true })] }),
    });

    await pressButton("Myeongdong");

    expect(app.getPathname()).toBe("/destinations/destination");
  });

  it("keeps the chosen language after a restart", async () => {
    const app = await renderApp();

    await pressControl("radio", "한국어");
    await app.restartApp();

    expect(screen.getByRole("button", { name: "공항에서 출발" })).toBeOnTheScreen();
  });
});

describe("a link with an unknown path or id", () => {
  it.each([
    "/unknown",
    "/destinations/unknown",
    "/routes/unknown",
    "/completion/unknown",
    "/guides/unknown",
    "/map/unknown",
    "/show-korean?phraseId=unknown",
  ])("offers a way Home from %s", async (url) => {
    await renderApp({ url });

    await pressButton("Home");

    expect(screen.getByRole("button", { name: "Start from the airport" })).toBeOnTheScreen();
  });
});
