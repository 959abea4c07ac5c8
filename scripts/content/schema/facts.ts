import * as v from "valibot";

import { TransportModeSchema } from "@/features/content/schema/primitives";
import { OperatorContactSchema } from "@/features/content/schema/stuck-scenario";

import { DateSchema, IdsSchema, RangeSchema, RequiredIdsSchema, TextSchema } from "./fields";

export const ReleaseSchema = v.strictObject({
  version: v.pipe(
    v.string(),
    v.regex(/^\d{4}\.\d{2}\.\d+$/, (issue) => `expected YYYY.MM.N but received ${issue.received}`),
  ),
  publishedAt: DateSchema,
  /** Sources that the whole bundle depends on: map positions, signs and stop names. */
  sources: v.optional(IdsSchema),
});

export const SourceEntrySchema = v.strictObject({
  label: TextSchema,
  subject: v.optional(TextSchema),
  url: v.pipe(
    v.string(),
    v.check(
      (url) => url.startsWith("https://") && URL.canParse(url),
      (issue) => `expected an https URL but received ${issue.received}`,
    ),
  ),
  verifiedAt: DateSchema,
  type: v.optional(v.picklist(["evidence", "booking"]), "evidence"),
  mode: v.optional(TransportModeSchema),
});

export const FareEntrySchema = v.strictObject({
  krw: RangeSchema,
  sources: RequiredIdsSchema,
});

export const ContactEntrySchema = v.strictObject({
  name: TextSchema,
  phoneNumber: OperatorContactSchema.entries.phoneNumber,
  openingHours: v.optional(TextSchema),
  sources: RequiredIdsSchema,
});

/** `name.ko` is matched as a substring of the names in the official calendar. */
export const HolidayEntrySchema = v.strictObject({
  name: TextSchema,
  isPeakTravel: v.optional(v.boolean()),
});

export type Release = v.InferOutput<typeof ReleaseSchema>;
export type SourceEntry = v.InferOutput<typeof SourceEntrySchema>;
export type ContactEntry = v.InferOutput<typeof ContactEntrySchema>;
export type HolidayEntry = v.InferOutput<typeof HolidayEntrySchema>;
export type FareEntry = v.InferOutput<typeof FareEntrySchema>;
