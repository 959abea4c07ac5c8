import type { ContentIndex } from "@/features/content/lib/content-index";

import { listSearchEntries, type CoveredEntry, type UncoveredEntry } from "./search-entries";
import { addEntry, createTermTable, type TermTable } from "./term-table";
import { addWord, createVocabulary, type Vocabulary } from "./vocabulary";

/** Entries from each table that one batch indexes. A batch fits in a frame. */
const BATCH_SIZE = 50;

export interface SearchIndex {
  covered: TermTable<CoveredEntry>;
  uncovered: TermTable<UncoveredEntry>;
  vocabulary: Vocabulary;
}

interface SearchIndexBuilder {
  /** Returns whether entries remain after this batch. */
  indexNextBatch: () => boolean;
  /** Indexes the remaining entries, if any. */
  completeIndex: () => SearchIndex;
}

/** Indexes the places of `content` as seen from the hub `hubId`, at once or in batches. */
export function createSearchIndexBuilder(content: ContentIndex, hubId: string): SearchIndexBuilder {
  const pendingEntries = listSearchEntries(content, hubId);
  const index: SearchIndex = {
    covered: createTermTable(),
    uncovered: createTermTable(),
    vocabulary: createVocabulary(),
  };

  function indexNextBatch(): boolean {
    const { covered, uncovered } = pendingEntries;
    const terms = [
      ...covered.splice(0, BATCH_SIZE).flatMap((entry) => addEntry(index.covered, entry)),
      ...uncovered.splice(0, BATCH_SIZE).flatMap((entry) => addEntry(index.uncovered, entry)),
    ];
    for (const { key, words } of terms) {
      addWord(index.vocabulary, key);
      if (words.length > 1) words.forEach((word) => addWord(index.vocabulary, word));
    }
    return covered.length + uncovered.length > 0;
  }

  function completeIndex(): SearchIndex {
    let hasPendingEntries = true;
    while (hasPendingEntries) hasPendingEntries = indexNextBatch();
    return index;
  }

  return { indexNextBatch, completeIndex };
}
