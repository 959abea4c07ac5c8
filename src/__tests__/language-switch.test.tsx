import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { containsHangul } from "@/lib/hangul";
import { buildActiveJourney, buildEndedJourney } from "@dev/factories/traveler";
import { RAIL_ROUTE_ID } from "@dev/scenarios/presets";

import { pressControl } from "./support/interactions";
import { renderMap } from "./support/render-map";
import { listScreenUrls } from "./support/screen-urls";
import { shippedBundle } from "./support/shipped-bundle";
import { findUntranslatedTexts } from "./support/untranslated-texts";

const journeyOptions = { bundle: shippedBundle, routeId: RAIL_ROUTE_ID };
const activeJourney = buildActiveJourney(journeyOptions);
const journeys = [activeJourney, buildEndedJourney("completed", journeyOptions)];

const screenUrls = listScreenUrls({
  destinationId: activeJourney.routeSnapshot.destination.id,
  routeId: RAIL_ROUTE_ID,
  stepId: activeJourney.currentStepId,
  guideId: "transit-card",
});

describe("acceptance check 12: language switch", () => {
  it.each(screenUrls)("renders %s in Korean", async (url) => {
    await renderMap({ url: "/", bundle: shippedBundle, savedState: { journeys } });
    await pressControl("tab", "Settings");

    await pressControl("radio", "한국어");
    await act(async () => router.navigate(url));

    const texts = screen.getAllByText(/\S/).map((element) => element.props.children);
    expect(texts.some(containsHangul)).toBe(true);
    expect(findUntranslatedTexts(texts)).toEqual([]);
  });
});
