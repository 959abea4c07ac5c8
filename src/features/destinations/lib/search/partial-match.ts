import type { Term, TermTable } from "./term-table";

const INITIALS_PATTERN = /^[ㄱ-ㅎ]{2,}$/;
/**
 * Korean, Chinese and Japanese names have no spaces, so a query may start anywhere in one.
 * It needs more than one syllable, or it would match most names.
 */
const INFIX_PATTERN = /[ㄱ-ㅣ]{4}|[ァ-ヺ一-鿿]{2}/;

/** Returns the entries that `words` match by prefix, word or initials, best match first. */
export function findPartialEntries<Entry>(table: TermTable<Entry>, words: string[]): Entry[] {
  const key = words.join("");
  const terms = INITIALS_PATTERN.test(key)
    ? findTermsByInitials(table, key)
    : findTermsByWords(table, words);
  return terms.map((term) => term.entry);
}

export function findPrefixEntries<Entry>(table: TermTable<Entry>, prefix: string): Entry[] {
  return table.terms.filter((term) => term.key.startsWith(prefix)).map((term) => term.entry);
}

function findTermsByInitials<Entry>(table: TermTable<Entry>, initials: string): Term<Entry>[] {
  const prefixTerms = table.terms.filter((term) => term.initials.startsWith(initials));
  const exactTerms = prefixTerms.filter((term) => term.initials === initials);
  return exactTerms.length > 0 ? exactTerms : prefixTerms;
}

function findTermsByWords<Entry>(table: TermTable<Entry>, words: string[]): Term<Entry>[] {
  const key = words.join("");
  const allowsInfix = INFIX_PATTERN.test(key);
  // Every kind of match contains each word, so one cheap pass discards most terms.
  const [longestWord = ""] = [...words].sort((first, second) => second.length - first.length);
  const candidates = table.terms.filter((term) => term.key.includes(longestWord));

  const prefixTerms: Term<Entry>[] = [];
  const innerTerms: Term<Entry>[] = [];
  for (const term of candidates) {
    if (term.key.startsWith(key)) prefixTerms.push(term);
    else if (allowsInfix && term.key.includes(key)) innerTerms.push(term);
    else if (hasWordPrefixes(term.words, words)) innerTerms.push(term);
  }
  return [...prefixTerms, ...innerTerms];
}

function hasWordPrefixes(termWords: string[], prefixes: string[]): boolean {
  return (
    termWords.length > 1 &&
    prefixes.every((prefix) => termWords.some((word) => word.startsWith(prefix)))
  );
}
