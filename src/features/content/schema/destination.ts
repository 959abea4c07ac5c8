import * as v from "valibot";

import { IdSchema, KoreanTextSchema, LocalizedTextSchema } from "./primitives";

export const SearchableNameSchema = v.object({
  nameEn: v.string(),
  nameKo: KoreanTextSchema,
  /** Other spellings of the name, in any language. They are matched but not displayed. */
  aliases: v.optional(v.array(v.string())),
});

export const DestinationSchema = v.object({
  id: IdSchema,
  hubId: v.string(),
  ...SearchableNameSchema.entries,
  city: v.string(),
  cityKo: v.optional(v.string()),
  /** Identifies the same area across hubs. */
  areaId: v.optional(v.string()),
  summary: v.optional(LocalizedTextSchema),
  /** Sights and districts in the area. A search result displays the one that matched. */
  landmarks: v.optional(v.array(SearchableNameSchema)),
  isQuickPick: v.optional(v.boolean()),
});

export type SearchableName = v.InferOutput<typeof SearchableNameSchema>;
export type Destination = v.InferOutput<typeof DestinationSchema>;
