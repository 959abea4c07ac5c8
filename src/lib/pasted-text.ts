/** Soft hyphens, zero-width characters, direction marks and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** White space, control characters and the Hangul filler. */
const BLANK_SEQUENCES = /[\s\u0000-\u001F\u007F-\u009F\u3164]+/g;

/** Returns `text` on one line, with composed (NFC) Hangul and no invisible characters. */
export function normalizePastedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(BLANK_SEQUENCES, " ")
    .trim()
    .normalize("NFC");
}
