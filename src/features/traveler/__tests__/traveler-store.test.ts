import { createDeferred } from "@/__tests__/support/deferred";
import { loadTravelerStore } from "@/features/traveler/stores/traveler-store";
import { buildSettings, readSavedState, writeSavedState } from "@dev/factories/traveler";
import { createFakeServices } from "@dev/fakes/create-fake-services";
import { createFaultyFileStorage, FAULT_POINTS } from "@dev/fakes/faulty-file-storage";

function createServices(languageCode: string | null = "en") {
  return {
    ...createFakeServices({}),
    fileStorage: createFaultyFileStorage(),
    localeProvider: { getLanguageCode: () => languageCode },
  };
}

describe("a fresh install", () => {
  it.each([
    ["ko", "ko"],
    ["en", "en"],
    ["ja", "en"],
    ["kok", "en"],
    [null, "en"],
  ])("on a device whose language is %s starts in %s", async (languageCode, expectedLanguage) => {
    const store = await loadTravelerStore(createServices(languageCode));

    expect(store.getState().settings.language).toBe(expectedLanguage);
  });

  it("keeps its installId after a restart with no change in between", async () => {
    const services = createServices();
    const { installId } = (await loadTravelerStore(services)).getState().settings;

    const restartedStore = await loadTravelerStore(services);

    expect(restartedStore.getState().settings.installId).toBe(installId);
  });

  it.each(FAULT_POINTS)(
    "reports no unreadable file after its first write stops $description",
    async ({ pointIndex }) => {
      const services = createServices();
      services.fileStorage.injectFault(pointIndex);
      await loadTravelerStore(services);

      const restartedStore = await loadTravelerStore(services);

      expect(restartedStore.storageStatus.getState().hasReadFailed).toBe(false);
    },
  );
});

describe("a saved state", () => {
  it("keeps its language on a device that has another", async () => {
    const services = createServices("ko");
    writeSavedState(services.fileStorage, { settings: buildSettings({ language: "en" }) });

    const store = await loadTravelerStore(services);

    expect(store.getState().settings.language).toBe("en");
  });

  it("is not written before it has been read", async () => {
    const services = createServices();
    writeSavedState(services.fileStorage, {});
    jest.spyOn(services.fileStorage, "readText").mockReturnValue(createDeferred<string>().promise);
    const writeText = jest.spyOn(services.fileStorage, "writeText");

    void loadTravelerStore(services);
    await new Promise(setImmediate);

    expect(writeText).not.toHaveBeenCalled();
  });

  it("is written before setState returns", async () => {
    const services = createServices();
    const store = await loadTravelerStore(services);

    store.setState({ originHubId: "new-hub" });

    expect([...services.fileStorage.files.values()]).toEqual([expect.stringContaining("new-hub")]);
  });
});

describe.each(FAULT_POINTS)("a write that stops $description", ({ pointIndex }) => {
  async function failSecondChange() {
    const services = createServices();
    const store = await loadTravelerStore(services);
    store.setState({ originHubId: "first" });
    services.fileStorage.injectFault(pointIndex);
    store.setState({ originHubId: "second" });
    return { services, store };
  }

  it("keeps the change in memory", async () => {
    const { store } = await failSecondChange();

    expect(store.getState().originHubId).toBe("second");
  });

  it("is reported", async () => {
    const { store } = await failSecondChange();

    expect(store.storageStatus.getState().hasWriteFailed).toBe(true);
  });

  it("is retried on the next change", async () => {
    const { services, store } = await failSecondChange();

    store.setState({ journeys: [] });

    expect((await readSavedState(services.fileStorage)).originHubId).toBe("second");
  });

  it("loses at most that change on a restart", async () => {
    const { services } = await failSecondChange();

    const restartedStore = await loadTravelerStore(services);

    expect(["first", "second"]).toContain(restartedStore.getState().originHubId);
  });
});
