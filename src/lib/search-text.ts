import { disassemble } from "es-hangul";

import { containsHangul } from "./hangul";

/** Diacritics, apostrophes, and the dots that a 10-key Korean keyboard shows before a vowel. */
const IGNORED_PATTERN = /[\u0300-\u036f\u3099\u309a]|['’\u119e\u11a2]/g;
/** Anything but digits, alphabets, kana and ideographs. `\p{L}` would add 6 kB of bytecode. */
const SEPARATOR_PATTERN = /[^0-9a-z\u00df-\u1fffぁ-ヺー一-鿿]/gu;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

// Texts repeat a few hundred distinct characters, so each one is folded once.
const foldedCharacters = new Map<string, string>();

/**
 * Folds case, width, diacritics, spacing and punctuation, and decomposes Hangul to the jamo that
 * are typed for it. A syllable in mid-composition, such as 붓, is then a prefix of 부산.
 */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join("");
}

/** Returns the words of `text`, each folded as by `normalizeSearchText`. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[^a-z0-9 ]/gu, getFoldedCharacter);
  return foldedText.match(/[^ ]+/g) ?? [];
}

function getFoldedCharacter(character: string): string {
  let foldedCharacter = foldedCharacters.get(character);
  if (foldedCharacter === undefined) {
    foldedCharacter = foldCharacter(character);
    foldedCharacters.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

function foldCharacter(character: string): string {
  if (containsHangul(character)) return disassemble(character);
  return character
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_PATTERN, "")
    .replace(SEPARATOR_PATTERN, " ")
    .replace(HIRAGANA_PATTERN, convertToKatakana);
}

/** A Japanese keyboard shows hiragana until the word is converted. */
function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}
