import * as fc from "fast-check";

import { normalizePastedText } from "../pasted-text";

describe("normalizePastedText", () => {
  it.each([
    ["line breaks", "서울 중구\r\n퇴계로\n123"],
    ["stray spaces", " 서울\u00A0중구\u3000 퇴계로\t123 "],
    ["direction marks", "\u202A서울 중구 \u200E 퇴계로 123\u202C"],
    ["zero-width characters", "\uFEFF서\u2060울 중\u200B구 퇴계로 123"],
    ["decomposed Hangul", "서울 중구 퇴계로 123".normalize("NFD")],
  ])("normalizes %s", (_description, text) => {
    expect(normalizePastedText(text)).toBe("서울 중구 퇴계로 123");
  });

  it("is idempotent", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }).map(normalizePastedText), (text) => {
        expect(normalizePastedText(text)).toBe(text);
      }),
    );
  });
});
