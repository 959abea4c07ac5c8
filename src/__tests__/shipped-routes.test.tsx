import { fireEvent, screen } from "@testing-library/react-native";

import { getEntities } from "@/features/content/lib/content-index";
import { buildActiveJourney } from "@dev/factories/traveler";

import { getRenderedText } from "./support/interactions";
import { flushPromises, renderApp } from "./support/render-app";
import { shippedBundle, shippedContent } from "./support/shipped-bundle";

it.each(shippedBundle.routes)("shows each step of $id and then Completion", async (route) => {
  const journeys = [buildActiveJourney({ bundle: shippedBundle, routeId: route.id })];
  const app = await renderApp({ url: "/journey", bundle: shippedBundle, savedState: { journeys } });

  for (const step of getEntities(shippedContent.steps, route.stepIds)) {
    expect(screen.getByText(getRenderedText(step.instructionEn))).toBeOnTheScreen();
    app.services.clock.advanceTime(60_000);
    fireEvent.press(screen.getByText("Done"));
    await flushPromises();
  }

  expect(app.getPathname()).toBe("/completion/journey");
});
