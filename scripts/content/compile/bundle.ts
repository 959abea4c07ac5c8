import { getEntity } from "@/features/content/lib/content-index";
import type { ContentBundle, Source } from "@/features/content/schema";
import { formatFareRange } from "@/lib/number-range";

import type { Catalog } from "../load/catalog";
import { FARE_PLACEHOLDER } from "../placeholders";
import type { SourceEntry } from "../schema";
import { compileGuide } from "./guides";
import { compileContact, compileStuckScenario } from "./help";
import { compileHolidays, type HolidayCalendar } from "./holidays";
import { compilePhrase } from "./phrases";
import {
  compileDestinations,
  compileHub,
  compileLine,
  compileSearchableName,
  compileStation,
} from "./places";
import type { RouteContent } from "./routes";

/** Returns the bundle as JSON text, without its checksum. */
export function compileBundleJson(
  catalog: Catalog,
  { routes, steps, phrases: stepPhrases }: RouteContent,
  holidayCalendar: HolidayCalendar,
): string {
  const { version, publishedAt } = getEntity(catalog.bundle, "release");
  const fixedPhrases = [...catalog.phrases]
    .filter(([, phrase]) => phrase.category !== "step")
    .map(([id]) => compilePhrase(id, {}, catalog));

  const bundle: Omit<ContentBundle, "checksum"> = {
    version,
    publishedAt,
    hubs: compileEntries(catalog.hubs, compileHub),
    destinations: compileDestinations(routes, catalog),
    routes,
    steps,
    phrases: [...fixedPhrases, ...stepPhrases],
    stuckScenarios: compileEntries(catalog["stuck-scenarios"], compileStuckScenario),
    guides: compileEntries(catalog.guides, (id, guide) => compileGuide(id, guide, catalog)),
    sources: compileEntries(catalog.sources, compileSource),
    transitLines: compileEntries(catalog.lines, compileLine),
    stations: compileEntries(catalog.stations, compileStation),
    runways: compileEntries(catalog.runways, (id, { thresholds: [from, to] }) => ({
      id,
      from,
      to,
    })),
    operatorContacts: compileEntries(catalog.contacts, compileContact),
    unsupportedDestinations: [...catalog["unsupported-destinations"].values()].map(
      compileSearchableName,
    ),
    ...compileHolidays(holidayCalendar, [...catalog.holidays.values()], publishedAt),
  };

  // A formatted fare needs no JSON escaping, so one pass fills the texts of every collection.
  return JSON.stringify(bundle).replace(FARE_PLACEHOLDER, (_placeholder, fareId: string) =>
    formatFareRange(getEntity(catalog.fares, fareId).krw),
  );
}

function compileEntries<Entry, Entity>(
  entries: Map<string, Entry>,
  compileEntry: (id: string, entry: Entry) => Entity,
): Entity[] {
  return [...entries].map(([id, entry]) => compileEntry(id, entry));
}

function compileSource(id: string, source: SourceEntry): Source {
  return {
    id,
    label: source.label.en,
    labelKo: source.label.ko,
    subject: source.subject,
    url: source.url,
    verifiedAt: source.verifiedAt,
    sourceType: source.type,
    mode: source.mode,
  };
}
