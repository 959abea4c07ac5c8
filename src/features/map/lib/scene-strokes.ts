import Color from "color";

import type { Coordinate } from "@/features/content/schema";

import type { MapColors } from "./map-colors";
import { convertMetersToPixels } from "./projection";
import type { RidePath } from "./ride-path";
import type { MapScene } from "./scene";

const RUNWAY_WIDTH_METERS = 60;
const RIDE_WIDTH = 5;
const CASING_WIDTH = 2;
const MUTED_LINE_OPACITY = 0.38;
const MIN_LUMINOSITY_ON_DARK = 0.13;

export interface Stroke {
  path: Coordinate[];
  color: string;
  /** In pixels. */
  width: number;
  opacity?: number;
  isDotted?: boolean;
}

/** Returns the runways, the lines and the ride of `scene`, from the bottom up. */
export function getSceneStrokes(scene: MapScene, zoom: number, colors: MapColors): Stroke[] {
  const runways = scene.runways.map(({ from, to }) => ({
    path: [from, to],
    color: colors.runway,
    width: Math.max(convertMetersToPixels(RUNWAY_WIDTH_METERS, from.lat, zoom), 1),
  }));
  const lines = scene.lines.map(({ path, color }) => ({
    path,
    color,
    width: getLineWidth(zoom),
    opacity: scene.ride ? MUTED_LINE_OPACITY : 1,
  }));
  return [...runways, ...lines, ...(scene.ride ? getRideStrokes(scene.ride, colors) : [])];
}

/** Returns the SVG dash array that turns a round-capped stroke of `width` into dots. */
export function getDotPattern(width: number): number[] {
  return [0.1, width * 1.8];
}

/** Lightens a dark line color, such as the navy of KTX, that would vanish on the dark map. */
function getRideColor({ color }: RidePath, colors: MapColors): string {
  const isTooDark =
    Color(colors.land).isDark() && Color(color).luminosity() < MIN_LUMINOSITY_ON_DARK;
  return isTooDark ? Color(color).lightness(65).hex() : color;
}

function getRideStrokes(ride: RidePath, colors: MapColors): Stroke[] {
  const stroke = { path: ride.path, color: getRideColor(ride, colors), width: RIDE_WIDTH };
  if (ride.isSchematic) return [{ ...stroke, isDotted: true }];
  return [{ ...stroke, color: colors.casing, width: RIDE_WIDTH + 2 * CASING_WIDTH }, stroke];
}

function getLineWidth(zoom: number): number {
  if (zoom >= 15) return 5;
  if (zoom >= 12) return 3;
  return zoom >= 9 ? 1.75 : 1;
}
