import type { MultiLineString, Position } from "geojson";

import type { District } from "./districts";

const NORTH_BANK_CODES = ["11440", "11170", "11200", "11215", "41281", "41285", "41287", "41310"];
const SOUTH_BANK_CODES = ["11500", "11560", "11590", "11650", "11680", "11710", "11740", "41570"];

/** Returns the border that the districts of the two banks share, which runs along the river. */
export function traceHanRiver(districts: District[]): MultiLineString {
  const southVertices = new Set(getRings(districts, SOUTH_BANK_CODES).flat().map(String));
  const coordinates = getRings(districts, NORTH_BANK_CODES).flatMap((ring) =>
    findSharedRuns(ring, southVertices),
  );
  return { type: "MultiLineString", coordinates };
}

function getRings(districts: District[], codes: string[]): Position[][] {
  return districts
    .filter(({ code }) => codes.includes(code))
    .flatMap(({ geometry }) =>
      geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat(),
    );
}

function findSharedRuns(ring: Position[], sharedVertices: Set<string>): Position[][] {
  const runs: Position[][] = [[]];
  for (const vertex of ring) {
    if (sharedVertices.has(String(vertex))) runs.at(-1)?.push(vertex);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}
