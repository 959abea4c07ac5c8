import type { LegacyFeature } from "geojson-vt";

import { getSegments } from "@/features/map/lib/pixel-geometry";
import { TILE_LAYER_NAMES, type TileLayers } from "@/features/map/lib/tile-set";

// The feature types of geojson-vt.
const POINT_TYPE = 1;
const POLYGON_TYPE = 3;

/** Joins the features of each layer into one string of SVG path data. */
export function encodeTile(features: LegacyFeature[]): TileLayers {
  const layers: TileLayers = {};
  for (const layerName of TILE_LAYER_NAMES) {
    const layerFeatures = features.filter(({ tags }) => tags?.layerName === layerName);
    const pathData = layerFeatures.map(encodeFeature).join("");
    if (pathData) layers[layerName] = pathData;
  }
  return layers;
}

function encodeFeature(feature: LegacyFeature): string {
  if (feature.type === POINT_TYPE) return "";
  const isClosed = feature.type === POLYGON_TYPE;
  return feature.geometry.map((vertices) => encodeSubpath(vertices, isClosed)).join("");
}

// Relative offsets are shorter than absolute positions, and a minus sign needs no space before it.
function encodeSubpath(vertices: [number, number][], isClosed: boolean): string {
  const offsets = getSegments(vertices)
    .map(([[startX, startY], [endX, endY]]) => `${endX - startX} ${endY - startY}`)
    .filter((offset) => offset !== "0 0");
  const [start] = vertices;
  if (!start || offsets.length < (isClosed ? 3 : 1)) return "";

  const lineData = isClosed ? `${offsets.slice(0, -1).join(" ")}z` : offsets.join(" ");
  return `M${start.join(" ")}l${lineData}`.replaceAll(" -", "-");
}
