import { distance } from "fastest-levenshtein";

/** The cost of the most common mistakes. Any other edit costs 1. */
export const COMMON_MISTAKE_COST = 0.5;
/** A wrong first letter is the least likely typo. */
const FIRST_LETTER_PENALTY = 0.75;

/** Rates `typedWord` as a typo of `word`, lowest first. Infinity means over `maxEditCount` edits. */
export function getEditCost(typedWord: string, word: string, maxEditCount: number): number {
  const editCount = distance(typedWord, word);
  // Levenshtein distance counts a transposition as two edits.
  if (editCount <= 2 && isCommonMistake(typedWord, word)) return COMMON_MISTAKE_COST;
  if (editCount > maxEditCount) return Infinity;
  return typedWord[0] === word[0] ? editCount : editCount + FIRST_LETTER_PENALTY;
}

/** Returns whether `typedWord` is `word` with one letter omitted, doubled or transposed. */
export function isCommonMistake(typedWord: string, word: string): boolean {
  let index = 0;
  while (index < word.length && typedWord[index] === word[index]) index += 1;

  const omitted = word.slice(index + 1);
  const doubled = word.charAt(index - 1) + word.slice(index);
  const transposed = word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
  return [omitted, doubled, transposed].includes(typedWord.slice(index));
}
