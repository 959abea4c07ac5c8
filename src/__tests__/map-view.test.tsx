import { act, screen } from "@testing-library/react-native";

import { buildBundle } from "@dev/factories/content";
import { buildActiveJourney, buildSettings } from "@dev/factories/traveler";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";
import { MAP_BUNDLE, renderMap } from "./support/render-map";

const FAILURE_TITLE = "The map could not be drawn";

async function renderReadyMap(options?: Parameters<typeof renderMap>[0]) {
  const map = await renderMap(options);
  await map.emitPageEvent({ type: "ready" });
  return map;
}

describe("the pin list", () => {
  it("names each pin in both languages", async () => {
    await renderMap();

    expect(screen.getByRole("radio", { name: "Pin A, Exit 6, 6번 출구" })).toBeOnTheScreen();
  });

  it("puts the Korean name first in Korean", async () => {
    await renderMap({ savedState: { settings: buildSettings({ language: "ko" }) } });

    expect(screen.getByRole("radio", { name: "핀 A, 6번 출구, Exit 6" })).toBeOnTheScreen();
  });

  it("selects the pin on the map when its row is tapped", async () => {
    const map = await renderReadyMap();

    await pressControl("radio", /Pin B/);

    expect(map.getPageCommands().at(-1)).toEqual({ type: "selectPin", pinIndex: 1 });
  });

  it("selects the row when its pin is tapped on the map", async () => {
    const map = await renderReadyMap();

    await map.emitPageEvent({ type: "pinPressed", pinIndex: 1 });

    expect(screen.getByRole("radio", { name: /Pin B/ })).toBeChecked();
  });
});

describe("the page", () => {
  it("receives no command before it is ready", async () => {
    const map = await renderMap();

    await pressControl("radio", /Pin B/);

    expect(map.getPageCommands()).toEqual([]);
  });

  it("receives a selection that was made while it loaded", async () => {
    const map = await renderMap();
    await pressControl("radio", /Pin B/);

    await map.emitPageEvent({ type: "ready" });

    expect(map.getPageCommands()).toContainEqual({ type: "selectPin", pinIndex: 1 });
  });

  it("receives the bundled tile that it requests", async () => {
    const address = { z: 5, x: 27, y: 12 };
    const layers = { land: "M0 0l9 0 0 9z" };
    const map = await renderReadyMap({ tileSet: { "5/27/12": layers } });

    await map.emitPageEvent({ type: "tileRequested", address });

    expect(map.getPageCommands().at(-1)).toEqual({
      type: "drawTile",
      address,
      tile: { address, layers },
    });
  });
});

describe("the caption and legend", () => {
  it("says that streets are not shown", async () => {
    await renderMap();

    expect(screen.getByText("Streets not shown · © OpenStreetMap contributors")).toBeOnTheScreen();
  });

  it("shows only the credit where the tiles have streets", async () => {
    await renderMap({ tileSet: { "5/27/12": { road: "M0 0l9 9" } } });

    expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
  });

  it("explains only the symbols that are near the pins", async () => {
    await renderMap();

    expect(screen.getByText("Elevator")).toBeOnTheScreen();
    expect(screen.queryByText("Bus stop")).toBeNull();
  });
});

describe("offline", () => {
  it("shows the banner with the map and the list", async () => {
    await renderMap({
      services: { networkMonitor: createFakeNetworkMonitor({ isOffline: true }) },
    });

    expect(screen.getByRole("alert", { name: /You are offline/ })).toBeOnTheScreen();
    expect(screen.getByLabelText("Map of this step")).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });
});

describe("a failed map", () => {
  it("keeps the list when the page's process is killed", async () => {
    const map = await renderReadyMap();

    await map.killPageProcess();

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("is reported when the page's script throws", async () => {
    const map = await renderMap();

    await map.emitPageEvent({ type: "failed" });

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it("is reported when the page is not ready within 15 seconds", async () => {
    await renderMap();

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it("is reported when the assets cannot be read", async () => {
    await renderApp({ url: "/map/step-1", bundle: MAP_BUNDLE });

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it("sends the content to a new page on Try again", async () => {
    const map = await renderReadyMap();
    await map.killPageProcess();

    await pressButton("Try again");
    await map.emitPageEvent({ type: "ready" });

    expect(map.getPageCommands().filter(({ type }) => type === "setContent")).toHaveLength(2);
  });
});

describe("the step lookup", () => {
  it("finds a step of a retired route in the active journey", async () => {
    await renderMap({
      bundle: buildBundle({ destinations: [], routes: [], steps: [] }),
      savedState: { journeys: [buildActiveJourney({ bundle: MAP_BUNDLE })] },
    });

    expect(screen.getByRole("radio", { name: /Exit 6/ })).toBeOnTheScreen();
  });

  it.each([
    ["an unknown step", "/map/unknown"],
    ["a step without coordinates", "/map/step-2"],
  ])("shows Not Found for %s", async (_, url) => {
    await renderMap({ url });

    expect(screen.getByRole("heading", { name: "We could not find that page" })).toBeOnTheScreen();
  });
});

describe("the back swipe", () => {
  it("is limited to the screen's edge, so that a drag pans the map", async () => {
    await renderMap();

    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
  });
});
