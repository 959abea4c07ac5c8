import * as v from "valibot";

import {
  IdListSchema,
  IdSchema,
  IsoDateSchema,
  KoreanTextSchema,
  LocalizedTextSchema,
  NonNegativeIntegerSchema,
} from "./primitives";

/**
 * The departures of a route's first vehicle from which every later transfer can be made.
 * Values are minutes from 00:00 of the service day, so 01:20 on the following night is 1520.
 */
const TimetableSchema = v.object({
  firstDepartureMinute: NonNegativeIntegerSchema,
  lastDepartureMinute: NonNegativeIntegerSchema,
  /** Every departure in ascending order. Present only for a sparse service. */
  departureMinutes: v.optional(v.array(NonNegativeIntegerSchema)),
  /** Departures from this minute on depend on a last connection that no source gives. */
  unconfirmedFromMinute: v.optional(NonNegativeIntegerSchema),
});

const ServiceHoursSchema = v.variant("kind", [
  v.object({ kind: v.literal("all_day") }),
  v.object({
    kind: v.literal("timetable"),
    /** Minutes from the start of the route to the platform or bay of its first vehicle. */
    accessMinutes: NonNegativeIntegerSchema,
    weekday: TimetableSchema,
    /** Also applies on public holidays. */
    weekend: TimetableSchema,
    /** Where the first vehicle departs, such as "Bay 18". */
    boardingPoint: v.optional(LocalizedTextSchema),
  }),
]);

/** A window in minutes of the day, end exclusive. It spans midnight if the end is the smaller. */
const FareSurchargeSchema = v.object({
  startMinute: NonNegativeIntegerSchema,
  endMinute: NonNegativeIntegerSchema,
  percent: NonNegativeIntegerSchema,
});

export const RouteSchema = v.object({
  id: IdSchema,
  hubId: v.string(),
  destinationId: v.string(),
  titleEn: v.string(),
  titleKo: KoreanTextSchema,
  timeMinMin: NonNegativeIntegerSchema,
  timeMaxMin: NonNegativeIntegerSchema,
  fareMinKrw: NonNegativeIntegerSchema,
  fareMaxKrw: NonNegativeIntegerSchema,
  foreignCard: v.picklist(["yes", "partial", "no"]),
  cashNeeded: v.boolean(),
  luggage: v.picklist(["easy", "medium", "hard"]),
  transferRisk: v.picklist(["low", "med", "high"]),
  transfers: NonNegativeIntegerSchema,
  stepIds: IdListSchema,
  sourceIds: IdListSchema,
  verifiedAt: IsoDateSchema,
  alternativeRouteIds: IdListSchema,
  /** Absent when the hours are unknown. */
  serviceHours: v.optional(ServiceHoursSchema),
  /** Absent means per person. */
  fareBasis: v.optional(v.picklist(["per_person", "per_vehicle"])),
  vehicleCapacity: v.optional(v.pipe(NonNegativeIntegerSchema, v.minValue(1))),
  fareSurcharges: v.optional(v.array(FareSurchargeSchema)),
  /** The part of the fare to which no surcharge applies, such as a road toll. */
  surchargeExemptKrw: v.optional(NonNegativeIntegerSchema),
  /** Absent means unknown. */
  stepFreeAccess: v.optional(v.picklist(["yes", "no", "unknown"])),
  /** The known elevators, and what is not confirmed. */
  stepFreeNotes: v.optional(v.array(LocalizedTextSchema)),
  /** The cash that one traveler should have ready. */
  cashAmountKrw: v.optional(NonNegativeIntegerSchema),
  isEstimate: v.optional(v.boolean()),
  /** Seats on an intercity route sell out on peak-travel holidays. */
  isIntercity: v.optional(v.boolean()),
});

export type Timetable = v.InferOutput<typeof TimetableSchema>;
export type ServiceHours = v.InferOutput<typeof ServiceHoursSchema>;
export type FareSurcharge = v.InferOutput<typeof FareSurchargeSchema>;
export type Route = v.InferOutput<typeof RouteSchema>;
