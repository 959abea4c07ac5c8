import { readFileSync } from "node:fs";
import path from "node:path";

import { STATE_FORMAT_VERSION } from "@/features/traveler/lib/traveler-state";
import { loadTravelerStore, STATE_FILE_NAME } from "@/features/traveler/stores/traveler-store";
import { createFakeServices } from "@dev/fakes/create-fake-services";

const FORMAT_VERSIONS = Array.from({ length: STATE_FORMAT_VERSION }, (_, index) => index + 1);

// Each fixture is the exact file that the store wrote in that version. Never edit or regenerate
// one: a failure here means that installed apps would lose their saved state.
it.each(FORMAT_VERSIONS)("loads every field of a version %i state file", async (formatVersion) => {
  const fixturePath = path.join(__dirname, "fixtures", `version-${formatVersion}.state`);
  const savedText = readFileSync(fixturePath, "utf8");
  const services = createFakeServices({});
  services.fileStorage.writeText(STATE_FILE_NAME, savedText);

  const store = await loadTravelerStore(services);

  expect(store.getState()).toMatchObject(JSON.parse(savedText).state);
});
