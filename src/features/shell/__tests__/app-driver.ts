import { getEntity } from "@/features/content/lib/content-index";
import { refreshContent } from "@/features/content/usecases/refresh-content";
import { createJourney } from "@/features/journey/lib/journey-transitions";
import {
  clearJourneyHistory,
  insertJourney,
  saveJourney,
} from "@/features/journey/usecases/update-journeys";
import { loadAppStores } from "@/features/shell/usecases/load-app-stores";
import { findActiveJourney, getEndedJourneys } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney, Journey } from "@/features/traveler/lib/traveler-state";
import { buildUpdate, serializeBundle } from "@dev/factories/bundle-update";
import { buildBundle, buildRoute } from "@dev/factories/content";
import { createFakeServices } from "@dev/fakes/create-fake-services";
import { createFaultyFileStorage } from "@dev/fakes/faulty-file-storage";

import type { JourneyModel, RouteTable } from "./journey-model";

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

function buildRoutes(routes: RouteTable) {
  return Object.entries(routes).map(([id, stepIds]) => buildRoute({ id, stepIds }));
}

/** Runs the app's real stores and use cases, without screens, on a file storage that can fail. */
export async function createAppDriver(shippedRoutes: RouteTable) {
  const fileStorage = createFaultyFileStorage();
  const shippedBundle = buildBundle({ routes: buildRoutes(shippedRoutes) });
  const services = { ...createFakeServices(shippedBundle), fileStorage };
  const now = services.clock.getNow();
  let stores = await loadAppStores(services);
  let updateCount = 0;

  const getJourneys = () => stores.travelerStore.getState().journeys;

  return {
    fileStorage,
    getJourneys,
    startJourney(routeId: string) {
      const content = stores.contentStore.getState();
      const route = getEntity(content.routes, routeId);
      const journeyId = services.cryptoProvider.createUuid();
      insertJourney(stores.travelerStore, createJourney(journeyId, content, route, now));
    },
    applyTransition(transition: (journey: ActiveJourney, now: Date) => Journey) {
      const journey = findActiveJourney(getJourneys());
      if (journey) saveJourney(stores.travelerStore, transition(journey, now));
    },
    clearHistory: () => clearJourneyHistory(stores.travelerStore),
    updateBundle(routes: RouteTable) {
      updateCount += 1;
      const update = buildUpdate({ version: `${updateCount}`, routes: buildRoutes(routes) });
      const bundleClient = { downloadBundle: async () => serializeBundle(update) };
      return refreshContent(
        { ...services, bundleClient },
        stores.contentStore,
        "https://example.com",
      );
    },
    async restartApp() {
      stores = await loadAppStores(services);
    },
    getRoutes(): RouteTable {
      const { routes } = stores.contentStore.getState().bundle;
      return Object.fromEntries(routes.map((route) => [route.id, route.stepIds]));
    },
    /** Returns the store's journeys in the shape of the model. */
    summarizeJourneys(): JourneyModel {
      const journey = findActiveJourney(getJourneys());
      return {
        active: journey && {
          routeId: journey.routeId,
          stepIds: journey.routeSnapshot.steps.map((step) => step.id),
          stepIndex: journey.currentStepIndex,
        },
        history: getEndedJourneys(getJourneys()).map(({ routeId, status }) => ({
          routeId,
          status,
        })),
      };
    },
  };
}
