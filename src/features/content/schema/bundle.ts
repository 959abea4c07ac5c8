import * as v from "valibot";

import { DestinationSchema, SearchableNameSchema } from "./destination";
import { GuideSchema } from "./guide";
import { HubSchema } from "./hub";
import { RunwaySchema, StationSchema, TransitLineSchema } from "./network";
import { PhraseSchema } from "./phrase";
import { IsoDateSchema, KoreanTextSchema } from "./primitives";
import { RouteSchema } from "./route";
import { SourceSchema } from "./source";
import { StepSchema } from "./step";
import { OperatorContactSchema, StuckScenarioSchema } from "./stuck-scenario";

const HolidaySchema = v.object({
  date: IsoDateSchema,
  nameEn: v.string(),
  nameKo: KoreanTextSchema,
  /** True on Seollal and Chuseok. */
  isPeakTravel: v.optional(v.boolean()),
});

export const ContentBundleSchema = v.object({
  version: v.pipe(v.string(), v.nonEmpty()),
  publishedAt: IsoDateSchema,
  checksum: v.string(),
  hubs: v.pipe(v.array(HubSchema), v.nonEmpty()),
  destinations: v.array(DestinationSchema),
  routes: v.array(RouteSchema),
  steps: v.array(StepSchema),
  phrases: v.array(PhraseSchema),
  stuckScenarios: v.array(StuckScenarioSchema),
  guides: v.array(GuideSchema),
  sources: v.array(SourceSchema),
  transitLines: v.optional(v.array(TransitLineSchema), []),
  stations: v.optional(v.array(StationSchema), []),
  runways: v.optional(v.array(RunwaySchema), []),
  operatorContacts: v.optional(v.array(OperatorContactSchema), []),
  unsupportedDestinations: v.optional(v.array(SearchableNameSchema), []),
  holidays: v.optional(v.array(HolidaySchema), []),
  /** The last date that `holidays` covers. Later dates use the weekend timetable. */
  holidayCalendarEndsAt: v.optional(IsoDateSchema),
});

export type Holiday = v.InferOutput<typeof HolidaySchema>;
export type ContentBundle = v.InferOutput<typeof ContentBundleSchema>;
