import * as v from "valibot";

import { isCalendarDate } from "@/lib/korea-time";
import type { NumberRange } from "@/lib/number-range";

const MINUTES_PER_HOUR = 60;

const NonEmptyStringSchema = v.pipe(v.string(), v.trim(), v.nonEmpty("text is empty"));

/** Either language may contain `{fare:ID}`, which compiles to that fare, such as "₩17,000". */
export const TextSchema = v.strictObject({ en: NonEmptyStringSchema, ko: NonEmptyStringSchema });

export const IdsSchema = v.array(v.string());
export const RequiredIdsSchema = v.pipe(IdsSchema, v.nonEmpty("expected at least one id"));

export const AmountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** One number, or `[min, max]`. */
export const RangeSchema = v.pipe(
  v.union(
    [AmountSchema, v.strictTuple([AmountSchema, AmountSchema])],
    (issue) => `expected a non-negative integer or [min, max] but received ${issue.received}`,
  ),
  v.transform((value): NumberRange =>
    typeof value === "number" ? { min: value, max: value } : { min: value[0], max: value[1] },
  ),
  v.check(
    ({ min, max }) => min <= max,
    ({ input }) => `min (${input.min}) exceeds max (${input.max})`,
  ),
);

export const DateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, (issue) => `expected YYYY-MM-DD but received ${issue.received}`),
);

/** "HH:MM" from the start of the service day, so 01:20 on the following night is "25:20". */
export const ServiceMinuteSchema = v.pipe(
  v.string(),
  v.regex(/^[0-3]\d:[0-5]\d$/, (issue) => `expected HH:MM but received ${issue.received}`),
  v.transform((time) => Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3))),
);

/** `[lat, lng]` in WGS84. */
export const PositionSchema = v.pipe(
  v.strictTuple([v.number(), v.number()]),
  v.check(
    ([lat, lng]) => lat >= 33 && lat <= 38.7 && lng >= 124.5 && lng <= 132,
    ({ input }) => `[${input.join(", ")}] is outside Korea`,
  ),
  v.transform(([lat, lng]) => ({ lat, lng })),
);

export type BilingualText = v.InferOutput<typeof TextSchema>;
