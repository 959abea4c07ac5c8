import { screen } from "@testing-library/react-native";

import type { Guide, GuideSection } from "@/features/content/schema";
import { buildBundle, buildGuide, buildSource } from "@dev/factories/content";
import { buildSettings } from "@dev/factories/traveler";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

import { getRenderedText, pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const ARTICLE_URL = "/guides/guide";
const BOOKING_URL = "https://example.com/booking";
const OFFLINE_MESSAGE = "You are offline. Links will open once you connect.";

const offlineServices = { networkMonitor: createFakeNetworkMonitor({ isOffline: true }) };
const sources = [
  buildSource(),
  buildSource({ id: "booking", label: "Test Rail", url: BOOKING_URL, sourceType: "booking" }),
];

function renderArticle(overrides: Partial<Guide> = {}) {
  const bundle = buildBundle({ guides: [buildGuide(overrides)], sources });
  return renderApp({ url: ARTICLE_URL, bundle });
}

function renderSection(overrides: Partial<GuideSection>) {
  const sections = buildGuide().sections.map((section) => ({ ...section, ...overrides }));
  return renderArticle({ sections });
}

describe("acceptance check 1: fresh install, offline", () => {
  it("shows no Continue card on Home", async () => {
    await renderApp({ services: offlineServices });

    expect(screen.getByRole("button", { name: "Start from the airport" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Continue journey" })).toBeNull();
  });

  it("opens a guide from the bundled content", async () => {
    await renderApp({ services: offlineServices });

    await pressButton(/Guides/);
    await pressButton("Transit card");

    expect(screen.getByText("At a convenience store.")).toBeOnTheScreen();
  });
});

describe("the Guides tab", () => {
  it("opens a booking site in the browser", async () => {
    const { services } = await renderApp({ url: "/guides", bundle: buildBundle({ sources }) });
    const openLink = jest.spyOn(services.linkOpener, "openLink");

    await pressControl("link", "Test Rail");

    expect(openLink).toHaveBeenCalledWith(BOOKING_URL);
  });

  it("omits the booking sites if the bundle has only evidence", async () => {
    await renderApp({ url: "/guides" });

    expect(screen.queryByText("Official booking sites")).toBeNull();
  });

  it("says that the booking sites need a connection", async () => {
    const bundle = buildBundle({ sources });

    await renderApp({ url: "/guides", bundle, services: offlineServices });

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe("a Guide Article", () => {
  it("names its source and date", async () => {
    await renderArticle();

    expect(screen.getByText("Test source · 1 Dec 2026")).toBeOnTheScreen();
  });

  it("links to each source", async () => {
    await renderArticle();

    expect(
      screen.getByRole("link", { name: "Test source, Verified 1 Dec 2026" }),
    ).toBeOnTheScreen();
  });

  it("has the stale badge after 180 days", async () => {
    await renderArticle({ verifiedAt: "2026-06-01" });

    expect(screen.getByText("May be outdated")).toBeOnTheScreen();
  });

  it("splits a section's body into paragraphs", async () => {
    await renderSection({ bodyEn: "Buy a card.\nTop it up." });

    expect(screen.getByText("Top it up.")).toBeOnTheScreen();
  });

  it("shows a section's fare range", async () => {
    const label = { en: "The card", ko: "카드" };

    await renderSection({ ranges: [{ label, unit: "krw", min: 3000, max: 5000 }] });

    expect(screen.getByText("₩3,000–₩5,000")).toBeOnTheScreen();
  });

  it("opens a section's phrase in Show Korean", async () => {
    const app = await renderSection({ phraseIds: ["phrase"] });

    await pressButton("Please help me.");

    expect(app.getPathname()).toBe("/show-korean");
  });

  it("opens a section's booking link in the browser", async () => {
    const { services } = await renderSection({ bookingUrls: [BOOKING_URL] });
    const openLink = jest.spyOn(services.linkOpener, "openLink");

    await pressControl("link", "Book on Test Rail");

    expect(openLink).toHaveBeenCalledWith(BOOKING_URL);
  });

  it("shows the offline banner", async () => {
    await renderApp({ url: ARTICLE_URL, services: offlineServices });

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it("is in Korean when the interface is", async () => {
    const savedState = { settings: buildSettings({ language: "ko" }) };

    await renderApp({ url: ARTICLE_URL, savedState });

    expect(screen.getByText(getRenderedText("편의점에서 삽니다."))).toBeOnTheScreen();
  });

  it("reports guide_opened once", async () => {
    const { services } = await renderArticle();

    await pressButton("In this guide");

    expect(services.usageSink.records).toMatchObject([{ name: "guide_opened", guideId: "guide" }]);
  });
});

describe("a link to an unknown guide", () => {
  it("shows the not-found screen", async () => {
    await renderApp({ url: "/guides/unknown" });

    expect(screen.getByText("We could not find that page")).toBeOnTheScreen();
  });

  it("reports nothing", async () => {
    const { services } = await renderApp({ url: "/guides/unknown" });

    expect(services.usageSink.records).toEqual([]);
  });
});
