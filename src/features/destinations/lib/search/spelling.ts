import { COMMON_MISTAKE_COST, getEditCost } from "./edit-cost";
import { createPhoneticPattern, listFirstLetters } from "./phonetic-pattern";
import { listSimilarWords, type Vocabulary } from "./vocabulary";

// Korean place names are short and alike, so the tolerance is low.
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
const MAX_INTACT_END_LENGTH = 3;

/** Returns the known words that tie as the most likely meaning of `typedWord`, if any is close. */
export function findNearestWords(vocabulary: Vocabulary, typedWord: string): string[] {
  if (vocabulary.words.has(typedWord)) return [typedWord];
  if (typedWord.length < MIN_LENGTH_FOR_ONE_EDIT) return [];

  const maxEditCount = typedWord.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const phoneticPattern = createPhoneticPattern(typedWord);
  const candidates = listCandidates(vocabulary, typedWord, phoneticPattern);
  const costs = candidates.map((word) =>
    phoneticPattern.test(word) ? COMMON_MISTAKE_COST : getEditCost(typedWord, word, maxEditCount),
  );
  const minCost = Math.min(...costs);
  return minCost === Infinity ? [] : candidates.filter((_word, index) => costs[index] === minCost);
}

/** Edit distance is too slow to compute for every word, and a typo leaves one end intact. */
function listCandidates(
  vocabulary: Vocabulary,
  typedWord: string,
  phoneticPattern: RegExp,
): string[] {
  const endLength = Math.min(Math.floor((typedWord.length - 1) / 2), MAX_INTACT_END_LENGTH);
  const prefix = typedWord.slice(0, endLength);
  const suffix = typedWord.slice(-endLength);

  return listSimilarWords(vocabulary, typedWord, listFirstLetters(typedWord)).filter(
    (word) => word.startsWith(prefix) || word.endsWith(suffix) || phoneticPattern.test(word),
  );
}
