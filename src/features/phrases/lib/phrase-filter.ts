import { disassemble, removeLastCharacter } from "es-hangul";

import type { PhraseGroup, PhraseGroupKey } from "./phrase-groups";

const IGNORED_CHARACTERS = /[.,?!'’()\-\u0300-\u036F]/g;
const FINAL_SYLLABLE = /[가-힣]$/;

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
    const words = query.trim().split(/\s+/).map(getSpellings);
    const matchesQuery = ({ searchText }: { searchText: string }) =>
      words.every((spellings) => spellings.some((spelling) => searchText.includes(spelling)));

    return indexedGroups.flatMap(({ key, entries }) => {
      const data = entries.filter(matchesQuery).map(({ phrase }) => phrase);
      return data.length > 0 ? [{ key, data }] : [];
    });
  };
}

// NFKD splits syllables into jamo, so that "화자" and "택ㅅ" are prefixes of "화장실" and "택시".
function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTERS, "");
}

// During composition a final consonant may belong to the next syllable: "벗" precedes "버스".
function getSpellings(word: string): string[] {
  const detachedSpelling = word.replace(
    FINAL_SYLLABLE,
    (syllable) => removeLastCharacter(syllable) + disassemble(syllable).slice(-1),
  );
  return [...new Set([word, detachedSpelling].map(normalizeSearchText))];
}
