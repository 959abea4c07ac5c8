import * as v from "valibot";

import {
  CoordinateSchema,
  IdListSchema,
  IdSchema,
  KoreanTextSchema,
  LatitudeSchema,
  LocalizedTextSchema,
  LongitudeSchema,
  NonNegativeIntegerSchema,
} from "./primitives";

export const StepTypeSchema = v.picklist([
  "reserve",
  "walk",
  "buy",
  "board",
  "ride",
  "transfer",
  "exit",
]);

const PinSchema = v.object({
  label: v.string(),
  ...CoordinateSchema.entries,
  labelKo: v.optional(v.string()),
  isApproximate: v.optional(v.boolean()),
});

const TransitLegSchema = v.object({
  lineId: v.string(),
  /** A complete label, such as "Toward Hoehyeon". */
  direction: v.optional(LocalizedTextSchema),
  /** From the boarding stop to the alighting stop, both included. */
  stationIds: v.pipe(IdListSchema, v.minLength(2)),
  /** The vehicle may make stops that `stationIds` lacks, so no stop count can be displayed. */
  hasUnlistedStops: v.optional(v.boolean()),
});

export const StepSchema = v.object({
  id: IdSchema,
  order: NonNegativeIntegerSchema,
  instructionEn: v.string(),
  instructionKo: KoreanTextSchema,
  checks: v.array(LocalizedTextSchema),
  payMethod: v.picklist(["transit_card", "card", "cash", "ticket", "none"]),
  fareMinKrw: v.nullable(NonNegativeIntegerSchema),
  fareMaxKrw: v.nullable(NonNegativeIntegerSchema),
  signTextKo: v.nullable(v.string()),
  phraseId: v.nullable(v.string()),
  bookingUrl: v.nullable(v.string()),
  lat: v.nullable(LatitudeSchema),
  lng: v.nullable(LongitudeSchema),
  pins: v.array(PinSchema),
  stepType: v.optional(StepTypeSchema),
  signTextEn: v.optional(v.string()),
  signVariant: v.optional(v.picklist(["direction", "exit", "bay", "platform"])),
  /** The number on an exit or bay sign, such as "6" or "5B". */
  signCode: v.optional(v.string()),
  timeMinMin: v.optional(NonNegativeIntegerSchema),
  timeMaxMin: v.optional(NonNegativeIntegerSchema),
  floorChange: v.optional(v.object({ from: v.string(), to: v.string() })),
  /** Present on a ride. */
  transitLeg: v.optional(TransitLegSchema),
  /** On a step that is not a ride: the line of the next ride, or of the last one if none follows. */
  lineId: v.optional(v.string()),
  /** The hub where the traveler is, or next gets off. */
  hubId: v.optional(v.string()),
  /** Where a foreign card works on this step. */
  paymentNote: v.optional(LocalizedTextSchema),
  /** What to do if the card fails. */
  paymentFallback: v.optional(LocalizedTextSchema),
});

export type StepType = v.InferOutput<typeof StepTypeSchema>;
export type Pin = v.InferOutput<typeof PinSchema>;
export type TransitLeg = v.InferOutput<typeof TransitLegSchema>;
export type Step = v.InferOutput<typeof StepSchema>;
