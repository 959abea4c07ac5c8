import { isCommonMistake } from "./edit-cost";
import { isGenericWord, listBaseKeys, removeGenericWords } from "./generic-words";
import { matchLiterally } from "./literal-match";
import { findPartialEntries, findPrefixEntries } from "./partial-match";
import type { SearchIndex } from "./search-index";
import {
  createMatchResult,
  createUncoveredResult,
  sortByRole,
  type SearchResult,
} from "./search-result";
import { findNearestWords } from "./spelling";
import { findExactEntries } from "./term-table";

/** Bounds the time that a pasted sentence or address takes. */
const MAX_KEYWORD_COUNT = 3;
/** A shorter prefix resembles too many names. */
const MIN_PREFIX_LENGTH = 5;

/** Guesses what `words` mean, once no rule of `matchLiterally` has found a place. */
export function matchApproximately(index: SearchIndex, words: string[]): SearchResult | undefined {
  const result =
    matchCorrectedName(index, words) ??
    matchCorrectedWords(index, words) ??
    matchMistypedPrefix(index, words) ??
    matchKeywords(index, words);
  if (result?.kind === "matches") return { ...result, kind: "suggestions" };
  // A guessed place is not reported, or "Ask in Korean" could name the wrong town to staff.
  return result?.uncoveredEntry?.otherHubId === undefined ? undefined : result;
}

/** "gangam", "myong dung". An uncovered place wins a tie, so it never becomes a similar city. */
function matchCorrectedName(index: SearchIndex, words: string[]): SearchResult | undefined {
  const { covered, uncovered, vocabulary } = index;
  const genericSuffix = words.filter(isGenericWord).join("");
  // The shortest form goes first, because a suffix would raise the number of edits allowed.
  for (const typedKey of new Set([words.join(""), ...listBaseKeys(words)].reverse())) {
    const keys = findNearestWords(vocabulary, typedKey).flatMap((key) => [
      key + genericSuffix,
      key,
    ]);
    const uncoveredKeys = keys.filter((key) => !covered.entriesByKey.has(key));
    const result =
      createUncoveredResult(findExactEntries(uncovered, uncoveredKeys)) ??
      createMatchResult(sortByRole(findExactEntries(covered, keys)));
    if (result) return result;
  }
  return undefined;
}

/** "hanok vilage", "gangam staton". */
function matchCorrectedWords(index: SearchIndex, words: string[]): SearchResult | undefined {
  const keywords = listKeywords(words);
  const correctedWords = words.map((word) =>
    keywords.includes(word) ? correctWord(index, word) : word,
  );
  const isUnchanged = correctedWords.join("") === words.join("");
  return isUnchanged ? undefined : matchLiterally(index, correctedWords);
}

function correctWord({ uncovered, vocabulary }: SearchIndex, typedWord: string): string {
  const words = findNearestWords(vocabulary, typedWord);
  return words.find((word) => uncovered.entriesByKey.has(word)) ?? words[0] ?? typedWord;
}

/** "myoengd": a typo in a destination's name before the name is complete. */
function matchMistypedPrefix({ covered }: SearchIndex, words: string[]): SearchResult | undefined {
  const typedKey = removeGenericWords(words).join("");
  if (typedKey.length < MIN_PREFIX_LENGTH) return undefined;

  const prefixLengths = [typedKey.length, typedKey.length + 1];
  const terms = covered.terms
    .filter(({ entry, key }) => entry.role === "destination" && key[0] === typedKey[0])
    .filter(({ key }) => prefixLengths.some((end) => isCommonMistake(typedKey, key.slice(0, end))));
  return createMatchResult(terms.map(({ entry }) => entry));
}

/**
 * Matches on part of the query: all its keywords ("near hanok village"), one that identifies a
 * destination ("Gwangjang food tour"), or a city ("Sanggye, Seoul").
 */
function matchKeywords({ covered }: SearchIndex, words: string[]): SearchResult | undefined {
  const singleKeywordResults = listKeywords(words)
    .filter((word) => word.length >= MIN_PREFIX_LENGTH)
    .map((word) => createMatchResult(sortByRole(findPrefixEntries(covered, word))));
  return (
    createMatchResult(findPartialEntries(covered, removeGenericWords(words))) ??
    singleKeywordResults.find((result) => result?.matches.length === 1) ??
    createMatchResult(findExactEntries(covered, words))
  );
}

function listKeywords(words: string[]): string[] {
  return removeGenericWords(words)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_KEYWORD_COUNT);
}
