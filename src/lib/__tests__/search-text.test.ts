import { normalizeSearchText, splitSearchWords } from "@/lib/search-text";

describe("normalizeSearchText", () => {
  it.each([
    ["case", "MYEONGDONG", "myeongdong"],
    ["spacing and punctuation", " Myeong-dong. ", "myeongdong"],
    ["diacritics", "Taejŏn", "taejon"],
    ["full-width letters", "ＣＯＥＸ", "coex"],
    ["half-width katakana", "ﾌﾟｻﾝ", "プサン"],
    ["hiragana", "みょんどん", "ミョンドン"],
    ["decomposed Hangul", "광화문".normalize("NFD"), "광화문"],
  ])("folds %s", (_kind, text, equivalentText) => {
    expect(normalizeSearchText(text)).toBe(normalizeSearchText(equivalentText));
  });

  it.each([
    ["ㅂ", "부산"],
    ["붓", "부산"],
    ["고", "광주"],
    ["닭", "달걀"],
    ["명ㄷㆍ", "명동"],
  ])("makes %s, in mid-composition, a prefix of %s", (typedText, name) => {
    expect(normalizeSearchText(name).startsWith(normalizeSearchText(typedText))).toBe(true);
  });

  it("keeps Chinese characters", () => {
    expect(normalizeSearchText("明洞")).toBe("明洞");
  });

  it("returns an empty string for punctuation and emoji", () => {
    expect(normalizeSearchText(".*[( ✈️🇰🇷")).toBe("");
  });
});

describe("splitSearchWords", () => {
  it("splits at spaces and punctuation", () => {
    expect(splitSearchWords("Jung-gu,Seoul  Korea")).toEqual(["jung", "gu", "seoul", "korea"]);
  });

  it("does not split at an apostrophe", () => {
    expect(splitSearchWords("P’yŏngt'aek")).toEqual(["pyongtaek"]);
  });
});
