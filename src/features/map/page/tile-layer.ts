import { GridLayer, type Coords, type TileEvent } from "leaflet";

import type { MapColors } from "@/features/map/lib/map-colors";
import { TILE_SIZE } from "@/features/map/lib/projection";
import { getTilePaints } from "@/features/map/lib/tile-paints";
import {
  getTileKey,
  getTileTransform,
  type Tile,
  type TileAddress,
} from "@/features/map/lib/tile-set";

import { postEvent } from "./bridge";

/** Adjacent canvases overlap by a pixel, which hides the seams at a fractional zoom. */
const CANVAS_SIZE = TILE_SIZE + 1;

/** Creates an empty element for each tile in view, and requests its geometry from the app. */
export class BridgedTileLayer extends GridLayer {
  protected createTile({ z, x, y }: Coords): HTMLElement {
    const element = document.createElement("div");
    element.dataset.tileKey = getTileKey({ z, x, y });
    postEvent({ type: "tileRequested", address: { z, x, y } });
    return element;
  }
}

/** Fills the element at `address` from `tile`, which may be an ancestor. No tile means open sea. */
export function drawTile(address: TileAddress, tile: Tile | undefined, colors: MapColors): void {
  const element = document.querySelector(`[data-tile-key="${getTileKey(address)}"]`);
  // The tile left the view before the app replied.
  if (!element) return;

  const context = createCanvasContext();
  context.fillStyle = colors.water;
  context.fillRect(0, 0, CANVAS_SIZE, CANVAS_SIZE);
  if (tile) paintLayers(context, address, tile, colors);
  element.replaceChildren(context.canvas);
}

/** iOS 16 caps the memory of all canvases, and counts a detached one until it is collected. */
export function releaseTileCanvas({ tile }: TileEvent): void {
  const canvas = tile.querySelector("canvas");
  if (canvas) canvas.width = canvas.height = 0;
}

function createCanvasContext(): CanvasRenderingContext2D {
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = Math.round(CANVAS_SIZE * window.devicePixelRatio);
  canvas.style.width = canvas.style.height = `${CANVAS_SIZE}px`;

  const context = canvas.getContext("2d");
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  context.scale(canvas.width / CANVAS_SIZE, canvas.height / CANVAS_SIZE);
  return context;
}

function paintLayers(
  context: CanvasRenderingContext2D,
  address: TileAddress,
  tile: Tile,
  colors: MapColors,
): void {
  const origin = { x: address.x * TILE_SIZE, y: address.y * TILE_SIZE, zoom: address.z };
  const { x, y, scale } = getTileTransform(tile.address, origin);
  context.transform(scale, 0, 0, scale, x, y);
  context.lineCap = "round";
  context.lineJoin = "round";

  for (const { pathData, fill, stroke } of getTilePaints(tile.layers, address.z, colors)) {
    const path = new Path2D(pathData);
    if (fill) {
      context.fillStyle = fill;
      context.fill(path);
    }
    if (stroke) {
      context.strokeStyle = stroke.color;
      context.lineWidth = stroke.width / scale;
      context.stroke(path);
    }
  }
}
