import * as v from "valibot";

import { TransitLineSchema } from "@/features/content/schema/network";
import { TransportModeSchema } from "@/features/content/schema/primitives";
import { StepTypeSchema } from "@/features/content/schema/step";

import {
  AmountSchema,
  IdsSchema,
  RangeSchema,
  RequiredIdsSchema,
  ServiceMinuteSchema,
  TextSchema,
} from "./fields";

/** `[first, last]` for a frequent service, or every departure of a sparse one. */
const DeparturesSchema = v.pipe(
  v.array(ServiceMinuteSchema),
  v.nonEmpty(),
  v.checkItems(
    (minute, index, minutes) => minute > (minutes[index - 1] ?? -1),
    "expected a time after the previous one; write 01:20 on the following night as 25:20",
  ),
);

const HoursSchema = v.pipe(DeparturesSchema, v.length(2, "expected [first, last]"));

/** With none of these fields, the hours are unknown. */
const ScheduleSchema = v.strictObject({
  hours: v.optional(HoursSchema),
  /** Replaces `hours` on weekends and public holidays. */
  weekendHours: v.optional(HoursSchema),
  departures: v.optional(DeparturesSchema),
});

const BoardingSchema = v.strictObject({
  station: v.string(),
  bay: v.optional(v.string()),
  /** Added to the `minutes` of a leg that starts here. */
  extraMinutes: v.optional(AmountSchema, 0),
  ...ScheduleSchema.entries,
});

/** Checks that precede those of the segment, on the steps of the given types. */
const ChecksByStepTypeSchema = v.optional(v.record(StepTypeSchema, v.array(TextSchema)), {});

const SurchargeSchema = v.strictObject({
  start: ServiceMinuteSchema,
  end: ServiceMinuteSchema,
  percent: AmountSchema,
});

export const LineEntrySchema = v.strictObject({
  name: TextSchema,
  badge: TextSchema,
  mode: TransportModeSchema,
  color: TransitLineSchema.entries.color,
  contact: v.optional(v.string()),
  fare: v.optional(v.string()),
  /** Present when the fare is per vehicle. */
  vehicleCapacity: v.optional(v.pipe(AmountSchema, v.minValue(1))),
  surcharges: v.optional(v.array(SurchargeSchema)),
  /** A fare that is added to the line's own and takes no surcharge. */
  toll: v.optional(v.string()),
  runsAllDay: v.optional(v.boolean(), false),
  /** The interval of an infrequent line that lists no departures. Connections allow for it. */
  headwayMinutes: v.optional(AmountSchema, 0),
  /** By hub id. */
  boarding: v.optional(v.record(v.string(), BoardingSchema), {}),
  /** Consecutive stops in order. Absent when the stops vary by departure or are unknown. */
  stops: v.optional(IdsSchema),
  isLoop: v.optional(v.boolean(), false),
  isOnMap: v.optional(v.boolean(), false),
  checks: ChecksByStepTypeSchema,
  /** Sources of the hours and surcharges. They date every route on the line. */
  figureSources: v.optional(IdsSchema, []),
  sources: v.optional(IdsSchema, []),
});

/** One ride on one line. Its schedule and fare replace those of the line. */
export const LegEntrySchema = v.strictObject({
  line: v.string(),
  /** Defaults to the line's boarding station at the hub where the traveler is. */
  from: v.optional(v.string()),
  /** On a loop line, the stop after `from`. */
  via: v.optional(v.string()),
  to: v.string(),
  /** The name on the direction sign. Defaults to the stop after `from`. */
  toward: v.optional(TextSchema),
  minutes: RangeSchema,
  fare: v.optional(v.string()),
  ...ScheduleSchema.entries,
  checks: ChecksByStepTypeSchema,
  /** Sources of `minutes` and the schedule. They date every route with the leg. */
  figureSources: RequiredIdsSchema,
  sources: v.optional(IdsSchema, []),
});

export type Schedule = v.InferOutput<typeof ScheduleSchema>;
export type LineEntry = v.InferOutput<typeof LineEntrySchema>;
export type LegEntry = v.InferOutput<typeof LegEntrySchema>;
