import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import type { StuckScenario } from "@/features/content/schema";
import { buildStuckScenario } from "@dev/factories/content";
import { buildRecoveryAction, buildTransferBundle } from "@dev/factories/recovery";
import { buildActiveJourney } from "@dev/factories/traveler";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const modeActions = [
  buildRecoveryAction({ en: "Go to the counter.", modes: ["train"] }),
  buildRecoveryAction({ en: "Stay in line.", modes: ["taxi"] }),
];

async function openRecoverySheet(overrides: Partial<StuckScenario> = {}) {
  const bundle = buildTransferBundle({ stuckScenarios: [buildStuckScenario(overrides)] });
  const app = await renderApp({ url: "/stuck", bundle });
  await pressButton("The train is sold out");
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe("the I am stuck list", () => {
  it("puts the problems that fit the current step first", async () => {
    const stuckScenarios = [
      buildStuckScenario({ id: "ride", titleEn: "Ride problem", stepTypes: ["ride"] }),
      buildStuckScenario({ id: "ticket", titleEn: "Ticket problem", stepTypes: ["buy"] }),
    ];
    const bundle = buildTransferBundle({ stuckScenarios });
    const savedState = { journeys: [buildActiveJourney({ bundle })] };

    await renderApp({ url: "/stuck", bundle, savedState });

    const titles = screen.getAllByText(/ problem$/).map((title) => title.props.children);
    expect(titles).toEqual(["Ticket problem", "Ride problem"]);
  });

  it("says at which step the journey is saved", async () => {
    const savedState = { journeys: [buildActiveJourney({ stepIndex: 2 })] };

    await renderApp({ url: "/stuck", savedState });

    expect(screen.getByText("Your journey is saved at step 3.")).toBeOnTheScreen();
  });
});

describe("a Recovery sheet", () => {
  it("shows the actions without a journey", async () => {
    await openRecoverySheet();

    expect(screen.getByText("Ask for a standing ticket.")).toBeOnTheScreen();
  });

  it("preselects the first mode without a journey", async () => {
    await openRecoverySheet({ actions: modeActions });

    expect(screen.getByRole("radio", { name: "KTX or ITX" })).toBeChecked();
  });

  it("replaces the actions when another mode is chosen", async () => {
    await openRecoverySheet({ actions: modeActions });

    await pressControl("radio", "Taxi");

    expect(screen.getByText("Stay in line.")).toBeOnTheScreen();
    expect(screen.queryByText("Go to the counter.")).toBeNull();
  });

  it("keeps the chosen mode after another sheet has replaced it", async () => {
    await openRecoverySheet({ actions: modeActions });
    await pressControl("radio", "Taxi");

    await pressButton("Chat");
    await pressButton("Close");

    expect(screen.getByRole("radio", { name: "Taxi" })).toBeChecked();
  });

  it("opens its phrase in Show Korean", async () => {
    const app = await openRecoverySheet();

    await pressButton("Please help me.");

    expect(app.getPathname()).toBe("/show-korean");
  });

  it("dials an action's contact", async () => {
    const actions = [buildRecoveryAction({ operatorContactId: "contact" })];
    const { services } = await openRecoverySheet({ actions });
    const dialNumber = jest.spyOn(services.dialer, "dialNumber");

    await pressButton("Call Test Railway, 02-555-0100");

    expect(dialNumber).toHaveBeenCalledWith("02-555-0100");
  });

  it("lists its dated sources on request", async () => {
    await openRecoverySheet({ sourceIds: ["source"] });

    await pressButton("1 source");

    expect(
      screen.getByRole("link", { name: "Test source, Verified 1 Dec 2026" }),
    ).toBeOnTheScreen();
  });

  it("reports recovery_opened", async () => {
    const { services } = await openRecoverySheet();

    expect(services.usageSink.records).toMatchObject([
      { name: "recovery_opened", scenarioId: "sold-out" },
    ]);
  });
});

describe("Android back on a Recovery sheet", () => {
  /** Calls the latest listener, as Android does, and returns whether it handled the event. */
  async function openSheetAndPressBack() {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await openRecoverySheet();
    const listener = addEventListener.mock.lastCall?.[1];
    return act(async () => listener?.({ type: "hardwareBackPress", timeStamp: 0 }));
  }

  it("closes the sheet", async () => {
    await openSheetAndPressBack();

    expect(screen.queryByText("Ask for a standing ticket.")).toBeNull();
  });

  it("does not reach the navigator", async () => {
    const isHandled = await openSheetAndPressBack();

    expect(isHandled).toBe(true);
  });
});
