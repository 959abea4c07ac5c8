import { getEntities, type ContentIndex } from "@/features/content/lib/content-index";
import type { Coordinate, Station, TransitLine } from "@/features/content/schema";

export type LocatedStation = Station & Coordinate;

export interface NetworkLine {
  line: TransitLine;
  stations: LocatedStation[];
  path: Coordinate[];
}

const linesByContent = new WeakMap<ContentIndex, NetworkLine[]>();

export function isLocated(station: Station): station is LocatedStation {
  return station.lat !== undefined && station.lng !== undefined;
}

export function pickCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat, lng };
}

export function findStationAt(
  content: ContentIndex,
  { lat, lng }: Coordinate,
): Station | undefined {
  return content.bundle.stations.find((station) => station.lat === lat && station.lng === lng);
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
    return stations.length < 2 ? [] : { line, stations, path: stations.map(pickCoordinate) };
  });
}
