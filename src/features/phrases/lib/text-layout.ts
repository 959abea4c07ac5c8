import { splitIntoSegments, wrapSegments, type TextSegment } from "./line-breaking";

export const MAX_FONT_SIZE = 200;
/** Just above Pretendard's ascent plus descent (1.193 em), so that no glyph is clipped. */
const LINE_HEIGHT_EM = 1.2;
const PARAGRAPH_GAP_EM = 0.45;

export interface BoxSize {
  width: number;
  height: number;
}

export interface Paragraph {
  text: string;
  /** The font size as a fraction of the largest one. The default is 1. */
  relativeSize?: number;
}

interface ParagraphLayout extends BoxSize {
  lines: string[];
  style: { fontSize: number; lineHeight: number; marginTop: number };
}

interface TextLayout extends BoxSize {
  paragraphs: ParagraphLayout[];
}

/** Returns the line breaks and the largest font sizes at which `paragraphs` fit in `box`. */
export function fitParagraphs(paragraphs: Paragraph[], box: BoxSize): TextLayout {
  const segmentedParagraphs = paragraphs.map(({ text, relativeSize = 1 }) => ({
    segments: splitIntoSegments(text),
    relativeSize,
  }));

  function computeLayout(fontSize: number): TextLayout {
    const gap = Math.round(fontSize * PARAGRAPH_GAP_EM);
    const layouts = segmentedParagraphs.map(({ segments, relativeSize }, index) =>
      layOutParagraph(segments, fontSize * relativeSize, index === 0 ? 0 : gap, box.width),
    );
    return {
      paragraphs: layouts,
      width: Math.max(0, ...layouts.map(({ width }) => width)),
      height: layouts.reduce((sum, { height }) => sum + height, 0),
    };
  }

  // Binary search: a layout that fits also fits at every smaller size.
  let lowerBound = 1;
  let upperBound = MAX_FONT_SIZE;
  while (lowerBound < upperBound) {
    const fontSize = Math.ceil((lowerBound + upperBound) / 2);
    const { width, height } = computeLayout(fontSize);
    if (width <= box.width && height <= box.height) lowerBound = fontSize;
    else upperBound = fontSize - 1;
  }
  return computeLayout(lowerBound);
}

function layOutParagraph(
  segments: TextSegment[],
  fontSize: number,
  marginTop: number,
  maxWidth: number,
): ParagraphLayout {
  const lines = wrapSegments(segments, maxWidth / fontSize);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);
  return {
    lines: lines.map(({ text }) => text),
    style: { fontSize, lineHeight, marginTop },
    width: Math.max(0, ...lines.map(({ widthEm }) => widthEm * fontSize)),
    height: marginTop + lines.length * lineHeight,
  };
}
