import { normalizeSearchText } from "@/lib/search-text";

import type { PhraseGroup, PhraseGroupKey } from "./phrase-groups";

/**
 * Indexes `groups`, and returns a function that keeps the phrases that contain every word of
 * `query` in their English text, Korean text or group label.
 */
export function createPhraseFilter(
  groups: PhraseGroup[],
  getGroupLabel: (key: PhraseGroupKey) => string,
): (query: string) => PhraseGroup[] {
  const indexedGroups = groups.map(({ key, data }) => {
    const label = getGroupLabel(key);
    const entries = data.map((phrase) => ({
      phrase,
      searchText: normalizeSearchText(`${phrase.en} ${phrase.ko} ${label}`),
    }));
    return { key, entries };
  });

  return (query) => {
    const words = query.split(/\s+/).map(normalizeSearchText);
    return indexedGroups.flatMap(({ key, entries }) => {
      const data = entries
        .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
        .map(({ phrase }) => phrase);
      return data.length > 0 ? [{ key, data }] : [];
    });
  };
}
