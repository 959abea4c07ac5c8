import * as v from "valibot";

import {
  CoordinateSchema,
  IdListSchema,
  IdSchema,
  KoreanTextSchema,
  LatitudeSchema,
  LocalizedTextSchema,
  LongitudeSchema,
  TransportModeSchema,
} from "./primitives";

export const TransitLineSchema = v.object({
  id: IdSchema,
  nameEn: v.string(),
  nameKo: KoreanTextSchema,
  /** The text on the line's badge, such as "4", "6015" or "All-Stop". */
  badgeLabel: LocalizedTextSchema,
  mode: TransportModeSchema,
  color: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  /** The contact for items left on this line. */
  operatorContactId: v.optional(v.string()),
  /** The stations that the map joins to draw the line. A loop repeats its first station last. */
  stationIds: v.optional(IdListSchema),
});

const EntranceSchema = v.object({
  kind: v.picklist(["exit", "elevator"]),
  exitNumber: v.optional(v.string()),
  ...CoordinateSchema.entries,
  isApproximate: v.optional(v.boolean()),
});

/** An interchange is one station per line, each with the same names and its own coordinate. */
export const StationSchema = v.object({
  id: IdSchema,
  nameEn: v.string(),
  nameKo: KoreanTextSchema,
  kind: v.picklist(["rail", "bus_stop", "bus_terminal"]),
  lat: v.optional(LatitudeSchema),
  lng: v.optional(LongitudeSchema),
  entrances: v.optional(v.array(EntranceSchema)),
});

export const RunwaySchema = v.object({
  id: IdSchema,
  from: CoordinateSchema,
  to: CoordinateSchema,
});

export type TransitLine = v.InferOutput<typeof TransitLineSchema>;
export type Entrance = v.InferOutput<typeof EntranceSchema>;
export type Station = v.InferOutput<typeof StationSchema>;
export type Runway = v.InferOutput<typeof RunwaySchema>;
