import * as v from "valibot";

import { StationSchema } from "@/features/content/schema/network";

import { AmountSchema, IdsSchema, PositionSchema, TextSchema } from "./fields";

export const SearchableNameEntrySchema = v.strictObject({
  name: TextSchema,
  aliases: v.optional(v.array(v.string())),
});

export const AreaEntrySchema = v.strictObject({
  ...SearchableNameEntrySchema.entries,
  city: TextSchema,
  summary: v.optional(TextSchema),
  landmarks: v.optional(v.array(SearchableNameEntrySchema)),
  isQuickPick: v.optional(v.boolean()),
});

export const HubEntrySchema = v.strictObject({
  name: TextSchema,
  shortName: v.optional(TextSchema),
  city: TextSchema,
  position: PositionSchema,
  /** Minutes to buy a ticket and reach the first platform or bay. */
  accessMinutes: AmountSchema,
  /** A hub without an airport is a transfer point. */
  airport: v.optional(v.strictObject({ code: v.string(), name: TextSchema })),
  airlines: v.optional(v.array(TextSchema)),
  airlineNote: v.optional(TextSchema),
  sources: v.optional(IdsSchema),
});

/** An entrance without `exit` is an elevator. */
const EntranceSchema = v.strictObject({
  exit: v.optional(v.string()),
  position: PositionSchema,
  isApproximate: v.optional(v.boolean()),
});

/** What the last step of a route says about the station where it ends. */
const ArrivalSchema = v.strictObject({
  exit: v.optional(v.string()),
  checks: v.optional(v.array(TextSchema), []),
  stepFreeNote: v.optional(TextSchema),
  sources: v.optional(IdsSchema, []),
});

export const StationEntrySchema = v.strictObject({
  name: TextSchema,
  kind: v.optional(StationSchema.entries.kind, "rail"),
  position: v.optional(PositionSchema),
  isApproximate: v.optional(v.boolean()),
  hub: v.optional(v.string()),
  entrances: v.optional(v.array(EntranceSchema)),
  arrival: v.optional(ArrivalSchema),
});

export const RunwayEntrySchema = v.strictObject({
  thresholds: v.strictTuple([PositionSchema, PositionSchema]),
});

export type SearchableNameEntry = v.InferOutput<typeof SearchableNameEntrySchema>;
export type AreaEntry = v.InferOutput<typeof AreaEntrySchema>;
export type HubEntry = v.InferOutput<typeof HubEntrySchema>;
export type StationEntry = v.InferOutput<typeof StationEntrySchema>;
export type RunwayEntry = v.InferOutput<typeof RunwayEntrySchema>;
