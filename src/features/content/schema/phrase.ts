import * as v from "valibot";

import { IdSchema, LocalizedTextSchema } from "./primitives";

/** In the order of the groups on the Phrases tab. */
export const PHRASE_SITUATIONS = [
  "basics",
  "directions",
  "tickets",
  "payment",
  "train",
  "bus",
  "taxi",
  "accessibility",
  "emergency",
] as const;

export const PhraseSchema = v.object({
  id: IdSchema,
  ...LocalizedTextSchema.entries,
  category: v.picklist(["step", "general", "stuck"]),
  situation: v.optional(v.picklist(PHRASE_SITUATIONS)),
  /** Replies that staff can tap in Korean. */
  answers: v.optional(v.array(LocalizedTextSchema)),
});

export type PhraseSituation = (typeof PHRASE_SITUATIONS)[number];
export type Phrase = v.InferOutput<typeof PhraseSchema>;
