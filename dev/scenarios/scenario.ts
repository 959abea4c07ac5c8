import type { ContentBundle } from "@/features/content/schema";
import type { TravelerState } from "@/features/traveler/lib/traveler-state";
import type { Services } from "@/services/services";

/** Taps the element that has `testId`, or types `text` into it. */
interface ScenarioAction {
  testId: string;
  text?: string;
}

/** A screen in a given state. The browser preview loads one with `?scenario=NAME`. */
export interface Scenario {
  path: string;
  /** An ISO date-time at which the clock starts. The default is DEFAULT_NOW. */
  now?: string;
  /** Builds the saved state from the shipped bundle. */
  buildState?: (bundle: ContentBundle) => Partial<TravelerState>;
  /** Returns replacements for some of the preview's services. */
  overrideServices?: (services: Services) => Partial<Services>;
  /** Performed in order by the screenshot and accessibility runs. */
  actions?: ScenarioAction[];
}

export type Scenarios = Record<string, Scenario>;
