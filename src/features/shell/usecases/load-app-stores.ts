import { createStore } from "zustand";

import type { ContentStore } from "@/features/content/stores/content-store";
import { loadContent } from "@/features/content/usecases/load-content";
import { reconcileActiveJourney } from "@/features/journey/usecases/update-journeys";
import type { TravelerState } from "@/features/traveler/lib/traveler-state";
import { loadTravelerStore, type TravelerStore } from "@/features/traveler/stores/traveler-store";
import { i18n } from "@/i18n/i18n";
import type { Services } from "@/services/services";

export interface AppStores {
  contentStore: ContentStore;
  travelerStore: TravelerStore;
}

/** Loads, in parallel, everything that the first screen needs. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const [travelerStore, content] = await Promise.all([
    loadTravelerStore(services).then(bindLanguage),
    loadContent(services),
    // If a font fails to load, text falls back to the system font.
    services.fontLoader.loadFonts().catch(() => undefined),
  ]);
  const contentStore = createStore(() => content);

  reconcileActiveJourney(travelerStore, content);
  contentStore.subscribe((newContent) => reconcileActiveJourney(travelerStore, newContent));
  return { travelerStore, contentStore };
}

function bindLanguage(travelerStore: TravelerStore): TravelerStore {
  applyLanguage(travelerStore.getState());
  travelerStore.subscribe(applyLanguage);
  return travelerStore;
}

function applyLanguage({ settings }: TravelerState): void {
  if (i18n.language !== settings.language) void i18n.changeLanguage(settings.language);
}
