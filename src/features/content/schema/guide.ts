import * as v from "valibot";

import {
  IdListSchema,
  IdSchema,
  IsoDateSchema,
  KoreanTextSchema,
  LocalizedTextSchema,
  NonNegativeIntegerSchema,
} from "./primitives";

const GuideRangeSchema = v.object({
  label: LocalizedTextSchema,
  unit: v.picklist(["krw", "minutes"]),
  min: NonNegativeIntegerSchema,
  max: NonNegativeIntegerSchema,
});

const GuideSectionSchema = v.object({
  headingEn: v.string(),
  headingKo: KoreanTextSchema,
  /** Plain text. A line feed separates paragraphs. */
  bodyEn: v.string(),
  bodyKo: KoreanTextSchema,
  ranges: v.optional(v.array(GuideRangeSchema)),
  phraseIds: v.optional(IdListSchema),
  bookingUrls: v.optional(v.array(v.string())),
});

export const GuideSchema = v.object({
  id: IdSchema,
  topic: v.picklist(["transit_card", "rail", "express_bus", "airport_exit"]),
  titleEn: v.string(),
  titleKo: KoreanTextSchema,
  sections: v.array(GuideSectionSchema),
  sourceIds: IdListSchema,
  verifiedAt: IsoDateSchema,
  summary: v.optional(LocalizedTextSchema),
});

export type GuideRange = v.InferOutput<typeof GuideRangeSchema>;
export type GuideSection = v.InferOutput<typeof GuideSectionSchema>;
export type Guide = v.InferOutput<typeof GuideSchema>;
