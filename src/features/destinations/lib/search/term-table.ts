import type { SearchableName } from "@/features/content/schema";
import { appendToGroup } from "@/lib/group-by";
import { splitSearchWords } from "@/lib/search-text";

/** In keystroke jamo, the initial consonant of a syllable is the one before a vowel. */
const INITIAL_CONSONANT_PATTERN = /[ㄱ-ㅎ](?=[ㅏ-ㅣ])/g;

interface NamedEntry {
  name: SearchableName;
}

/** One normalized spelling of an entry's name. */
export interface Term<Entry> {
  entry: Entry;
  words: string[];
  /** The words with no separator, so that spacing never decides a match. */
  key: string;
  /** Empty unless the spelling is Korean. */
  initials: string;
}

export interface TermTable<Entry> {
  terms: Term<Entry>[];
  entriesByKey: Map<string, Entry[]>;
}

export function createTermTable<Entry>(): TermTable<Entry> {
  return { terms: [], entriesByKey: new Map() };
}

/** Adds each spelling of `entry` to `table`, and returns the added terms. */
export function addEntry<Entry extends NamedEntry>(
  table: TermTable<Entry>,
  entry: Entry,
): Term<Entry>[] {
  const { nameEn, nameKo, aliases = [] } = entry.name;
  const terms = [nameEn, nameKo, ...aliases]
    .map((spelling) => createTerm(entry, spelling))
    .filter((term) => term.key !== "");

  for (const term of terms) {
    table.terms.push(term);
    appendToGroup(table.entriesByKey, term.key, entry);
  }
  return terms;
}

export function findExactEntries<Entry>(table: TermTable<Entry>, keys: string[]): Entry[] {
  return keys.flatMap((key) => table.entriesByKey.get(key) ?? []);
}

function createTerm<Entry>(entry: Entry, spelling: string): Term<Entry> {
  const words = splitSearchWords(spelling);
  const key = words.join("");
  return { entry, words, key, initials: key.match(INITIAL_CONSONANT_PATTERN)?.join("") ?? "" };
}
