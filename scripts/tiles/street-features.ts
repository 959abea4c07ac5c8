import * as v from "valibot";

import type { TileLayerName } from "@/features/map/lib/tile-set";

import {
  AreaGeometrySchema,
  createLayerFeature,
  LineGeometrySchema,
  type LayerFeature,
} from "./layer-feature";

const MAJOR_ROAD_PATTERN = /^(motorway|trunk|primary|secondary|tertiary)$/;
const ROAD_PATTERN =
  /^(residential|unclassified|living_street|pedestrian|service|busway|road|\w+_link)$/;
const FOOTPATH_PATTERN = /^(footway|path|steps|cycleway)$/;

const TagsSchema = v.record(v.string(), v.unknown());
const ExportSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    type: v.literal("FeatureCollection"),
    features: v.array(v.object({ properties: v.nullish(TagsSchema, {}), geometry: v.unknown() })),
  }),
);

type Tags = v.InferOutput<typeof TagsSchema>;

/** Returns the roads, buildings and water at ground level in an OpenStreetMap GeoJSON export. */
export function parseStreetFeatures(text: string, filePath: string): LayerFeature[] {
  const result = v.safeParse(ExportSchema, text, { abortEarly: true });
  if (!result.success) {
    throw new Error(`${filePath} is not a GeoJSON FeatureCollection: ${result.issues[0].message}`);
  }

  return result.output.features.flatMap(({ properties: tags, geometry }) => {
    if (tags.tunnel === "yes" || tags.location === "underground" || Number(tags.layer) < 0)
      return [];
    if (v.is(LineGeometrySchema, geometry)) {
      const layerName = getLineLayerName(String(tags.highway));
      return layerName ? createLayerFeature(layerName, geometry) : [];
    }
    const layerName = getAreaLayerName(tags);
    return layerName && v.is(AreaGeometrySchema, geometry)
      ? createLayerFeature(layerName, geometry)
      : [];
  });
}

function getLineLayerName(highway: string): TileLayerName | undefined {
  if (MAJOR_ROAD_PATTERN.test(highway)) return "majorRoad";
  if (ROAD_PATTERN.test(highway)) return "road";
  return FOOTPATH_PATTERN.test(highway) ? "footpath" : undefined;
}

function getAreaLayerName(tags: Tags): TileLayerName | undefined {
  if (tags.building && tags.building !== "no") return "building";
  return tags.natural === "water" ? "water" : undefined;
}
