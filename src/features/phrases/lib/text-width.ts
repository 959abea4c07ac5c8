/**
 * Upper bounds of the advance widths in Pretendard ExtraBold, in em, with a margin for kerning and
 * pixel rounding. e2e/show-korean.spec.ts checks them against the font file.
 */
const GLYPH_CLASSES = [
  { pattern: /[가-힣]/, widthEm: 0.88 },
  { pattern: /[ \u00A0]/, widthEm: 0.23 },
  { pattern: /[ijlI.,:;!'’·]/, widthEm: 0.33 },
  { pattern: /[1frt()/–-]/, widthEm: 0.49 },
  { pattern: /[mwM]/, widthEm: 0.91 },
  { pattern: /[a-z?]/, widthEm: 0.63 },
  { pattern: /\d/, widthEm: 0.69 },
  { pattern: /[A-VX-Z]/, widthEm: 0.78 },
];

/** Covers "W", symbols, and the ideographs and emoji of a fallback font. */
const DEFAULT_GLYPH_WIDTH_EM = 1.4;

/** Returns a width in em that `text` does not exceed on one line. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    const glyphClass = GLYPH_CLASSES.find(({ pattern }) => pattern.test(character));
    widthEm += glyphClass?.widthEm ?? DEFAULT_GLYPH_WIDTH_EM;
  }
  return widthEm;
}
