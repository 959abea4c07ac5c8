import { act, fireEvent, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { measureRenders } from "reassure";

import { ServicesContext } from "@/services/services-context";
import { scaleBundle } from "@dev/factories/scaled-bundle";
import { buildActiveJourney, writeSavedState } from "@dev/factories/traveler";
import { createFakeServices } from "@dev/fakes/create-fake-services";
import { RAIL_ROUTE_ID } from "@dev/scenarios/presets";

import { pressButton, pressControl } from "./support/interactions";
import { flushPromises } from "./support/render-app";
import { shippedBundle } from "./support/shipped-bundle";

const MAX_COMMIT_COUNT = 2;
/** What expo-router needs to push an empty screen. */
const PUSH_COMMIT_COUNT = 3;

const INTERACTIONS = [
  { name: "Done", url: "/journey", performInteraction: () => pressButton("Done") },
  {
    name: "a sort",
    url: "/destinations/icn-t1-myeongdong",
    performInteraction: () => pressControl("radio", "Fare"),
  },
  { name: "a keystroke", url: "/destinations", performInteraction: typeFirstLetter },
  {
    name: "opening Show Korean",
    url: "/journey",
    performInteraction: openShowKorean,
    maxCommitCount: PUSH_COMMIT_COUNT + 1,
  },
];

async function typeFirstLetter() {
  fireEvent.changeText(screen.getByTestId("search-field"), "m");
}

async function openShowKorean() {
  await pressButton("Show Korean");
  const layout = { width: 350, height: 600 };
  fireEvent(screen.getByTestId("fitted-text-box"), "layout", { nativeEvent: { layout } });
}

/** Also runs the timers that a list or a navigator sets after a render. */
async function flushUpdates() {
  await flushPromises();
  await act(async () => jest.advanceTimersByTime(1000));
}

/** Counts the commits of the whole app, from its start to the end of `performInteraction`. */
async function countCommits(factor: number, url: string, performInteraction?: () => Promise<void>) {
  jest.useFakeTimers();
  const services = createFakeServices(scaleBundle(shippedBundle, factor));
  const journey = buildActiveJourney({ bundle: shippedBundle, routeId: RAIL_ROUTE_ID });

  const { meanCount } = await measureRenders(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext("src/app")} location={url} />
    </ServicesContext>,
    {
      // Commit counts are deterministic, so one run suffices.
      runs: 1,
      warmupRuns: 0,
      beforeEach: () => writeSavedState(services.fileStorage, { journeys: [journey] }),
      async scenario() {
        await flushUpdates();
        await performInteraction?.();
        await flushUpdates();
      },
    },
  );
  return meanCount;
}

describe.each([1, 10])("with %ix the content", (factor) => {
  it.each(INTERACTIONS)(
    "renders $name within its commit budget",
    async ({ name, url, performInteraction, maxCommitCount = MAX_COMMIT_COUNT }) => {
      const commitCount =
        (await countCommits(factor, url, performInteraction)) - (await countCommits(factor, url));

      process.stdout.write(`Commits for ${name} at ${factor}x: ${commitCount}\n`);
      expect(commitCount).toBeLessThanOrEqual(maxCommitCount);
    },
  );
});
