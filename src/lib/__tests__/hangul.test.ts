import { insertWordJoiners, isMostlyKorean } from "@/lib/hangul";

describe("insertWordJoiners", () => {
  it("joins the characters within each Korean word", () => {
    expect(insertWordJoiners("명동 가요?")).toBe("명\u2060동 가\u2060요\u2060?");
  });

  it("joins a number to the Korean counter after it", () => {
    expect(insertWordJoiners("6번")).toBe("6\u2060번");
  });

  it("leaves English words and emoji unchanged", () => {
    expect(insertWordJoiners("Exit 6 🏨")).toBe("Exit 6 🏨");
  });
});

describe("isMostlyKorean", () => {
  it.each([
    ["KTX를 타세요", true],
    ["Follow the 경부선 signs", false],
    ["₩17,000", false],
  ])("classifies %s as %s", (text, expectedResult) => {
    expect(isMostlyKorean(text)).toBe(expectedResult);
  });
});
