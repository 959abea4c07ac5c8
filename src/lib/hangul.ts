const HANGUL_PATTERN = /[가-힣ㄱ-ㅣ]/;
const WORD_JOINER = "\u2060";

export function containsHangul(text: string): boolean {
  return HANGUL_PATTERN.test(text);
}

/** Returns whether at least half of the words in `text` that have letters contain Hangul. */
export function isMostlyKorean(text: string): boolean {
  if (!containsHangul(text)) return false;
  const words = text.split(/\s+/).filter((word) => containsHangul(word) || /[a-z]/i.test(word));
  return words.filter(containsHangul).length * 2 >= words.length;
}

/** Inserts U+2060 between the characters of each Korean word, which forbids a line break there. */
export function insertWordJoiners(text: string): string {
  return text.replace(/[가-힣!-~]+/g, (word) =>
    containsHangul(word) ? word.split("").join(WORD_JOINER) : word,
  );
}
