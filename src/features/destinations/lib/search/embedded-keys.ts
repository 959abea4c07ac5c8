/** A Latin word, a Hangul syllable in keystroke jamo, or any other single character. */
const TOKEN_PATTERN = /[a-z]+|[ㄱ-ㅎ][ㅏ-ㅣ]+(?:[ㄱ-ㅎ](?![ㅏ-ㅣ]))*|./g;
const MAX_TOKENS_PER_KEY = 10;

/**
 * Finds the known keys in a longer query, such as an address or a hotel name. The longest key at
 * a position wins, so "Seoul Forest" is not read as "Seoul".
 */
export function findEmbeddedKeys(words: string[], isKnownKey: (key: string) => boolean): string[] {
  const tokens = words.flatMap((word) => word.match(TOKEN_PATTERN) ?? []);
  const keys: string[] = [];

  let start = 0;
  while (start < tokens.length) {
    const keyTokens = tokens.slice(start, start + MAX_TOKENS_PER_KEY);
    while (keyTokens.length > 0 && !isKnownKey(keyTokens.join(""))) keyTokens.pop();
    if (keyTokens.length > 0) keys.push(keyTokens.join(""));
    start += Math.max(keyTokens.length, 1);
  }
  return keys;
}
