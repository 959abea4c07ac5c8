import { estimateWidthEm } from "./text-width";

/** A no-break space (U+00A0) is part of a word. */
const WORD_PATTERN = /[\S\u00A0]+/g;
/** 17 Hangul syllables. Anything wider is not a word but text that was typed without spaces. */
const MAX_WORD_WIDTH_EM = 15;
const SPACE_WIDTH_EM = estimateWidthEm(" ");

interface MeasuredText {
  text: string;
  widthEm: number;
}

/** Text that is never split across lines. */
export interface TextSegment extends MeasuredText {
  isWordStart: boolean;
}

export function splitIntoSegments(text: string): TextSegment[] {
  const words = text.match(WORD_PATTERN) ?? [];
  return words.flatMap((word) =>
    splitWord(word).map((part, index) => ({
      text: part,
      widthEm: estimateWidthEm(part),
      isWordStart: index === 0,
    })),
  );
}

/** Splits before a parenthesis, as in "터미널(노포)", and a part over MAX_WORD_WIDTH_EM anywhere. */
function splitWord(word: string): string[] {
  return word
    .split(/(?=\()/)
    .flatMap((part) => (estimateWidthEm(part) > MAX_WORD_WIDTH_EM ? Array.from(part) : [part]));
}

/** Fills lines greedily. A segment wider than `maxWidthEm` overflows on a line of its own. */
export function wrapSegments(segments: TextSegment[], maxWidthEm: number): MeasuredText[] {
  const lines: MeasuredText[] = [];
  for (const { text, widthEm, isWordStart } of segments) {
    const lastLine = lines.at(-1);
    const addedWidthEm = isWordStart ? SPACE_WIDTH_EM + widthEm : widthEm;
    if (lastLine && lastLine.widthEm + addedWidthEm <= maxWidthEm) {
      lastLine.text += isWordStart ? ` ${text}` : text;
      lastLine.widthEm += addedWidthEm;
    } else {
      lines.push({ text, widthEm });
    }
  }
  return lines;
}
