import type { Coordinate } from "@/features/content/schema";
import type { TileSet } from "@/features/map/lib/tile-set";

import { cutBaseTiles, cutStreetTiles } from "./cut-tiles";
import type { District } from "./districts";
import { traceHanRiver } from "./han-river";
import { createLayerFeature, type LayerFeature } from "./layer-feature";

const MAX_TILE_SET_BYTES = 2_000_000;

export interface StreetInput {
  features: LayerFeature[];
  pins: Coordinate[];
}

export function buildTileSet(districts: District[], streets?: StreetInput): TileSet {
  const land = districts.map(({ geometry }) => createLayerFeature("land", geometry));
  const baseTiles = cutBaseTiles([...land, createLayerFeature("river", traceHanRiver(districts))]);
  if (!streets) return baseTiles;

  const streetTiles = cutStreetTiles(streets.features, land, streets.pins);
  if (Object.keys(streetTiles).length === 0) {
    throw new Error("--streets: no road, building or water lies near a pin of the content bundle");
  }
  return { ...baseTiles, ...streetTiles };
}

/** @throws Error if the result exceeds MAX_TILE_SET_BYTES. */
export function serializeTileSet(tileSet: TileSet): string {
  const text = JSON.stringify(tileSet);
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_TILE_SET_BYTES) {
    throw new Error(
      `the tile set (${byteCount} bytes) exceeds MAX_TILE_SET_BYTES (${MAX_TILE_SET_BYTES})`,
    );
  }
  return text;
}
