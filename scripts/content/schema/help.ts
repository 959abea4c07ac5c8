import * as v from "valibot";

import { GuideSchema } from "@/features/content/schema/guide";
import { PhraseSchema } from "@/features/content/schema/phrase";
import { TransportModeSchema } from "@/features/content/schema/primitives";
import { StepTypeSchema } from "@/features/content/schema/step";
import { StuckScenarioSchema } from "@/features/content/schema/stuck-scenario";

import { IdsSchema, RangeSchema, RequiredIdsSchema, TextSchema } from "./fields";

const ModesSchema = v.array(TransportModeSchema);

/** A phrase of the category "step" is a template: it may contain the placeholders of a step. */
export const PhraseEntrySchema = v.strictObject({
  ...TextSchema.entries,
  category: PhraseSchema.entries.category,
  situation: PhraseSchema.entries.situation,
  answers: v.optional(IdsSchema),
});

const ActionSchema = v.strictObject({
  ...TextSchema.entries,
  modes: v.optional(ModesSchema),
  lines: v.optional(IdsSchema),
  hubs: v.optional(IdsSchema),
  contact: v.optional(v.string()),
  showsLineOperator: v.optional(v.boolean()),
});

export const StuckScenarioEntrySchema = v.strictObject({
  type: StuckScenarioSchema.entries.type,
  title: TextSchema,
  actions: v.pipe(v.array(ActionSchema), v.nonEmpty()),
  phrase: v.string(),
  phraseByMode: v.optional(v.record(TransportModeSchema, v.string())),
  offersAlternative: v.optional(v.boolean(), false),
  modes: v.optional(ModesSchema),
  stepTypes: v.optional(v.array(StepTypeSchema)),
  sources: v.optional(IdsSchema, []),
});

/** A fare by id, the ride time of a leg by id, or a duration that no leg states. */
const GuideRangeSchema = v.union(
  [
    v.strictObject({ label: TextSchema, fare: v.string() }),
    v.strictObject({ label: TextSchema, leg: v.string() }),
    v.strictObject({ label: TextSchema, minutes: RangeSchema, sources: RequiredIdsSchema }),
  ],
  "expected a label (en, ko) with one of: fare, leg, or minutes and sources",
);

const GuideSectionSchema = v.strictObject({
  heading: TextSchema,
  body: TextSchema,
  ranges: v.optional(v.array(GuideRangeSchema)),
  phrases: v.optional(IdsSchema),
  /** Ids of sources of the type "booking". */
  bookingSources: v.optional(IdsSchema),
});

export const GuideEntrySchema = v.strictObject({
  topic: GuideSchema.entries.topic,
  title: TextSchema,
  summary: TextSchema,
  sections: v.pipe(v.array(GuideSectionSchema), v.nonEmpty()),
  /** Sources of the times and hours in the text. With those of the fares, they date the guide. */
  figureSources: v.optional(IdsSchema, []),
  /** Sources of everything else. They are listed but do not date the guide. */
  sources: v.optional(IdsSchema, []),
});

export type PhraseEntry = v.InferOutput<typeof PhraseEntrySchema>;
export type GuideEntry = v.InferOutput<typeof GuideEntrySchema>;
export type GuideRangeEntry = v.InferOutput<typeof GuideRangeSchema>;
export type StuckScenarioEntry = v.InferOutput<typeof StuckScenarioEntrySchema>;
