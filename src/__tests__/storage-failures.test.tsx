import { screen } from "@testing-library/react-native";

import { STATE_FILE_NAME } from "@/features/traveler/stores/traveler-store";
import { buildActiveJourney } from "@dev/factories/traveler";
import { createFaultyFileStorage } from "@dev/fakes/faulty-file-storage";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

async function renderBeforeFailedWrite(url: string) {
  const fileStorage = createFaultyFileStorage();
  const savedState = { journeys: [buildActiveJourney()] };
  await renderApp({ url, savedState, services: { fileStorage } });
  fileStorage.injectFault(0);
}

it("shows the next step although Done could not be saved", async () => {
  await renderBeforeFailedWrite("/journey");

  await pressButton("Done");

  expect(screen.getByRole("heading", { name: "Step 2 of 4" })).toBeOnTheScreen();
});

it("warns on the Step Card until a later change is saved", async () => {
  await renderBeforeFailedWrite("/journey");
  await pressButton("Done");
  expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();

  await pressButton("Back");

  expect(screen.queryByText(/Not saved yet/)).toBeNull();
});

it("warns in Settings when a setting could not be saved", async () => {
  await renderBeforeFailedWrite("/settings");

  await pressControl("switch", "Opt out of usage data");

  expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
});

it("explains on Home that the saved state could not be read", async () => {
  const fileStorage = createFaultyFileStorage();
  fileStorage.writeText(STATE_FILE_NAME, "{");

  await renderApp({ services: { fileStorage } });

  expect(screen.getByText(/We could not read your saved journeys/)).toBeOnTheScreen();
});
