import * as v from "valibot";

import { isCalendarDate } from "@/lib/korea-time";

// The most frequent fields use one `v.custom` check each. A `v.pipe` of built-in actions makes
// several calls per value, and the whole bundle is validated at every start.

export const IdSchema = v.custom<string>(
  (input) => typeof input === "string" && input !== "",
  describeExpectation("a non-empty id"),
);

/** References are resolved by `validateReferences`, which also rejects an empty one. */
export const IdListSchema = v.custom<string[]>(
  (input) => Array.isArray(input) && input.every((id) => typeof id === "string"),
  describeExpectation("an array of ids"),
);

export const NonNegativeIntegerSchema = v.custom<number>(
  (input) => typeof input === "number" && Number.isSafeInteger(input) && input >= 0,
  describeExpectation("a non-negative integer"),
);

/** An ISO date, optionally followed by a time. Only the date is displayed or checked for age. */
export const IsoDateSchema = v.pipe(
  v.string(),
  v.check(
    (text) => isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    describeExpectation("an ISO date (YYYY-MM-DD)"),
  ),
);

export const LatitudeSchema = createDegreesSchema(90);
export const LongitudeSchema = createDegreesSchema(180);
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

function createDegreesSchema(maxDegrees: number): v.GenericSchema<number> {
  return v.custom<number>(
    (input) => typeof input === "number" && Math.abs(input) <= maxDegrees,
    describeExpectation(`a number from -${maxDegrees} to ${maxDegrees}`),
  );
}

function describeExpectation(expected: string): (issue: { received: string }) => string {
  return (issue) => `expected ${expected} but received ${issue.received}`;
}
