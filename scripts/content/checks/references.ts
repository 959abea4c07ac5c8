import type { Catalog } from "../load/catalog";
import { createProblem, type RawEntry } from "../load/raw-entries";
import { interpolateHubId, listFareIds } from "../placeholders";
import type { ContentProblem, FieldPath } from "../problem";
import { listStringFields } from "./string-fields";

/** A key refers to the same collection wherever it appears. */
const COLLECTION_BY_KEY: Partial<Record<string, keyof Catalog>> = {
  answers: "answers",
  area: "areas",
  bookingSource: "sources",
  bookingSources: "sources",
  contact: "contacts",
  fare: "fares",
  figureSources: "sources",
  from: "stations",
  hub: "hubs",
  hubs: "hubs",
  leg: "legs",
  line: "lines",
  lines: "lines",
  payment: "payments",
  phrase: "phrases",
  phrases: "phrases",
  sources: "sources",
  station: "stations",
  stepFreeSources: "sources",
  stops: "stations",
  ticketStop: "stations",
  to: "stations",
  toll: "fares",
  use: "segments",
  via: "stations",
};

interface Reference {
  collection: keyof Catalog;
  id: string;
  path: FieldPath;
}

export function findDanglingReferences(entries: RawEntry[]): ContentProblem[] {
  const definedKeys = new Set(entries.map(getEntryKey));
  return entries.flatMap((entry) =>
    listReferences(entry)
      .filter((reference) => !definedKeys.has(getEntryKey(reference)))
      .map(({ collection, id, path }) =>
        createProblem(entry, path, `${collection} has no entry "${id}"`),
      ),
  );
}

export function findUnusedEntries(entries: RawEntry[], catalog: Catalog): ContentProblem[] {
  const referencedKeys = new Set(entries.flatMap(listReferences).map(getEntryKey));
  return entries
    .filter((entry) => requiresReference(entry, catalog) && !referencedKeys.has(getEntryKey(entry)))
    .map((entry) => createProblem(entry, [], `unused entry of ${entry.collection}`));
}

export function getEntryKey({ collection, id }: { collection: string; id: string }): string {
  return `${collection}/${id}`;
}

function requiresReference({ collection, id }: RawEntry, catalog: Catalog): boolean {
  if (collection === "phrases") return catalog.phrases.get(id)?.situation === undefined;
  if (collection === "lines") return !catalog.lines.get(id)?.isOnMap;
  return Object.values(COLLECTION_BY_KEY).some((referable) => referable === collection);
}

function listReferences(entry: RawEntry): Reference[] {
  const fields = listStringFields(entry.value);
  const hubIds = fields.filter(({ key }) => key === "hubs").map(({ text }) => text);
  const expandId = (id: string) =>
    entry.collection === "routes"
      ? new Set(hubIds.map((hubId) => interpolateHubId(id, hubId)))
      : [id];

  return fields.flatMap(({ path, key, text }): Reference[] => {
    const collection = path[0] === "phraseByMode" ? "phrases" : COLLECTION_BY_KEY[key];
    if (collection) return [...expandId(text)].map((id) => ({ collection, id, path }));
    return listFareIds(text).map((id) => ({ collection: "fares", id, path }));
  });
}
