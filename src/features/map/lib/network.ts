import { getEntities, type ContentIndex } from "@/features/content/lib/content-index";
import type { Coordinate, Station, TransitLine } from "@/features/content/schema";

import type { Box } from "./pixel-geometry";
import { projectExtent } from "./viewport";

export type LocatedStation = Station & Coordinate;

export interface NetworkLine {
  line: TransitLine;
  stations: LocatedStation[];
  path: Coordinate[];
  /** Encloses `path` at zoom 0, so that a distant line is skipped without projecting it. */
  extent: Box;
}

const linesByContent = new WeakMap<ContentIndex, NetworkLine[]>();

export function isLocated(station: Station): station is LocatedStation {
  return station.lat !== undefined && station.lng !== undefined;
}

export function pickCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat, lng };
}

/** Returns the lines that list their stations. It is cached because every Step Card needs it. */
export function getNetworkLines(content: ContentIndex): NetworkLine[] {
  const lines = linesByContent.get(content) ?? buildNetworkLines(content);
  linesByContent.set(content, lines);
  return lines;
}

function buildNetworkLines(content: ContentIndex): NetworkLine[] {
  return content.bundle.transitLines.flatMap((line) => {
    const stations = getEntities(content.stations, line.stationIds).filter(isLocated);
    const path = stations.map(pickCoordinate);
    return path.length < 2 ? [] : { line, stations, path, extent: projectExtent(path, 0) };
  });
}
