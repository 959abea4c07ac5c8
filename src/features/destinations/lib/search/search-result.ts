import type { Destination, SearchableName } from "@/features/content/schema";

import type { CoveredEntry, UncoveredEntry } from "./search-entries";

const ROLE_ORDER: CoveredEntry["role"][] = ["destination", "city", "landmark"];

export interface DestinationMatch {
  destination: Destination;
  /** Set if the query matched this landmark instead of the destination's own name. */
  landmark?: SearchableName;
}

export interface SearchResult {
  /** "unfiltered" means that the query names no place. "suggestions" are guesses. */
  kind: "unfiltered" | "matches" | "suggestions" | "uncovered";
  /** Best first. An "uncovered" result has only the longer names that start with the query. */
  matches: DestinationMatch[];
  /** The place of an "uncovered" result, if the query identifies one or another hub has it. */
  uncoveredEntry?: UncoveredEntry;
}

export const UNFILTERED_RESULT: SearchResult = { kind: "unfiltered", matches: [] };

export function sortByRole(entries: CoveredEntry[]): CoveredEntry[] {
  return ROLE_ORDER.flatMap((role) => entries.filter((entry) => entry.role === role));
}

/** Returns undefined if `entries` is empty. */
export function createMatchResult(entries: CoveredEntry[]): SearchResult | undefined {
  return entries.length > 0 ? { kind: "matches", matches: listMatches(entries) } : undefined;
}

/** Returns undefined if `entries` is empty. */
export function createUncoveredResult(
  entries: UncoveredEntry[],
  completions: CoveredEntry[] = [],
): SearchResult | undefined {
  const [firstEntry] = entries;
  if (!firstEntry) return undefined;

  const isOnePlace = entries.every(({ name }) => name.nameEn.startsWith(firstEntry.name.nameEn));
  return {
    kind: "uncovered",
    matches: listMatches(completions),
    uncoveredEntry: isOnePlace || firstEntry.otherHubId !== undefined ? firstEntry : undefined,
  };
}

/** Keeps the first entry of each destination. */
function listMatches(entries: CoveredEntry[]): DestinationMatch[] {
  const matches = new Map<Destination, DestinationMatch>();
  for (const { role, name, destination } of entries) {
    if (matches.has(destination)) continue;
    matches.set(destination, { destination, landmark: role === "landmark" ? name : undefined });
  }
  return [...matches.values()];
}
