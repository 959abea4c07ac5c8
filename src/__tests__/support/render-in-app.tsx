import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";

import type { TravelerState } from "@/features/traveler/lib/traveler-state";
import { ServicesContext } from "@/services/services-context";
import { buildBundle } from "@dev/factories/content";
import { writeSavedState } from "@dev/factories/traveler";
import { createFakeServices } from "@dev/fakes/create-fake-services";

import { flushPromises } from "./render-app";

/** Starts the app and opens `element` as one more screen, with the real router and stores. */
export async function renderInApp(element: ReactElement, savedState: Partial<TravelerState> = {}) {
  const services = createFakeServices(buildBundle());
  writeSavedState(services.fileStorage, savedState);

  const { getPathname } = renderRouter(
    { appDir: "src/app", overrides: { "test-screen": () => element } },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  await flushPromises();
  await act(async () => router.navigate("/test-screen"));

  return { getPathname };
}
