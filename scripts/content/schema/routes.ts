import * as v from "valibot";

import { RouteSchema } from "@/features/content/schema/route";
import { StepSchema, StepTypeSchema } from "@/features/content/schema/step";

import { IdsSchema, RangeSchema, RequiredIdsSchema, TextSchema } from "./fields";

export const PaymentEntrySchema = v.strictObject({
  method: StepSchema.entries.payMethod,
  foreignCard: RouteSchema.entries.foreignCard,
  note: TextSchema,
  fallback: TextSchema,
  sources: RequiredIdsSchema,
});

const SignSchema = v.strictObject({
  ...TextSchema.entries,
  variant: StepSchema.entries.signVariant,
});

const StepTemplateSchema = v.strictObject({
  type: StepTypeSchema,
  /**
   * The legs that share the step: one leg, the legs of a line that end at the same stop, or every
   * leg of a line. Its text cannot use a placeholder that differs between them.
   */
  scope: v.optional(v.picklist(["leg", "stop", "line"]), "leg"),
  /** For a step that is the same anywhere: the routes of every hub share it. */
  omitsHub: v.optional(v.boolean(), false),
  instruction: TextSchema,
  checks: v.optional(v.array(TextSchema), []),
  sign: v.optional(SignSchema),
  /** Shown with the departure times when the step precedes the route's first ride. */
  boardingPoint: v.optional(TextSchema),
  phrase: v.string(),
  /** Walking and waiting. A ride takes the time of its leg instead. */
  minutes: v.optional(RangeSchema, 0),
  floors: v.optional(v.strictTuple([v.string(), v.string()])),
  payment: v.optional(v.string()),
  chargesFare: v.optional(v.boolean(), false),
  bookingSource: v.optional(v.string()),
  pins: v.optional(v.array(v.picklist(["hub", "from", "to", "exit"])), []),
  /** Replaces the label of the first pin, and marks it approximate unless it is an exit. */
  pinLabel: v.optional(TextSchema),
});

export const SegmentEntrySchema = v.strictObject({
  /** By key, in order. The key starts the id of the compiled step. */
  steps: v.record(v.string(), StepTemplateSchema),
  stepFreeNote: v.optional(TextSchema),
  sources: v.optional(IdsSchema, []),
});

const SegmentUseSchema = v.strictObject({
  use: v.string(),
  /** Defaults to the route's next leg, or to its last one if none follows. */
  leg: v.optional(v.string()),
  /** Replaces the leg's fare, such as with a through fare that covers the following legs. */
  fare: v.optional(v.string()),
  /** The station to which a through ticket is bought. Defaults to the end of the leg. */
  ticketStop: v.optional(v.string()),
});

/** One route per hub. `{hub}` in the entry's id and in `segments` stands for the hub's id. */
export const RouteEntrySchema = v.strictObject({
  hubs: RequiredIdsSchema,
  area: v.string(),
  /** Defaults to the names of the lines. */
  title: v.optional(TextSchema),
  segments: v.pipe(v.array(SegmentUseSchema), v.nonEmpty()),
  /** Sources that confirm step-free access from start to end. */
  stepFreeSources: v.optional(RequiredIdsSchema),
});

export type PaymentEntry = v.InferOutput<typeof PaymentEntrySchema>;
export type StepTemplate = v.InferOutput<typeof StepTemplateSchema>;
export type SegmentEntry = v.InferOutput<typeof SegmentEntrySchema>;
export type SegmentUse = v.InferOutput<typeof SegmentUseSchema>;
export type RouteEntry = v.InferOutput<typeof RouteEntrySchema>;
