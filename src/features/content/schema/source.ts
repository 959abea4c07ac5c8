import * as v from "valibot";

import { IdSchema, IsoDateSchema, LocalizedTextSchema, TransportModeSchema } from "./primitives";

const SourceTypeSchema = v.picklist(["evidence", "booking"]);

export const SourceSchema = v.object({
  id: IdSchema,
  label: v.string(),
  url: v.string(),
  verifiedAt: IsoDateSchema,
  labelKo: v.optional(v.string()),
  /** Absent means evidence. */
  sourceType: v.optional(SourceTypeSchema),
  /** What the page covers or sells. It distinguishes pages of one publisher. */
  subject: v.optional(LocalizedTextSchema),
  /** The mode for which a booking site sells tickets. */
  mode: v.optional(TransportModeSchema),
});

export type Source = v.InferOutput<typeof SourceSchema>;
