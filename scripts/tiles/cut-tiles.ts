import GeoJSONVT from "geojson-vt";

import type { Coordinate } from "@/features/content/schema";
import { createCenteredBox } from "@/features/map/lib/pixel-geometry";
import { convertMetersToPixels, projectCoordinate } from "@/features/map/lib/projection";
import {
  getTileKey,
  listTileAddresses,
  MIN_TILE_ZOOM,
  STREET_TILE_ZOOM,
  TILE_EXTENT,
  type TileAddress,
  type TileLayers,
  type TileSet,
} from "@/features/map/lib/tile-set";
import { projectExtent } from "@/features/map/lib/viewport";

import { encodeTile } from "./encode-tile";
import type { LayerFeature } from "./layer-feature";

/** It holds every vertex of the districts, so a closer view scales these tiles up. */
const MAX_BASE_ZOOM = 10;
const BASE_ZOOMS = [MIN_TILE_ZOOM, 5, 6, 7, 8, 9, MAX_BASE_ZOOM];
const SOUTH_KOREA_CORNERS = [
  { lat: 33, lng: 124.5 },
  { lat: 38.7, lng: 132 },
];
const STREET_RADIUS_METERS = 400;

/** Cuts the whole country. A sea tile is stored empty, so that no coarser ancestor replaces it. */
export function cutBaseTiles(features: LayerFeature[]): TileSet {
  const cutTile = createTileCutter(features, MAX_BASE_ZOOM);
  const addresses = BASE_ZOOMS.flatMap((zoom) =>
    listTileAddresses({ ...projectExtent(SOUTH_KOREA_CORNERS, zoom), zoom }),
  );
  return Object.fromEntries(addresses.map((address) => [getTileKey(address), cutTile(address)]));
}

/** Cuts the tiles near `pins` that contain one of `streetFeatures`. */
export function cutStreetTiles(
  streetFeatures: LayerFeature[],
  landFeatures: LayerFeature[],
  pins: Coordinate[],
): TileSet {
  const cutStreets = createTileCutter(streetFeatures, STREET_TILE_ZOOM);
  const cutLand = createTileCutter(landFeatures, STREET_TILE_ZOOM);
  const addresses = pins.flatMap(listNearbyAddresses);

  const tileSet: TileSet = {};
  for (const [key, address] of new Map(
    addresses.map((address) => [getTileKey(address), address]),
  )) {
    const streetLayers = cutStreets(address);
    if (Object.keys(streetLayers).length > 0)
      tileSet[key] = { ...cutLand(address), ...streetLayers };
  }
  return tileSet;
}

function listNearbyAddresses(pin: Coordinate): TileAddress[] {
  const zoom = STREET_TILE_ZOOM;
  const side = convertMetersToPixels(2 * STREET_RADIUS_METERS, pin.lat, zoom);
  const box = createCenteredBox(projectCoordinate(pin, zoom), { width: side, height: side });
  return listTileAddresses({ ...box, zoom });
}

function createTileCutter(
  features: LayerFeature[],
  maxZoom: number,
): (address: TileAddress) => TileLayers {
  // In path units, of which a pixel has 8. The buffer exceeds half of the widest stroke.
  const options = { maxZoom, extent: TILE_EXTENT, tolerance: 4, buffer: 32 };
  const tileIndex = new GeoJSONVT({ type: "FeatureCollection", features }, options);
  return ({ z, x, y }) => encodeTile(tileIndex.getTile(z, x, y)?.features ?? []);
}
