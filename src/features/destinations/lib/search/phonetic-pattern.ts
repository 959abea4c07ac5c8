/** What a spelling by ear, or in an older romanization, can stand for. Longer ones come first. */
const STANDARD_SPELLINGS: Record<string, string[]> = {
  woo: ["u"],
  oo: ["u"],
  ee: ["i"],
  ae: ["e"],
  ai: ["ae"],
  eo: [],
  eu: [],
  ch: ["j"],
  sh: ["s"],
  e: ["ae"],
  o: ["eo"],
  u: ["eo", "eu"],
  k: ["g"],
  t: ["d"],
  p: ["b"],
  r: ["l", "n"],
  l: ["r"],
  ㄲ: ["ㄱ"],
  ㄸ: ["ㄷ"],
  ㅆ: ["ㅅ"],
  ㅔ: ["ㅐ"],
};

const SPELLING_PATTERN = new RegExp(Object.keys(STANDARD_SPELLINGS).join("|"), "g");

/** Returns a pattern for the words that sound like `word`, which has only letters and digits. */
export function createPhoneticPattern(word: string): RegExp {
  const source = word.replace(SPELLING_PATTERN, (spelling) => {
    const alternatives = [spelling, ...(STANDARD_SPELLINGS[spelling] ?? [])];
    return `(?:${alternatives.join("|")})`;
  });
  return new RegExp(`^${source}$`);
}

/** Returns the letters that a word which sounds like `word` can start with. */
export function listFirstLetters(word: string): string[] {
  const standardSpellings = Object.entries(STANDARD_SPELLINGS).flatMap(
    ([spelling, alternatives]) => (word.startsWith(spelling) ? alternatives : []),
  );
  return [word, ...standardSpellings].map((spelling) => spelling.charAt(0));
}
