import { getEntities, getEntity } from "@/features/content/lib/content-index";
import type { Phrase } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { interpolateText, listPlaceholderNames, type PlaceholderValues } from "../placeholders";
import { deriveId } from "./derived-id";

/** The id depends on the values that fill the phrase, so steps with the same sentence share it. */
export function compilePhrase(id: string, values: PlaceholderValues, catalog: Catalog): Phrase {
  const entry = getEntity(catalog.phrases, id);
  const placeholderNames = new Set(listPlaceholderNames(entry.en + entry.ko));
  const usedValues = [...placeholderNames].flatMap((name) => [values[name]?.en, values[name]?.ko]);
  return {
    id: deriveId(id, usedValues),
    ...interpolateText(entry, values),
    category: entry.category,
    situation: entry.situation,
    answers: entry.answers && getEntities(catalog.answers, entry.answers),
  };
}
