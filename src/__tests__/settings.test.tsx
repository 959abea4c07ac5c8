import { screen } from "@testing-library/react-native";

import { buildBundle, buildSource } from "@dev/factories/content";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

import { getRenderedText, pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const url = "/settings";

describe("Settings", () => {
  it("shows the content version and its date", async () => {
    await renderApp({ url, bundle: buildBundle({ version: "7.1", publishedAt: "2026-12-24" }) });

    expect(screen.getByText("Version 7.1")).toBeOnTheScreen();
    expect(screen.getByText("Published 24 Dec 2026")).toBeOnTheScreen();
  });

  it("shows the app version", async () => {
    await renderApp({
      url,
      services: { appConfig: { appVersion: "3.2.1", contentBundleUrl: null } },
    });

    expect(screen.getByText("3.2.1")).toBeOnTheScreen();
  });

  it("keeps the chosen language after a restart", async () => {
    const app = await renderApp({ url });

    await pressControl("radio", "한국어");
    await app.restartApp(url);

    expect(screen.getByText(getRenderedText("2027년 1월 8일 발행"))).toBeOnTheScreen();
  });

  it("keeps the usage opt-out after a restart", async () => {
    const app = await renderApp({ url });

    await pressControl("switch", "Opt out of usage data");
    await app.restartApp(url);

    expect(screen.getByRole("switch", { name: "Opt out of usage data" })).toBeChecked();
  });

  it("opens the form from a My stay row that is not set", async () => {
    const app = await renderApp({ url });

    await pressButton("My stay, Not set");

    expect(app.getPathname()).toBe("/lodging/edit");
  });

  it.each([
    ["its name", "Test Hotel", "My stay, Test Hotel"],
    ["its address if it has no name", "", "My stay, 1 Test Road"],
  ])("identifies a saved stay by %s", async (_description, name, expectedLabel) => {
    const lodging = { name, address: "1 Test Road", phoneNumber: "" };

    await renderApp({ url, savedState: { lodging } });

    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
  });

  it("mentions iOS device backups in the privacy statement", async () => {
    await renderApp({ url });

    await pressButton("Privacy");

    expect(screen.getByText(/iCloud or computer backup/)).toBeOnTheScreen();
  });
});

describe("Sources and licenses", () => {
  it("lists a source of the bundle with its date", async () => {
    await renderApp({ url });

    await pressButton("Sources and licenses");

    expect(
      screen.getByRole("link", { name: "Test source, Verified 1 Dec 2026" }),
    ).toBeOnTheScreen();
  });

  it.each([
    /OpenStreetMap contributors.*Open Database License/s,
    /Seoul Open Data.*Korea Open Government License/s,
    /Pretendard.*Open Font License/s,
    /Lucide.*ISC/s,
    /Leaflet.*BSD/s,
  ])("has the credit %s", async (name) => {
    await renderApp({ url: "/sources" });

    await pressControl("radio", "Licenses");

    expect(screen.getByRole("link", { name })).toBeOnTheScreen();
  });

  it("gives the address of a credit when the browser does not open", async () => {
    await renderApp({
      url: "/sources?list=licenses",
      services: { linkOpener: { openLink: async () => false } },
    });

    await pressControl("link", /OpenStreetMap/);

    expect(screen.getByText(/openstreetmap\.org\/copyright/)).toBeOnTheScreen();
  });

  it("shows the offline banner", async () => {
    const networkMonitor = createFakeNetworkMonitor({ isOffline: true });

    await renderApp({ url: "/sources", services: { networkMonitor } });

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  it("renders only the first rows of 1,000 sources", async () => {
    const extraSources = Array.from({ length: 999 }, (_, index) => buildSource({ id: `${index}` }));

    await renderApp({
      url: "/sources",
      bundle: buildBundle({ sources: [buildSource(), ...extraSources] }),
    });

    expect(screen.getAllByText("Test source").length).toBeLessThan(50);
  });
});
