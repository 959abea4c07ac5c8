import { screen } from "@testing-library/react-native";

import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

/** `fireEvent` skips the capture phase of the responder system, so this calls its handler. */
async function isTouchCapturedAfter(elapsedMs: number) {
  const savedState = { journeys: [buildActiveJourney()] };
  const { services } = await renderApp({ url: "/journey", savedState });
  await pressButton("Show Korean");
  services.clock.advanceTime(elapsedMs);
  return screen.getByTestId("screen").props.onStartShouldSetResponderCapture();
}

describe("a screen that has just opened", () => {
  it("keeps a touch within 300 ms from its controls", async () => {
    expect(await isTouchCapturedAfter(300)).toBe(true);
  });

  it("passes a later touch to its controls", async () => {
    expect(await isTouchCapturedAfter(301)).toBe(false);
  });
});
