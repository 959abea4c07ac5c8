import { findEmbeddedKeys } from "./embedded-keys";
import { listBaseKeys, removeGenericWords } from "./generic-words";
import { findPartialEntries, findPrefixEntries } from "./partial-match";
import type { SearchIndex } from "./search-index";
import {
  createMatchResult,
  createUncoveredResult,
  sortByRole,
  UNFILTERED_RESULT,
  type SearchResult,
} from "./search-result";
import { findExactEntries } from "./term-table";

const LAST_CONSONANT_PATTERN = /[ㄱ-ㅎ]$/;

/** Matches `words` as they are spelled. The first rule that finds a place decides. */
export function matchLiterally(index: SearchIndex, words: string[]): SearchResult | undefined {
  return (
    matchExactName(index, words) ??
    matchUncoveredName(index, words) ??
    matchPartialName(index, words) ??
    matchEmbeddedNames(index, words) ??
    matchWithoutGenericWords(index, words)
  );
}

function matchExactName({ covered }: SearchIndex, words: string[]): SearchResult | undefined {
  const entries = findExactEntries(covered, [words.join("")]);
  if (entries.length === 0) return undefined;
  const partialEntries = findPartialEntries(covered, words);
  return createMatchResult([...sortByRole(entries), ...sortByRole(partialEntries)]);
}

/** "Jeju", "Andong station". A longer covered name stays listed, since typing may continue. */
function matchUncoveredName(index: SearchIndex, words: string[]): SearchResult | undefined {
  const key = words.join("");
  const baseKeys = listBaseKeys(words).filter(
    (baseKey) => !index.covered.entriesByKey.has(baseKey),
  );
  const nameKey = [key, ...baseKeys].find((name) => index.uncovered.entriesByKey.has(name));
  if (nameKey === undefined) return undefined;
  return createUncoveredResult(
    findExactEntries(index.uncovered, [nameKey]),
    sortByRole(findPrefixEntries(index.covered, key)),
  );
}

/** "myeo", "village hanok", "ㅎㄷ", "Busan-si", and "홍댕" on the way to 홍대역. */
function matchPartialName({ covered }: SearchIndex, words: string[]): SearchResult | undefined {
  const baseKeys = [...listBaseKeys(words), words.join("").replace(LAST_CONSONANT_PATTERN, "")];
  const entries = [...findPartialEntries(covered, words), ...findExactEntries(covered, baseKeys)];
  return createMatchResult(sortByRole(entries));
}

/** "Hongdae, Mapo-gu, Seoul". A covered area outranks its district, and a city decides nothing. */
function matchEmbeddedNames(index: SearchIndex, words: string[]): SearchResult | undefined {
  const { covered, uncovered } = index;
  const keys = findEmbeddedKeys(
    words,
    (key) => covered.entriesByKey.has(key) || uncovered.entriesByKey.has(key),
  );
  const entries = findExactEntries(covered, keys).filter(({ role }) => role !== "city");
  const uncoveredKeys = keys.filter((key) => !covered.entriesByKey.has(key));
  return (
    createMatchResult(sortByRole(entries)) ??
    createUncoveredResult(findExactEntries(uncovered, uncoveredKeys))
  );
}

/** "hotel in myeo", or the start of an uncovered name, which must not be taken for a typo. */
function matchWithoutGenericWords(index: SearchIndex, words: string[]): SearchResult | undefined {
  const nameWords = removeGenericWords(words);
  if (nameWords.length === 0) return UNFILTERED_RESULT;

  return (
    createMatchResult(sortByRole(findPrefixEntries(index.covered, nameWords.join("")))) ??
    createUncoveredResult(findPartialEntries(index.uncovered, nameWords))
  );
}
