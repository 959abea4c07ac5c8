import { DOWNLOAD_FILE_NAME, loadContent } from "@/features/content/usecases/load-content";
import {
  buildUpdate,
  serializeBundle,
  SHIPPED_VERSION,
  UPDATE_VERSION,
} from "@dev/factories/bundle-update";
import { buildBundle } from "@dev/factories/content";
import { createFakeServices } from "@dev/fakes/create-fake-services";

const UPDATE_TEXT = serializeBundle(buildUpdate());

function createServices(downloadText: string, shippedBundle = buildBundle()) {
  const services = createFakeServices(shippedBundle);
  services.fileStorage.writeText(DOWNLOAD_FILE_NAME, downloadText);
  return services;
}

it("prefers a newer download to the shipped bundle", async () => {
  const { bundle } = await loadContent(createServices(UPDATE_TEXT));

  expect(bundle.version).toBe(UPDATE_VERSION);
});

it("prefers a newer shipped bundle to an older download", async () => {
  const shippedBundle = buildBundle({ version: "2027.02.1", publishedAt: "2027-02-01" });

  const { bundle } = await loadContent(createServices(UPDATE_TEXT, shippedBundle));

  expect(bundle.version).toBe("2027.02.1");
});

it("keeps a stored download after the device clock has been set back", async () => {
  const services = createServices(UPDATE_TEXT);
  services.clock.setNow("2001-01-01T00:00:00Z");

  const { bundle } = await loadContent(services);

  expect(bundle.version).toBe(UPDATE_VERSION);
});

it.each([
  ["empty", ""],
  ["truncated", UPDATE_TEXT.slice(0, 100)],
  ["changed in one digit of a fare", UPDATE_TEXT.replace("4000", "4001")],
  ["invalid for this version of the app", serializeBundle({ ...buildUpdate(), routes: {} })],
])("falls back to the shipped bundle when the download is %s", async (_description, text) => {
  const { bundle } = await loadContent(createServices(text));

  expect(bundle.version).toBe(SHIPPED_VERSION);
});

it("falls back to the shipped bundle when reading the download fails", async () => {
  const services = createServices(UPDATE_TEXT);
  jest.spyOn(services.fileStorage, "readText").mockRejectedValue(new Error("I/O error"));

  const { bundle } = await loadContent(services);

  expect(bundle.version).toBe(SHIPPED_VERSION);
});
