import type { Coordinate } from "@/features/content/schema";

import type { Point } from "./pixel-geometry";

export const TILE_SIZE = 256;

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns Web Mercator pixels from the world's top left corner, as Leaflet does. */
export function projectCoordinate({ lat, lng }: Coordinate, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  // The poles project to infinity.
  const clampedY = Math.min(Math.max(mercatorY, -0.5), 0.5);
  return { x: worldSize * (0.5 + lng / 360), y: worldSize * (0.5 - clampedY) };
}

export function convertMetersToPixels(meters: number, latitude: number, zoom: number): number {
  const parallelLengthMeters = 360 * METERS_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
  return (meters / parallelLengthMeters) * TILE_SIZE * 2 ** zoom;
}

/** Returns the great-circle distance in meters, by the haversine formula. */
export function measureDistance(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function offsetNorth({ lat, lng }: Coordinate, meters: number): Coordinate {
  return { lat: lat + meters / METERS_PER_DEGREE, lng };
}
