import { screen } from "@testing-library/react-native";

import { buildBundle, buildSteps } from "@dev/factories/content";
import { buildActiveJourney, buildEndedJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderMap } from "./support/render-map";
import { listScreenUrls } from "./support/screen-urls";

const FAILURE_HEADING = /Something went wrong|could not/;

const coordinate = { lat: 37.45, lng: 126.45 };
const fullBundle = buildBundle({
  steps: buildSteps({ ...coordinate, pins: [{ label: "Exit", ...coordinate }] }),
});
const {
  transitLines,
  stations,
  runways,
  operatorContacts,
  unsupportedDestinations,
  holidays,
  ...bundle
} = fullBundle;
const journeys = [buildActiveJourney({ bundle: fullBundle }), buildEndedJourney("completed")];

const screenUrls = listScreenUrls({
  destinationId: "destination",
  routeId: "route",
  stepId: "step-1",
  guideId: "guide",
});

describe("a bundle with no optional field", () => {
  it.each(screenUrls)("renders %s", async (url) => {
    await renderMap({ url, bundle, savedState: { journeys } });

    expect(screen.getAllByRole("heading")[0]).not.toHaveTextContent(FAILURE_HEADING);
  });

  it("renders a Recovery sheet", async () => {
    await renderMap({ url: "/stuck", bundle, savedState: { journeys } });

    await pressButton("The train is sold out");

    expect(screen.getByText("Ask for a standing ticket.")).toBeOnTheScreen();
  });
});
