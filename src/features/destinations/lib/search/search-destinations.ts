import { splitSearchWords } from "@/lib/search-text";

import { matchApproximately } from "./approximate-match";
import { matchLiterally } from "./literal-match";
import type { SearchIndex } from "./search-index";
import { UNFILTERED_RESULT, type SearchResult } from "./search-result";

export function searchDestinations(index: SearchIndex, query: string): SearchResult {
  const words = splitSearchWords(query);
  if (words.length === 0) return UNFILTERED_RESULT;

  const result = matchLiterally(index, words) ?? matchApproximately(index, words);
  return result ?? { kind: "uncovered", matches: [] };
}
