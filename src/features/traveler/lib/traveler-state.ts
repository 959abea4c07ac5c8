import * as v from "valibot";

import { ItinerarySchema } from "@/features/content/lib/itinerary";
import { LocalizedTextSchema } from "@/features/content/schema/primitives";
import { LANGUAGES, type Language } from "@/lib/localized-text";

/** Increment it, with a migration and a new fixture, for any change that an old file would fail. */
export const STATE_FORMAT_VERSION = 1;

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

const journeyEntries = {
  id: v.string(),
  routeId: v.string(),
  contentVersion: v.string(),
  currentStepIndex: v.pipe(v.number(), v.integer()),
  startedAt: TimestampSchema,
  updatedAt: TimestampSchema,
  completedAt: v.nullable(TimestampSchema),
  // Copies, so that history can name a route that a later bundle has removed.
  routeTitle: LocalizedTextSchema,
  destinationName: LocalizedTextSchema,
};

const ActiveJourneySchema = v.object({
  ...journeyEntries,
  status: v.literal("active"),
  currentStepId: v.string(),
  routeSnapshot: ItinerarySchema,
});

const EndedJourneySchema = v.object({
  ...journeyEntries,
  status: v.picklist(["completed", "abandoned"]),
});

const SettingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  usageOptOut: v.boolean(),
  installId: v.string(),
});

const LodgingSchema = v.object({ name: v.string(), address: v.string(), phoneNumber: v.string() });

const TripOptionsSchema = v.object({
  travelerCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
  isCardOnly: v.boolean(),
  isStepFree: v.boolean(),
});

export const TravelerStateSchema = v.object({
  settings: SettingsSchema,
  /** Newest first. */
  journeys: v.array(v.variant("status", [ActiveJourneySchema, EndedJourneySchema])),
  lodging: v.nullable(LodgingSchema),
  /** The hub last chosen in the Destination Picker. */
  originHubId: v.nullable(v.string()),
  tripOptions: TripOptionsSchema,
});

export type ActiveJourney = v.InferOutput<typeof ActiveJourneySchema>;
export type EndedJourney = v.InferOutput<typeof EndedJourneySchema>;
export type Journey = ActiveJourney | EndedJourney;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Lodging = v.InferOutput<typeof LodgingSchema>;
export type TripOptions = v.InferOutput<typeof TripOptionsSchema>;
export type TravelerState = v.InferOutput<typeof TravelerStateSchema>;

export function createInitialState(language: Language, installId: string): TravelerState {
  return {
    settings: { language, usageOptOut: false, installId },
    journeys: [],
    lodging: null,
    originHubId: null,
    tripOptions: { travelerCount: 1, isCardOnly: false, isStepFree: false },
  };
}
