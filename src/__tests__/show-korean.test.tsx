import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { DEFAULT_PHRASE, HOTLINE_PHRASE } from "@/features/phrases/lib/app-phrases";
import { buildBundle, buildPhrase, buildSteps } from "@dev/factories/content";
import { buildActiveJourney, buildSettings } from "@dev/factories/traveler";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

import { getRenderedText, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const ticketPhrase = buildPhrase({
  id: "ticket",
  category: "step",
  ko: "명동역까지 한 장 주세요",
  en: "One ticket to Myeongdong, please.",
});
const bundle = buildBundle({
  phrases: [buildPhrase(), ticketPhrase],
  steps: buildSteps({ phraseId: "ticket" }),
});

describe("acceptance check 7: Show Korean", () => {
  beforeEach(async () => {
    await renderApp({
      url: "/journey",
      bundle,
      savedState: { journeys: [buildActiveJourney({ bundle })] },
      services: { networkMonitor: createFakeNetworkMonitor({ isOffline: true }) },
    });
    await pressButton("Show Korean");
  });

  it("fills the screen with the step's Korean text while offline", () => {
    const layout = { width: 350, height: 600 };

    fireEvent(screen.getByTestId("fitted-text-box"), "layout", { nativeEvent: { layout } });

    const koreanText = screen.getByText(getRenderedText(ticketPhrase.ko));
    expect(StyleSheet.flatten(koreanText.props.style).fontSize).toBeGreaterThan(70);
  });

  it("shows the English meaning while offline", () => {
    expect(screen.getByText(ticketPhrase.en)).toBeVisible();
  });
});

describe("the phrase on Show Korean", () => {
  it("keeps its English meaning in the Korean interface", async () => {
    await renderApp({
      url: "/show-korean?phraseId=ticket",
      bundle,
      savedState: { settings: buildSettings({ language: "ko" }) },
    });

    expect(screen.getByText(ticketPhrase.en)).toBeOnTheScreen();
  });

  it("is displayed once, in English, if it has no Korean text", async () => {
    await renderApp({
      url: "/show-korean?phraseId=phrase",
      bundle: buildBundle({ phrases: [buildPhrase({ ko: "" })] }),
    });

    expect(screen.getAllByText("Please help me.")).toHaveLength(1);
  });

  it("comes from the journey's snapshot after its route is retired", async () => {
    const journey = { ...buildActiveJourney({ bundle }), routeId: "removed-route" };
    await renderApp({ url: "/journey", savedState: { journeys: [journey] } });

    await pressButton("Show Korean");

    expect(screen.getByText(ticketPhrase.en)).toBeOnTheScreen();
  });

  it("is a general one on a step that has none", async () => {
    await renderApp({ url: "/journey", savedState: { journeys: [buildActiveJourney()] } });

    await pressButton("Show Korean");

    expect(screen.getByText(DEFAULT_PHRASE.en)).toBeOnTheScreen();
  });

  it("can be the hotline phrase with any bundle", async () => {
    await renderApp({ url: `/show-korean?phraseId=${HOTLINE_PHRASE.id}` });

    expect(screen.getByText(getRenderedText(HOTLINE_PHRASE.ko))).toBeOnTheScreen();
  });

  it("asks the way to placeName", async () => {
    await renderApp({ url: "/show-korean?placeName=Hahoe" });

    expect(screen.getByText("Excuse me. How do I get to Hahoe?")).toBeOnTheScreen();
  });

  it("is a general one if placeName is blank", async () => {
    await renderApp({ url: "/show-korean?placeName=%20" });

    expect(screen.getByText(DEFAULT_PHRASE.en)).toBeOnTheScreen();
  });

  it("is not found if phraseId is unknown", async () => {
    await renderApp({ url: "/show-korean?phraseId=unknown" });

    expect(screen.getByText("We could not find that page")).toBeOnTheScreen();
  });
});

describe("the phrase_shown event", () => {
  it("has the id of a phrase in the bundle", async () => {
    const { services } = await renderApp({ url: "/show-korean?phraseId=phrase" });

    expect(services.usageSink.records).toMatchObject([
      { name: "phrase_shown", phraseId: "phrase" },
    ]);
  });

  it("is not sent for a place that the traveler typed", async () => {
    const { services } = await renderApp({ url: "/show-korean?placeName=Hahoe" });

    expect(services.usageSink.records).toEqual([]);
  });
});
