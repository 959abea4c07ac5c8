import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

function renderStep(stepIndex: number) {
  return renderApp({
    url: "/journey",
    savedState: { journeys: [buildActiveJourney({ stepIndex })] },
  });
}

describe("Done and Back", () => {
  it("saves the next step on Done", async () => {
    const app = await renderStep(0);

    await pressButton("Done");

    expect((await app.readSavedState()).journeys).toMatchObject([
      { currentStepIndex: 1, currentStepId: "step-2" },
    ]);
  });

  it("saves the previous step on Back", async () => {
    const app = await renderStep(2);

    await pressButton("Back");

    expect((await app.readSavedState()).journeys).toMatchObject([{ currentStepIndex: 1 }]);
  });

  it("disables Back on the first step", async () => {
    await renderStep(0);

    expect(screen.getByRole("button", { name: "Back" })).toBeDisabled();
  });

  it("advances one step when Done is tapped twice within 300 ms", async () => {
    const { services } = await renderStep(0);

    await pressButton("Done");
    services.clock.advanceTime(300);
    await pressButton("Done");

    expect(screen.getByRole("heading", { name: "Step 2 of 4" })).toBeOnTheScreen();
  });

  it("advances two steps when the taps are more than 300 ms apart", async () => {
    const { services } = await renderStep(0);

    await pressButton("Done");
    services.clock.advanceTime(301);
    await pressButton("Done");

    expect(screen.getByRole("heading", { name: "Step 3 of 4" })).toBeOnTheScreen();
  });

  it("accepts Done after the device clock has been set back", async () => {
    const { services } = await renderStep(0);

    await pressButton("Done");
    services.clock.advanceTime(-60_000);
    await pressButton("Done");

    expect(screen.getByRole("heading", { name: "Step 3 of 4" })).toBeOnTheScreen();
  });

  it("moves screen-reader focus to the new instruction", async () => {
    const { services } = await renderStep(0);
    const moveFocus = jest.spyOn(services.screenReader, "moveFocus");

    await pressButton("Done");

    expect(moveFocus.mock.lastCall?.[0]).toHaveProperty("props.children", "Instruction 2");
  });
});

describe("acceptance check 5: resume after restart", () => {
  it("continues at step 3", async () => {
    const app = await renderStep(1);
    await pressButton("Done");

    await app.restartApp();
    await pressButton("Continue journey");

    expect(screen.getByRole("heading", { name: "Instruction 3" })).toBeOnTheScreen();
  });
});

describe("acceptance check 6: completion", () => {
  it("opens Completion after Done on the last step", async () => {
    await renderStep(3);

    await pressButton("Done");

    expect(screen.getByRole("heading", { name: "You made it to Myeongdong" })).toBeOnTheScreen();
  });

  it("saves the journey as completed", async () => {
    const app = await renderStep(3);

    await pressButton("Done");

    expect((await app.readSavedState()).journeys).toMatchObject([
      { status: "completed", completedAt: app.services.clock.getNow().toISOString() },
    ]);
  });

  it("returns to a Home with no Continue card", async () => {
    const { services } = await renderStep(3);
    await pressButton("Done");

    services.clock.advanceTime(1000);
    await pressButton("Home");

    expect(screen.getByRole("button", { name: "Start from the airport" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Continue journey" })).toBeNull();
  });
});

describe("leaving the Step Card", () => {
  it("stays on Completion when the last Done is tapped twice", async () => {
    const app = await renderStep(3);

    await pressButton("Done");
    await pressButton("Home");

    expect(app.getPathname()).toBe("/completion/journey");
  });

  it("goes back from Completion to Home, not to the finished journey", async () => {
    const app = await renderStep(3);
    await pressButton("Done");

    act(() => router.back());

    expect(app.getPathname()).toBe("/");
  });

  it("keeps the journey active on Close", async () => {
    await renderStep(1);

    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Continue journey" })).toBeOnTheScreen();
  });

  it("abandons the journey when the traveler confirms ending it", async () => {
    const app = await renderStep(1);

    await pressButton("All steps");
    await pressButton("End this journey");
    await pressButton("End journey");

    expect((await app.readSavedState()).journeys).toMatchObject([{ status: "abandoned" }]);
  });
});
