import type { ContentIndex } from "@/features/content/lib/content-index";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import type { Coordinate, Pin, Runway, Step } from "@/features/content/schema";

import { getNetworkLines, pickCoordinate } from "./network";
import type { Box } from "./pixel-geometry";
import { measureDistance } from "./projection";
import { buildRidePath, type RidePath } from "./ride-path";

const RING_RADII_METERS = [100, 200, 300, 500, 1000];
const MIN_RING_COUNT = 2;

export interface DistanceRing {
  center: Coordinate;
  radiusMeters: number;
}

/** The geometry that Map View and the thumbnail both draw over the tiles. */
export interface MapScene {
  pins: Pin[];
  ride?: RidePath;
  /** Empty unless the scene is a close-up of one station area. */
  rings: DistanceRing[];
  lines: { color: string; path: Coordinate[]; extent: Box }[];
  runways: Runway[];
}

/** Returns undefined if `step` has no coordinates. */
export function buildScene(step: ItineraryStep, content: ContentIndex): MapScene | undefined {
  const pins = getStepPins(step);
  const [firstPin] = pins;
  if (!firstPin) return undefined;

  const network = getNetworkLines(content);
  const ride = buildRidePath(step, network);
  const ringCenter = pins.find((pin) => isAtStation(pin, content)) ?? firstPin;
  return {
    pins,
    ride,
    rings: ride ? [] : buildRings(pickCoordinate(ringCenter), pins),
    lines: network.map(({ line, path, extent }) => ({ color: line.color, path, extent })),
    runways: content.bundle.runways,
  };
}

/** Returns the coordinates that the opening view must contain. */
export function getFocusCoordinates({ pins, ride, rings: [ring] }: MapScene): Coordinate[] {
  // With the mirror image of each pin, the view is centered on the rings.
  const mirroredPins = ring ? pins.map((pin) => mirrorCoordinate(pin, ring.center)) : [];
  return [...pins.map(pickCoordinate), ...mirroredPins, ...(ride?.path ?? [])];
}

function mirrorCoordinate({ lat, lng }: Coordinate, center: Coordinate): Coordinate {
  return { lat: 2 * center.lat - lat, lng: 2 * center.lng - lng };
}

function getStepPins({ pins, lat, lng, instructionEn, instructionKo }: Step): Pin[] {
  if (pins.length > 0 || lat === null || lng === null) return pins;
  return [{ label: instructionEn, labelKo: instructionKo, lat, lng }];
}

function isAtStation({ lat, lng }: Pin, content: ContentIndex): boolean {
  return content.bundle.stations.some((station) => station.lat === lat && station.lng === lng);
}

/** Returns rings out to the farthest pin, or none if it lies beyond the largest radius. */
function buildRings(center: Coordinate, pins: Pin[]): DistanceRing[] {
  const maxDistance = Math.max(...pins.map((pin) => measureDistance(center, pin)));
  const outerIndex = RING_RADII_METERS.findIndex((radiusMeters) => radiusMeters >= maxDistance);
  if (outerIndex === -1) return [];

  const radii = RING_RADII_METERS.slice(0, Math.max(outerIndex + 1, MIN_RING_COUNT));
  return radii.map((radiusMeters) => ({ center, radiusMeters }));
}
