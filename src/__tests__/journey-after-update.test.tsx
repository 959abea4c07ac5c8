import { screen } from "@testing-library/react-native";

import type { ContentBundle } from "@/features/content/schema";
import { UPDATE_VERSION } from "@dev/factories/bundle-update";
import { buildRoute, buildSteps } from "@dev/factories/content";
import { buildActiveJourney } from "@dev/factories/traveler";

import { renderUpdatedApp } from "./support/content-update";
import { pressButton } from "./support/interactions";

const REPLACED_ROUTE = { routes: [buildRoute({ id: "replacement" })] };

function updateAtStepThree(overrides: Partial<ContentBundle>, url = "/journey") {
  const journeys = [buildActiveJourney({ stepIndex: 2 })];
  return renderUpdatedApp(overrides, { url, savedState: { journeys } });
}

describe("an update that keeps the route", () => {
  it("saves the journey at the same step of the new version", async () => {
    const app = await updateAtStepThree({});

    expect((await app.readSavedState()).journeys).toMatchObject([
      { status: "active", currentStepIndex: 2, contentVersion: UPDATE_VERSION },
    ]);
  });

  it("shows the new wording of the current step", async () => {
    const steps = buildSteps().map((step) => ({ ...step, instructionEn: `New ${step.order}` }));

    await updateAtStepThree({ steps });

    expect(screen.getByRole("heading", { name: "New 3" })).toBeOnTheScreen();
  });

  it("follows the current step when an earlier one is removed", async () => {
    await updateAtStepThree({ routes: [buildRoute({ stepIds: ["step-2", "step-3", "step-4"] })] });

    expect(screen.getByRole("heading", { name: "Step 2 of 3" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Instruction 3" })).toBeOnTheScreen();
  });

  it("clamps the index when the current step is removed", async () => {
    await updateAtStepThree({ routes: [buildRoute({ stepIds: ["step-1", "step-2"] })] });

    expect(screen.getByRole("heading", { name: "Step 2 of 2" })).toBeOnTheScreen();
  });
});

describe("an update that removes the route", () => {
  it.each(["/", "/journey"])("says Route retired at %s", async (url) => {
    await updateAtStepThree(REPLACED_ROUTE, url);

    expect(screen.getByText("Route retired")).toBeOnTheScreen();
  });

  it.each(["Done", "Back"])("removes %s from the Step Card", async (name) => {
    await updateAtStepThree(REPLACED_ROUTE);

    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  it("keeps the later steps readable after a restart", async () => {
    const app = await updateAtStepThree({ routes: [], steps: [] });

    await app.restartApp();
    await pressButton("Read its steps");
    await pressButton("All steps");

    expect(screen.getByText("Instruction 4")).toBeOnTheScreen();
  });

  it.each(["/", "/journey"])("offers the destination's other routes at %s", async (url) => {
    const app = await updateAtStepThree(REPLACED_ROUTE, url);

    await pressButton("Choose a new route");

    expect(app.getPathname()).toBe("/destinations/destination");
  });

  it("offers the Destination Picker when the destination has no route left", async () => {
    const app = await updateAtStepThree({ routes: [] });

    await pressButton("Choose a new route");

    expect(app.getPathname()).toBe("/destinations");
  });
});
