import { groupBy } from "@/lib/group-by";

import type { Catalog } from "../load/catalog";
import { createProblem, type RawEntry } from "../load/raw-entries";
import { FARE_PLACEHOLDER, PARTICLES, STEP_PLACEHOLDER_NAMES } from "../placeholders";
import type { ContentProblem } from "../problem";
import { findDanglingReferences, getEntryKey } from "./references";
import { listStringFields } from "./string-fields";

const STEP_PLACEHOLDERS = new Set(
  STEP_PLACEHOLDER_NAMES.flatMap((name) => [
    `{${name}}`,
    ...PARTICLES.map((particle) => `{${name}|${particle}}`),
  ]),
);

/** Runs the checks that the schema of a single entry cannot express. */
export function checkEntries(entries: RawEntry[], catalog: Catalog): ContentProblem[] {
  return [
    ...findMissingRelease(entries),
    ...findDuplicateIds(entries),
    ...findDanglingReferences(entries),
    ...entries.flatMap((entry) => [
      ...checkCollectionName(entry, catalog),
      ...checkSourceDate(entry, catalog),
      ...checkSourceTypes(entry, catalog),
      ...checkUnsupportedDestination(entry, catalog),
      ...checkPlaceholders(entry),
    ]),
  ];
}

function findMissingRelease(entries: RawEntry[]): ContentProblem[] {
  if (entries.some((entry) => getEntryKey(entry) === "bundle/release")) return [];
  return [{ filePath: "bundle.yaml", line: 1, entryId: "release", message: "missing entry" }];
}

function findDuplicateIds(entries: RawEntry[]): ContentProblem[] {
  return [...groupBy(entries, getEntryKey).values()].flatMap(([original, ...duplicates]) =>
    duplicates.map((duplicate) =>
      createProblem(duplicate, [], `duplicate id, also in ${original?.filePath}`),
    ),
  );
}

function checkCollectionName(entry: RawEntry, catalog: Catalog): ContentProblem[] {
  if (Object.hasOwn(catalog, entry.collection)) return [];
  return [createProblem(entry, [], `unknown collection "${entry.collection}"`)];
}

function checkSourceDate(entry: RawEntry, catalog: Catalog): ContentProblem[] {
  if (entry.collection !== "sources") return [];
  const verifiedAt = catalog.sources.get(entry.id)?.verifiedAt;
  const publishedAt = catalog.bundle.get("release")?.publishedAt;
  if (!verifiedAt || !publishedAt || verifiedAt <= publishedAt) return [];
  const message = `${verifiedAt} is after publishedAt (${publishedAt})`;
  return [createProblem(entry, ["verifiedAt"], message)];
}

function checkSourceTypes(entry: RawEntry, catalog: Catalog): ContentProblem[] {
  return listStringFields(entry.value).flatMap(({ path, key, text }) => {
    const sourceType = catalog.sources.get(text)?.type;
    const isFigure = key === "figureSources" || (entry.collection === "fares" && key === "sources");
    if (key.startsWith("bookingSource") && sourceType === "evidence") {
      return createProblem(entry, path, `source "${text}" is not of the type "booking"`);
    }
    if (isFigure && sourceType === "booking") {
      return createProblem(entry, path, `source "${text}" is a booking site, not evidence`);
    }
    return [];
  });
}

function checkUnsupportedDestination(entry: RawEntry, catalog: Catalog): ContentProblem[] {
  if (entry.collection !== "unsupported-destinations") return [];
  const englishName = catalog["unsupported-destinations"].get(entry.id)?.name.en;
  return [...catalog.areas]
    .filter(([, area]) => area.name.en === englishName)
    .map(([areaId]) => createProblem(entry, ["name"], `area "${areaId}" has the same name`));
}

function checkPlaceholders(entry: RawEntry): ContentProblem[] {
  const fields = listStringFields(entry.value);
  const isStepPhrase = fields.some(({ key, text }) => key === "category" && text === "step");
  const isTemplate = entry.collection === "segments" || isStepPhrase;
  return fields
    .filter(({ key }) => key === "en" || key === "ko")
    .flatMap(({ path, text }) =>
      (text.replace(FARE_PLACEHOLDER, "").match(/\{[^{}]*\}?|\}/g) ?? [])
        .filter((placeholder) => !(isTemplate && STEP_PLACEHOLDERS.has(placeholder)))
        .map((placeholder) => createProblem(entry, path, `unknown placeholder ${placeholder}`)),
    );
}
