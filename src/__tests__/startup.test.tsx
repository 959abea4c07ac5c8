import { act, screen } from "@testing-library/react-native";

import { buildBundle } from "@dev/factories/content";
import { buildActiveJourney, buildSettings } from "@dev/factories/traveler";
import { createFakeServices } from "@dev/fakes/create-fake-services";
import { createMemoryFileStorage } from "@dev/fakes/memory-file-storage";

import { UPDATES_CONFIG } from "./support/content-update";
import { createDeferred } from "./support/deferred";
import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const savedState = { journeys: [buildActiveJourney({ stepIndex: 2 })] };

function createPendingCall() {
  return jest.fn(() => createDeferred<never>().promise);
}

/** Starts the app with a state file whose read ends only when the test calls `finishRead`. */
async function renderWithSlowRead() {
  const read = createDeferred();
  const storage = createMemoryFileStorage();
  const readText = (fileName: string) => read.promise.then(() => storage.readText(fileName));
  const splashScreen = { preventAutoHide: jest.fn(), hide: jest.fn() };
  await renderApp({
    savedState,
    services: { fileStorage: { ...storage, readText }, splashScreen },
  });
  return { splashScreen, finishRead: () => act(async () => read.resolve()) };
}

describe("start-up", () => {
  it("starts loading fonts, state and content before any of them has finished", async () => {
    const [loadFonts, readFile, readAsset] = [
      createPendingCall(),
      createPendingCall(),
      createPendingCall(),
    ];

    await renderApp({
      savedState,
      services: {
        fontLoader: { loadFonts },
        fileStorage: { ...createMemoryFileStorage(), readText: readFile },
        assetReader: { ...createFakeServices({}).assetReader, readText: readAsset },
      },
    });

    expect(loadFonts).toHaveBeenCalled();
    expect(readFile).toHaveBeenCalled();
    expect(readAsset).toHaveBeenCalled();
  });

  // `renderApp` installs fake timers and does not advance them.
  it("shows Home with no timer elapsed and the bundle download still pending", async () => {
    const downloadBundle = createPendingCall();

    await renderApp({ services: { appConfig: UPDATES_CONFIG, bundleClient: { downloadBundle } } });

    expect(screen.getByRole("button", { name: "Start from the airport" })).toBeOnTheScreen();
  });

  it("reads no asset but the content bundle", async () => {
    const { assetReader } = createFakeServices(buildBundle());
    const readText = jest.spyOn(assetReader, "readText");

    await renderApp({ savedState, services: { assetReader } });

    expect(readText.mock.calls).toEqual([["contentBundle"]]);
  });

  it("renders no Home until it can have its Continue card", async () => {
    const { finishRead } = await renderWithSlowRead();
    expect(screen.queryByText("Start from the airport")).toBeNull();

    await finishRead();

    expect(screen.getByRole("button", { name: "Continue journey" })).toBeOnTheScreen();
  });

  it("hides the splash screen only once Home is ready", async () => {
    const { splashScreen, finishRead } = await renderWithSlowRead();
    expect(splashScreen.hide).not.toHaveBeenCalled();

    await finishRead();

    expect(splashScreen.hide).toHaveBeenCalled();
  });

  it("shows Home when the fonts fail to load", async () => {
    const loadFonts = jest.fn().mockRejectedValue(new Error("font is missing"));

    await renderApp({ services: { fontLoader: { loadFonts } } });

    expect(screen.getByRole("button", { name: "Start from the airport" })).toBeOnTheScreen();
  });

  it("clamps a saved step index that is out of range", async () => {
    const journey = { ...buildActiveJourney(), currentStepIndex: 99, currentStepId: "unknown" };

    await renderApp({ savedState: { journeys: [journey] } });

    expect(screen.getByText("Step 4 of 4")).toBeOnTheScreen();
  });
});

describe("error screens", () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderFailedStartup(language: "en" | "ko" = "en") {
    const { assetReader, splashScreen } = createFakeServices(buildBundle());
    jest.spyOn(assetReader, "readText").mockRejectedValueOnce(new Error("I/O error"));
    jest.spyOn(splashScreen, "hide");
    return renderApp({
      savedState: { ...savedState, settings: buildSettings({ language }) },
      services: { assetReader, splashScreen },
    });
  }

  async function renderFailedStepCard() {
    const moveFocus = () => {
      throw new Error("device error");
    };
    await renderApp({ url: "/journey", savedState, services: { screenReader: { moveFocus } } });
  }

  it("gives the hotline number when start-up fails", async () => {
    await renderFailedStartup();

    expect(screen.getByText(/call the tourist hotline on 1330/)).toBeOnTheScreen();
  });

  it("hides the splash screen when start-up fails", async () => {
    const { services } = await renderFailedStartup();

    expect(services.splashScreen.hide).toHaveBeenCalled();
  });

  it("reports a failed start-up in the saved language", async () => {
    await renderFailedStartup("ko");

    expect(screen.getByRole("button", { name: "다시 시도" })).toBeOnTheScreen();
  });

  it("resumes the journey when Try again succeeds", async () => {
    await renderFailedStartup();

    await pressButton("Try again");

    expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
  });

  it("replaces a screen that throws", async () => {
    await renderFailedStepCard();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  });

  it("returns from a screen that throws to a Home that has the journey", async () => {
    await renderFailedStepCard();

    await pressButton("Home");

    expect(screen.getByRole("button", { name: "Continue journey" })).toBeOnTheScreen();
  });

  it("returns Home from a tab that throws", async () => {
    const appConfig = {
      contentBundleUrl: null,
      get appVersion(): string {
        throw new Error("device error");
      },
    };
    const app = await renderApp({ services: { appConfig } });
    await pressControl("tab", "Settings");

    await pressButton("Home");

    expect(app.getPathname()).toBe("/");
  });
});
