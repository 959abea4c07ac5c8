import { createInitialState, STATE_FORMAT_VERSION } from "@/features/traveler/lib/traveler-state";
import { loadTravelerStore, STATE_FILE_NAME } from "@/features/traveler/stores/traveler-store";
import { createFakeServices } from "@dev/fakes/create-fake-services";
import { createFaultyFileStorage, FAULT_POINTS } from "@dev/fakes/faulty-file-storage";

const VALID_STATE = createInitialState("en", "install-id");
const NEWER_FILE_TEXT = JSON.stringify({ state: VALID_STATE, version: STATE_FORMAT_VERSION + 1 });

function createServices(savedText: string) {
  const fileStorage = createFaultyFileStorage();
  fileStorage.writeText(STATE_FILE_NAME, savedText);
  return { ...createFakeServices({}), fileStorage };
}

function getPreservedTexts({ fileStorage }: ReturnType<typeof createServices>) {
  return [...fileStorage.files]
    .filter(([fileName]) => fileName.includes(".unreadable-"))
    .map(([, text]) => text);
}

it.each([
  ["is empty", ""],
  ["is truncated", '{"state":{"settings":'],
  ["holds null", "null"],
  [
    "has a field of the wrong type",
    JSON.stringify({ state: { ...VALID_STATE, journeys: 3 }, version: STATE_FORMAT_VERSION }),
  ],
  ["has a newer format version", NEWER_FILE_TEXT],
])("renames a file that %s", async (_description, savedText) => {
  const services = createServices(savedText);

  await loadTravelerStore(services);

  expect(getPreservedTexts(services)).toEqual([savedText]);
});

it("renames a file whose read fails with an I/O error", async () => {
  const services = createServices("saved text");
  jest.spyOn(services.fileStorage, "readText").mockRejectedValue(new Error("I/O error"));

  await loadTravelerStore(services);

  expect(getPreservedTexts(services)).toEqual(["saved text"]);
});

it("keeps an earlier unreadable file when it renames another", async () => {
  const services = createServices("first");
  await loadTravelerStore(services);
  services.fileStorage.writeText(STATE_FILE_NAME, "second");

  await loadTravelerStore(services);

  expect(getPreservedTexts(services)).toEqual(["first", "second"]);
});

it("writes nothing for as long as the file cannot be moved", async () => {
  const services = createServices(NEWER_FILE_TEXT);
  jest.spyOn(services.fileStorage, "moveFile").mockImplementation(() => {
    throw new Error("I/O error");
  });
  const store = await loadTravelerStore(services);

  store.setState({ originHubId: "hub" });

  expect([...services.fileStorage.files]).toEqual([[STATE_FILE_NAME, NEWER_FILE_TEXT]]);
});

it.each(FAULT_POINTS)(
  "renames the file once, by the next change, after a fault at point $pointIndex",
  async ({ pointIndex }) => {
    const services = createServices(NEWER_FILE_TEXT);
    services.fileStorage.injectFault(pointIndex);
    const store = await loadTravelerStore(services);

    store.setState({ originHubId: "hub" });

    expect(getPreservedTexts(services)).toEqual([NEWER_FILE_TEXT]);
  },
);

it("saves normally after it has renamed an unreadable file", async () => {
  const services = createServices(NEWER_FILE_TEXT);
  (await loadTravelerStore(services)).setState({ originHubId: "hub" });

  const restartedStore = await loadTravelerStore(services);

  expect(restartedStore.getState().originHubId).toBe("hub");
});
