import type { Coordinate } from "@/features/content/schema";

import type { Point } from "./pixel-geometry";
import { projectCoordinate, TILE_SIZE } from "./projection";
import type { Viewport } from "./viewport";

/** The side of a tile in the units of its path data. */
export const TILE_EXTENT = 2048;
export const MIN_TILE_ZOOM = 4;
export const STREET_TILE_ZOOM = 15;

export const TILE_LAYER_NAMES = [
  "land",
  "river",
  "water",
  "building",
  "footpath",
  "road",
  "majorRoad",
] as const;

export type TileLayerName = (typeof TILE_LAYER_NAMES)[number];

/** SVG path data, which a canvas and react-native-svg both draw without decoding in JavaScript. */
export type TileLayers = Partial<Record<TileLayerName, string>>;

/** Keyed by `getTileKey`. */
export type TileSet = Record<string, TileLayers>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Tile {
  address: TileAddress;
  layers: TileLayers;
}

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** Returns the tile at `address` or its nearest stored ancestor. The open sea has neither. */
export function findTile(tileSet: TileSet, address: TileAddress): Tile | undefined {
  const layers = tileSet[getTileKey(address)];
  if (layers) return { address, layers };

  const { z, x, y } = address;
  if (z <= MIN_TILE_ZOOM) return undefined;
  return findTile(tileSet, { z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) });
}

export function listTileAddresses(viewport: Viewport): TileAddress[] {
  const z = Math.max(Math.round(viewport.zoom), MIN_TILE_ZOOM);
  const tileSize = TILE_SIZE * 2 ** (viewport.zoom - z);
  const getIndex = (pixels: number) => Math.floor(pixels / tileSize);

  const addresses: TileAddress[] = [];
  for (let y = getIndex(viewport.y); y <= getIndex(viewport.y + viewport.height); y++) {
    for (let x = getIndex(viewport.x); x <= getIndex(viewport.x + viewport.width); x++) {
      addresses.push({ z, x, y });
    }
  }
  return addresses;
}

/** Returns each tile that covers part of `viewport` once, from the least to the most detailed. */
export function findViewportTiles(tileSet: TileSet, viewport: Viewport): Tile[] {
  const tiles = listTileAddresses(viewport).flatMap((address) => findTile(tileSet, address) ?? []);
  const tilesByKey = new Map(tiles.map((tile) => [getTileKey(tile.address), tile]));
  return [...tilesByKey.values()].sort((first, second) => first.address.z - second.address.z);
}

/** Returns the translation and scale from a tile's path units to pixels from `origin`. */
export function getTileTransform(
  { z, x, y }: TileAddress,
  origin: Point & { zoom: number },
): Point & { scale: number } {
  const tileSize = TILE_SIZE * 2 ** (origin.zoom - z);
  return { x: x * tileSize - origin.x, y: y * tileSize - origin.y, scale: tileSize / TILE_EXTENT };
}

export function hasStreets(tileSet: TileSet, coordinate: Coordinate): boolean {
  const point = projectCoordinate(coordinate, STREET_TILE_ZOOM);
  const tiles = findViewportTiles(tileSet, {
    ...point,
    width: 0,
    height: 0,
    zoom: STREET_TILE_ZOOM,
  });
  return tiles.some(({ layers }) => layers.road !== undefined || layers.majorRoad !== undefined);
}
