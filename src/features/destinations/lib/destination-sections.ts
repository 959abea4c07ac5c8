import type { Destination } from "@/features/content/schema";
import { groupBy } from "@/lib/group-by";
import type { LocalizedText } from "@/lib/localized-text";

import { listCities } from "./cities";
import type { DestinationMatch, SearchResult } from "./search/search-result";

export type SectionHeading =
  | { kind: "city"; city: LocalizedText }
  | { kind: "all" | "otherCities" | "matches" | "suggestions" | "completions" };

export interface DestinationSection {
  heading: SectionHeading;
  data: DestinationMatch[];
}

export function listSections(
  destinations: Destination[],
  { kind, matches }: SearchResult,
): DestinationSection[] {
  if (kind === "unfiltered") return groupByCity(destinations);
  if (matches.length === 0) return [];
  return [{ heading: { kind: kind === "uncovered" ? "completions" : kind }, data: matches }];
}

/** A city with several areas has its own section. The remaining cities share the last one. */
function groupByCity(destinations: Destination[]): DestinationSection[] {
  const matches = destinations.map((destination) => ({ destination }));
  const matchesByCity = groupBy(matches, ({ destination }) => destination.city);
  const sections: DestinationSection[] = [];
  const remainingMatches: DestinationMatch[] = [];

  for (const city of listCities(destinations)) {
    const data = matchesByCity.get(city.en) ?? [];
    if (data.length > 1) sections.push({ heading: { kind: "city", city }, data });
    else remainingMatches.push(...data);
  }
  if (remainingMatches.length === 0) return sections;

  const kind = sections.length > 0 ? "otherCities" : "all";
  return [...sections, { heading: { kind }, data: remainingMatches }];
}
