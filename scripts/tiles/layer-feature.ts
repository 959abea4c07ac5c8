import type { Feature, Geometry } from "geojson";
import * as v from "valibot";

import type { TileLayerName } from "@/features/map/lib/tile-set";

const PositionListSchema = v.array(v.pipe(v.array(v.number()), v.minLength(2)));

export const LineGeometrySchema = v.variant("type", [
  v.object({ type: v.literal("LineString"), coordinates: PositionListSchema }),
  v.object({ type: v.literal("MultiLineString"), coordinates: v.array(PositionListSchema) }),
]);

export const AreaGeometrySchema = v.variant("type", [
  v.object({ type: v.literal("Polygon"), coordinates: v.array(PositionListSchema) }),
  v.object({ type: v.literal("MultiPolygon"), coordinates: v.array(v.array(PositionListSchema)) }),
]);

export type AreaGeometry = v.InferOutput<typeof AreaGeometrySchema>;
export type LayerFeature = Feature<Geometry, { layerName: TileLayerName }>;

export function createLayerFeature(layerName: TileLayerName, geometry: Geometry): LayerFeature {
  return { type: "Feature", properties: { layerName }, geometry };
}
