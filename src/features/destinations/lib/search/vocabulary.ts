import { appendToGroup } from "@/lib/group-by";

const ENDING_LENGTH = 2;
const MAX_LENGTH_DIFFERENCE = 2;

/** Every known key and word, grouped so that spelling correction reads only a few of them. */
export interface Vocabulary {
  words: Set<string>;
  wordsByFirstLetter: Map<string, string[]>;
  wordsByEnding: Map<string, string[]>;
}

export function createVocabulary(): Vocabulary {
  return { words: new Set(), wordsByFirstLetter: new Map(), wordsByEnding: new Map() };
}

export function addWord(vocabulary: Vocabulary, word: string): void {
  if (vocabulary.words.has(word)) return;
  vocabulary.words.add(word);
  appendToGroup(vocabulary.wordsByFirstLetter, word.charAt(0), word);
  appendToGroup(vocabulary.wordsByEnding, word.slice(-ENDING_LENGTH), word);
}

/** Returns the words of about the length of `typedWord` with its ending or one of `firstLetters`. */
export function listSimilarWords(
  { wordsByFirstLetter, wordsByEnding }: Vocabulary,
  typedWord: string,
  firstLetters: string[],
): string[] {
  const minLength = typedWord.length - MAX_LENGTH_DIFFERENCE;
  const maxLength = typedWord.length + MAX_LENGTH_DIFFERENCE;
  const groups = [
    ...firstLetters.map((letter) => wordsByFirstLetter.get(letter)),
    wordsByEnding.get(typedWord.slice(-ENDING_LENGTH)),
  ];
  return groups.flatMap((words = []) =>
    words.filter(({ length }) => length >= minLength && length <= maxLength),
  );
}
