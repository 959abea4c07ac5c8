import type { ItineraryStep } from "@/features/content/lib/itinerary";
import type { Coordinate, TransportMode } from "@/features/content/schema";

import { isLocated, pickCoordinate, type LocatedStation, type NetworkLine } from "./network";
import { getSegments } from "./pixel-geometry";

const METRO_MODES: TransportMode[] = ["subway", "airport_rail", "airport_express"];
const ARC_SEGMENT_COUNT = 16;
/** The height of an arc as a fraction of its chord. */
const ARC_HEIGHT_RATIO = 0.14;

export interface RidePath {
  color: string;
  path: Coordinate[];
  /** The road or track is unknown, so `path` is an arc from each stop to the next. */
  isSchematic: boolean;
}

/** Returns undefined unless `step` is a ride with at least two located stops. */
export function buildRidePath(step: ItineraryStep, network: NetworkLine[]): RidePath | undefined {
  const { line } = step;
  const stops = step.stops.filter(isLocated);
  if (!line || stops.length < 2) return undefined;

  const track = METRO_MODES.includes(line.mode) ? findTrack(line.id, stops, network) : undefined;
  return {
    color: line.color,
    path: track ?? getSegments(stops).flatMap(([from, to]) => buildArc(from, to)),
    isSchematic: track === undefined,
  };
}

function findTrack(
  lineId: string,
  stops: LocatedStation[],
  network: NetworkLine[],
): Coordinate[] | undefined {
  if (network.some(({ line }) => line.id === lineId)) return stops.map(pickCoordinate);

  // An express lists no stations of its own: it passes those of the line that shares its stops.
  for (const { stations, path } of network) {
    const indexes = stops.map((stop) => stations.findIndex((station) => station.id === stop.id));
    if (!indexes.includes(-1)) return path.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  }
  return undefined;
}

function buildArc(from: Coordinate, to: Coordinate): Coordinate[] {
  const deltaLat = to.lat - from.lat;
  const deltaLng = to.lng - from.lng;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / ARC_SEGMENT_COUNT;
    const height = 4 * ARC_HEIGHT_RATIO * progress * (1 - progress);
    return {
      lat: from.lat + deltaLat * progress + deltaLng * height,
      lng: from.lng + deltaLng * progress - deltaLat * height,
    };
  });
}
