import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";
import { resolveLanguage } from "@/lib/localized-text";
import type { Services } from "@/services/services";
import { buildSettings, writeSavedState } from "@dev/factories/traveler";
import { DEFAULT_NOW } from "@dev/fakes/fake-clock";
import { createFakeTextSize } from "@dev/fakes/fake-text-size";
import { createMemoryFileStorage } from "@dev/fakes/memory-file-storage";
import { SCENARIOS } from "@dev/scenarios";
import type { Scenario } from "@dev/scenarios/scenario";

import { createBrowserServices } from "./create-browser-services";
import { emulatePhoneText, emulateTextScale } from "./emulate-phone-text";

/** Applies the `scenario` and `textScale` query parameters, and returns the preview's services. */
export async function prepareBrowserPreview(): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  const scenarioName = parameters.get("scenario");
  const textScale = Number(parameters.get("textScale") ?? 1);

  emulatePhoneText();
  if (textScale > 1) emulateTextScale(textScale);
  const services = { ...createBrowserServices(), textSize: createFakeTextSize(textScale) };
  if (scenarioName === null) return services;

  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`scenario "${scenarioName}" is not in dev/scenarios`);
  return createScenarioServices(scenario, services);
}

async function createScenarioServices(
  scenario: Scenario,
  browserServices: Services,
): Promise<Services> {
  const clockOffsetMs = Date.parse(scenario.now ?? DEFAULT_NOW) - Date.now();
  const services: Services = {
    ...browserServices,
    clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
    fileStorage: createMemoryFileStorage(),
  };

  const { bundle } = parseContentBundle(await services.assetReader.readText("contentBundle"));
  const language = resolveLanguage(services.localeProvider.getLanguageCode());
  writeSavedState(services.fileStorage, {
    settings: buildSettings({ language }),
    ...scenario.buildState?.(bundle),
  });
  return { ...services, ...scenario.overrideServices?.(services) };
}
