import * as v from "valibot";

import {
  IdListSchema,
  IdSchema,
  KoreanTextSchema,
  LocalizedTextSchema,
  TransportModeSchema,
} from "./primitives";
import { StepTypeSchema } from "./step";

/** An action applies when each of `modes`, `lineIds` and `hubIds` is absent or matches the step. */
const RecoveryActionSchema = v.object({
  ...LocalizedTextSchema.entries,
  modes: v.optional(v.array(TransportModeSchema)),
  lineIds: v.optional(IdListSchema),
  hubIds: v.optional(IdListSchema),
  /** A fixed contact to display under the action. */
  operatorContactId: v.optional(v.string()),
  /** Displays the current line and its operator's contact under the action. */
  showsLineOperator: v.optional(v.boolean()),
});

export const StuckScenarioSchema = v.object({
  id: IdSchema,
  type: v.picklist([
    "sold_out",
    "wrong_platform",
    "missed_last_bus",
    "card_rejected",
    "lost",
    "gate_closed",
    "missed_stop",
    "left_item",
    "wrong_terminal",
    "taxi_overcharge",
  ]),
  titleEn: v.string(),
  titleKo: KoreanTextSchema,
  actions: v.array(RecoveryActionSchema),
  phraseId: v.string(),
  offersAlternative: v.boolean(),
  /** The modes and step types on which the problem is likely. They order the list, never filter it. */
  modes: v.optional(v.array(TransportModeSchema)),
  stepTypes: v.optional(v.array(StepTypeSchema)),
  /** Replaces `phraseId` on the given modes. */
  phraseIdByMode: v.optional(v.record(TransportModeSchema, v.string())),
  sourceIds: v.optional(IdListSchema),
});

export const OperatorContactSchema = v.object({
  id: IdSchema,
  nameEn: v.string(),
  nameKo: KoreanTextSchema,
  phoneNumber: v.pipe(v.string(), v.regex(/^\+?\d[\d-]*$/)),
  openingHours: v.optional(LocalizedTextSchema),
  sourceIds: v.optional(IdListSchema),
});

export type RecoveryAction = v.InferOutput<typeof RecoveryActionSchema>;
export type StuckScenario = v.InferOutput<typeof StuckScenarioSchema>;
export type OperatorContact = v.InferOutput<typeof OperatorContactSchema>;
