import * as v from "valibot";

import { isCalendarDate } from "@/lib/korea-time";

export const IdSchema = v.pipe(v.string(), v.nonEmpty());

/** References are resolved by `validateReferences`, which also rejects an empty one. */
export const IdListSchema = v.array(v.string());

export const NonNegativeIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** An ISO date, optionally followed by a time. Only the date is displayed or checked for age. */
export const IsoDateSchema = v.pipe(
  v.string(),
  v.check(
    (text) => isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    (issue) => `expected an ISO date (YYYY-MM-DD) but received ${issue.received}`,
  ),
);

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const CoordinateSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });

/** A missing or empty Korean text is valid: the app displays the English one. */
export const KoreanTextSchema = v.nullish(v.string(), "");

export const LocalizedTextSchema = v.object({ en: v.string(), ko: KoreanTextSchema });

export const TransportModeSchema = v.picklist([
  "airport_express",
  "airport_rail",
  "subway",
  "train",
  "airport_bus",
  "intercity_bus",
  "taxi",
]);

export type Coordinate = v.InferOutput<typeof CoordinateSchema>;
export type TransportMode = v.InferOutput<typeof TransportModeSchema>;
