import { createStore } from "zustand";

import type { ContentBundle } from "@/features/content/schema";
import { loadContent } from "@/features/content/usecases/load-content";
import { refreshContent } from "@/features/content/usecases/refresh-content";
import { buildUpdate, serializeBundle } from "@dev/factories/bundle-update";
import { buildBundle } from "@dev/factories/content";
import { createFakeServices } from "@dev/fakes/create-fake-services";
import { createFaultyFileStorage, FAULT_POINTS } from "@dev/fakes/faulty-file-storage";

/** Returns an app that has already downloaded version "2". */
async function createUpdatedApp() {
  const services = { ...createFakeServices(buildBundle()), fileStorage: createFaultyFileStorage() };
  const shippedContent = await loadContent(services);
  const contentStore = createStore(() => shippedContent);

  function downloadUpdate(update: ContentBundle) {
    const bundleClient = { downloadBundle: async () => serializeBundle(update) };
    return refreshContent({ ...services, bundleClient }, contentStore, "https://example.com");
  }

  await downloadUpdate(buildUpdate({ version: "2" }));
  return { services, contentStore, downloadUpdate };
}

it("does not write a bundle that is already in use", async () => {
  const { services, downloadUpdate } = await createUpdatedApp();
  const writeText = jest.spyOn(services.fileStorage, "writeText");

  await downloadUpdate(buildUpdate({ version: "2" }));

  expect(writeText).not.toHaveBeenCalled();
});

it("ignores a bundle that is newer than the shipped one but older than the download", async () => {
  const { contentStore, downloadUpdate } = await createUpdatedApp();

  await downloadUpdate(buildUpdate({ version: "1" }));

  expect(contentStore.getState().bundle.version).toBe("2");
});

describe.each(FAULT_POINTS)("a bundle write that stops $description", ({ pointIndex }) => {
  async function failNextUpdate() {
    const app = await createUpdatedApp();
    app.services.fileStorage.injectFault(pointIndex);
    await app.downloadUpdate(buildUpdate({ version: "3" }));
    return app;
  }

  it("keeps the current bundle in use", async () => {
    const { contentStore } = await failNextUpdate();

    expect(contentStore.getState().bundle.version).toBe("2");
  });

  it("leaves one of the two downloads for the next start-up", async () => {
    const { services } = await failNextUpdate();

    expect(["2", "3"]).toContain((await loadContent(services)).bundle.version);
  });
});
