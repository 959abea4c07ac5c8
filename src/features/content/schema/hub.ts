import * as v from "valibot";

import {
  CoordinateSchema,
  IdListSchema,
  IdSchema,
  KoreanTextSchema,
  LocalizedTextSchema,
} from "./primitives";

export const HubSchema = v.object({
  id: IdSchema,
  nameEn: v.string(),
  nameKo: KoreanTextSchema,
  city: v.string(),
  ...CoordinateSchema.entries,
  cityKo: v.optional(v.string()),
  /** The name for headers and the terminal switch, such as "Terminal 1". */
  shortName: v.optional(LocalizedTextSchema),
  /** Hubs with the same `code` are terminals of one airport. */
  airport: v.optional(v.object({ code: v.string(), name: LocalizedTextSchema })),
  /** A transfer point starts alternative routes and is not offered as an airport. */
  isTransferPoint: v.optional(v.boolean()),
  airlines: v.optional(v.array(LocalizedTextSchema)),
  airlineNote: v.optional(LocalizedTextSchema),
  sourceIds: v.optional(IdListSchema),
});

export type Hub = v.InferOutput<typeof HubSchema>;
