import { createContentIndex, getEntity } from "@/features/content/lib/content-index";
import type { ContentBundle } from "@/features/content/schema";
import { createJourney, endJourney, moveToStep } from "@/features/journey/lib/journey-transitions";
import {
  createInitialState,
  STATE_FORMAT_VERSION,
  type ActiveJourney,
  type EndedJourney,
  type Settings,
  type TravelerState,
} from "@/features/traveler/lib/traveler-state";
import { STATE_FILE_NAME } from "@/features/traveler/stores/traveler-store";
import type { FileStorage } from "@/services/file-storage";
import { DEFAULT_NOW } from "@dev/fakes/fake-clock";

import { buildBundle } from "./content";

const HOUR_MS = 60 * 60 * 1000;
const INITIAL_STATE = createInitialState("en", "00000000-0000-4000-8000-000000000000");

interface JourneyOptions {
  id?: string;
  bundle?: ContentBundle;
  routeId?: string;
  /** Clamped to the route's steps. */
  stepIndex?: number;
  startedAt?: Date;
}

export function buildActiveJourney({
  id = "journey",
  bundle = buildBundle(),
  routeId = "route",
  stepIndex = 0,
  startedAt = new Date(Date.parse(DEFAULT_NOW) - HOUR_MS),
}: JourneyOptions = {}): ActiveJourney {
  const content = createContentIndex(bundle);
  const journey = createJourney(id, content, getEntity(content.routes, routeId), startedAt);
  return moveToStep(journey, stepIndex, startedAt);
}

export function buildEndedJourney(
  status: EndedJourney["status"],
  options: JourneyOptions = {},
): EndedJourney {
  const journey = buildActiveJourney({ id: `${status}-journey`, ...options });
  return endJourney(journey, status, new Date(Date.parse(journey.startedAt) + HOUR_MS));
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...INITIAL_STATE.settings, ...overrides };
}

/** Writes the state file as an earlier run of the app would have left it. */
export function writeSavedState(fileStorage: FileStorage, overrides: Partial<TravelerState>): void {
  const state = { ...INITIAL_STATE, ...overrides };
  fileStorage.writeText(STATE_FILE_NAME, JSON.stringify({ state, version: STATE_FORMAT_VERSION }));
}

export async function readSavedState(fileStorage: FileStorage): Promise<TravelerState> {
  return JSON.parse(await fileStorage.readText(STATE_FILE_NAME)).state;
}
