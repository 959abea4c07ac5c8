import * as fc from "fast-check";

import { fitParagraphs, MAX_FONT_SIZE, type BoxSize } from "../text-layout";
import { estimateWidthEm } from "../text-width";

const ROUNDING_TOLERANCE = 1e-6;
const SMALL_BOX = { width: 280, height: 300 };

const sentenceArbitrary = fc
  .array(fc.stringMatching(/^[가-힣A-Za-z0-9?.]{1,10}$/), {
    minLength: 1,
    maxLength: 40,
    size: "max",
  })
  .map((words) => words.join(" "));
const paragraphsArbitrary = fc.array(
  fc.record({ text: sentenceArbitrary, relativeSize: fc.constantFrom(0.6, 0.7, 1) }),
  { minLength: 1, maxLength: 4 },
);
const lengthArbitrary = fc.integer({ min: 120, max: 1400 });
const boxArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });

function fitSentence(text: string, box: BoxSize) {
  const [paragraph] = fitParagraphs([{ text }], box).paragraphs;
  if (!paragraph) throw new Error(`fitParagraphs returned no paragraph for "${text}"`);
  return paragraph;
}

describe("fitParagraphs", () => {
  it("keeps every line within the width of the box", () => {
    fc.assert(
      fc.property(paragraphsArbitrary, boxArbitrary, (paragraphs, box) => {
        for (const { lines, style } of fitParagraphs(paragraphs, box).paragraphs) {
          const width = Math.max(...lines.map(estimateWidthEm)) * style.fontSize;
          expect(width).toBeLessThanOrEqual(box.width + ROUNDING_TOLERANCE);
        }
      }),
    );
  });

  it("keeps the paragraphs within the height of the box", () => {
    fc.assert(
      fc.property(paragraphsArbitrary, boxArbitrary, (paragraphs, box) => {
        const height = fitParagraphs(paragraphs, box).paragraphs.reduce(
          (sum, { lines, style }) => sum + style.marginTop + lines.length * style.lineHeight,
          0,
        );
        expect(height).toBeLessThanOrEqual(box.height);
      }),
    );
  });

  it("breaks lines only between words", () => {
    fc.assert(
      fc.property(sentenceArbitrary, boxArbitrary, (text, box) => {
        expect(fitSentence(text, box).lines.join(" ")).toBe(text);
      }),
    );
  });

  it("at least doubles the font size in a box of twice the size", () => {
    fc.assert(
      fc.property(sentenceArbitrary, boxArbitrary, (text, { width, height }) => {
        const { fontSize } = fitSentence(text, { width, height }).style;
        const { style } = fitSentence(text, { width: width * 2, height: height * 2 });
        expect(style.fontSize).toBeGreaterThanOrEqual(Math.min(fontSize * 2, MAX_FONT_SIZE));
      }),
    );
  });

  it("grows until the longest word spans the box", () => {
    const { style } = fitSentence("일반열차는 어디에서 타나요?", { width: 350, height: 600 });

    expect(style.fontSize).toBe(Math.floor(350 / estimateWidthEm("일반열차는")));
  });

  it("limits the font size of a short word on a tablet", () => {
    expect(fitSentence("네", { width: 780, height: 1000 }).style.fontSize).toBe(MAX_FONT_SIZE);
  });

  it("does not break at a no-break space", () => {
    expect(fitSentence("중구 퇴계로\u00A0123", SMALL_BOX).lines).toContain("퇴계로\u00A0123");
  });

  it("can break before a parenthesis", () => {
    const { lines } = fitSentence("버스터미널(노포)까지", SMALL_BOX);

    expect(lines).toEqual(["버스터미널", "(노포)까지"]);
  });

  it("keeps text that has no spaces readable", () => {
    const { style } = fitSentence("서울특별시중구퇴계로".repeat(6), SMALL_BOX);

    expect(style.fontSize).toBeGreaterThan(30);
  });
});
