import * as v from "valibot";

import type { Route, Step, TransitLine } from "@/features/content/schema";
import { DestinationSchema } from "@/features/content/schema/destination";
import { StationSchema, TransitLineSchema } from "@/features/content/schema/network";
import { PhraseSchema } from "@/features/content/schema/phrase";
import { RouteSchema } from "@/features/content/schema/route";
import { StepSchema } from "@/features/content/schema/step";

import { getEntities, getEntity, type ContentIndex } from "./content-index";

const ItineraryStepSchema = v.object({
  ...StepSchema.entries,
  /** The line that the step rides, or leads to. */
  line: v.optional(v.omit(TransitLineSchema, ["stationIds"])),
  /** Empty unless the step is a ride. */
  stops: v.array(v.omit(StationSchema, ["entrances"])),
  phrase: v.optional(PhraseSchema),
});

/** A route with its references resolved, so that it can be displayed without its bundle. */
export const ItinerarySchema = v.object({
  route: RouteSchema,
  destination: v.pick(DestinationSchema, ["id", "nameEn", "nameKo", "areaId"]),
  steps: v.pipe(v.array(ItineraryStepSchema), v.nonEmpty()),
});

export type ItineraryStep = v.InferOutput<typeof ItineraryStepSchema>;
export type Itinerary = v.InferOutput<typeof ItinerarySchema>;

export function resolveItinerary(content: ContentIndex, route: Route): Itinerary {
  return {
    route,
    destination: getEntity(content.destinations, route.destinationId),
    steps: getEntities(content.steps, route.stepIds).map((step) => resolveStep(content, step)),
  };
}

export function resolveStep(content: ContentIndex, step: Step): ItineraryStep {
  const lineId = step.transitLeg?.lineId ?? step.lineId;
  return {
    ...step,
    line: lineId === undefined ? undefined : getEntity(content.transitLines, lineId),
    stops: getEntities(content.stations, step.transitLeg?.stationIds),
    phrase: step.phraseId === null ? undefined : getEntity(content.phrases, step.phraseId),
  };
}

/** Returns the line of each ride, in travel order. */
export function getRideLines(itinerary: Itinerary): TransitLine[] {
  return itinerary.steps.flatMap((step) => (step.transitLeg && step.line ? [step.line] : []));
}
