import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { STATE_FILE_NAME } from "@/features/traveler/stores/traveler-store";
import { buildActiveJourney, buildSettings } from "@dev/factories/traveler";
import { createMemoryFileStorage } from "@dev/fakes/memory-file-storage";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

// This screen reports an event as soon as it opens, so a link to it is the earliest report.
const GUIDE_URL = "/guides/guide";
const { installId } = buildSettings();

describe("with the opt-out off", () => {
  it("reports a guide that a link opens at start-up", async () => {
    const { services } = await renderApp({ url: GUIDE_URL, savedState: {} });

    expect(services.usageSink.records).toEqual([
      { name: "guide_opened", guideId: "guide", installId },
    ]);
  });

  it("reports a completed journey with only its route id and the install id", async () => {
    const journeys = [buildActiveJourney({ stepIndex: 3 })];
    const { services } = await renderApp({ url: "/journey", savedState: { journeys } });

    await pressButton("Done");

    expect(services.usageSink.records).toEqual([
      { name: "journey_completed", routeId: "route", installId },
    ]);
  });

  it.each([
    "/lodging",
    "/show-korean?placeName=private",
    "/show-korean?phraseId=private",
    "/guides/private",
    "/destinations/private",
  ])("reports no text of the traveler's from %s", async (url) => {
    const lodging = { name: "private", address: "private", phoneNumber: "" };

    const { services } = await renderApp({ url, savedState: { lodging } });

    expect(JSON.stringify(services.usageSink.records)).not.toContain("private");
  });
});

describe("nothing is reported", () => {
  it("at start-up with a saved opt-out", async () => {
    const settings = buildSettings({ usageOptOut: true });

    const { services } = await renderApp({ url: GUIDE_URL, savedState: { settings } });

    expect(services.usageSink.records).toEqual([]);
  });

  it("from the moment that the traveler opts out", async () => {
    const { services } = await renderApp({ url: "/settings" });

    await pressControl("switch", "Opt out of usage data");
    await act(async () => router.navigate(GUIDE_URL));

    expect(services.usageSink.records).toEqual([]);
  });

  it("when the saved settings cannot be read", async () => {
    const fileStorage = createMemoryFileStorage();
    fileStorage.writeText(STATE_FILE_NAME, "{");

    const { services } = await renderApp({ url: GUIDE_URL, services: { fileStorage } });

    expect(services.usageSink.records).toEqual([]);
  });
});
