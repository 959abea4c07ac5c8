import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { TravelerState } from "@/features/traveler/lib/traveler-state";
import { ServicesContext } from "@/services/services-context";
import { buildBundle } from "@dev/factories/content";
import { readSavedState, writeSavedState } from "@dev/factories/traveler";
import { createFakeServices, type FakeServices } from "@dev/fakes/create-fake-services";

interface RenderAppOptions {
  url?: string;
  /** The shipped bundle. */
  bundle?: object;
  /** The contents of the state file. Without it the app starts as a fresh install. */
  savedState?: Partial<TravelerState>;
  /** An ISO date-time for the clock. */
  now?: string;
  services?: Partial<FakeServices>;
}

/** Starts the whole app, with the real router and stores, on fake services. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = { ...createFakeServices(options.bundle ?? buildBundle()), ...options.services };
  if (options.now) services.clock.setNow(options.now);
  if (options.savedState) writeSavedState(services.fileStorage, options.savedState);

  const { getPathname } = await mountRouter(services, options.url ?? "/");

  return {
    services,
    getPathname,
    readSavedState: () => readSavedState(services.fileStorage),
    /** Force-quits the app and opens it again on the same files. */
    async restartApp(url = "/") {
      screen.unmount();
      await mountRouter(services, url);
    },
  };
}

async function mountRouter(services: FakeServices, initialUrl: string) {
  const result = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushPromises();
  return result;
}

export async function flushPromises() {
  await act(async () => {});
}
