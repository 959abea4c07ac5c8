import { createContentIndex } from "@/features/content/lib/content-index";
import { searchDestinations } from "@/features/destinations/lib/search/search-destinations";
import { createSearchIndexBuilder } from "@/features/destinations/lib/search/search-index";
import { buildPickerBundle } from "@dev/factories/destinations";

const content = createContentIndex(buildPickerBundle());

function runSearch(query: string, hubId = "t1") {
  const index = createSearchIndexBuilder(content, hubId).completeIndex();
  const result = searchDestinations(index, query);
  return { ...result, names: result.matches.map(({ destination }) => destination.nameEn) };
}

describe("a covered place", () => {
  it.each([
    ["a prefix", "myeo", "Myeongdong"],
    ["an alias", "明洞", "Myeongdong"],
    ["initials", "ㅎㄷ", "Hongdae"],
    ["a syllable in mid-composition", "붓", "Busan"],
    ["the first keystroke of a suffix", "홍댕", "Hongdae"],
    ["a separate suffix", "Busan-si", "Busan"],
    ["an attached suffix", "hongdaestation", "Hongdae"],
    ["a Korean suffix", "홍대역", "Hongdae"],
    ["a Japanese suffix", "明洞駅", "Myeongdong"],
    ["a prefix after generic words", "hotel in myeo", "Myeongdong"],
    ["its name inside a hotel name", "Nine Tree Myeong-dong 2", "Myeongdong"],
    ["its name inside unspaced Korean", "나인트리명동점", "Myeongdong"],
    ["an address with an uncovered district", "Hongdae, Mapo-gu, Seoul", "Hongdae"],
    ["words in another order", "village hanok", "Jeonju"],
    ["the middle of a Korean name", "한옥", "Jeonju"],
    ["its name among regex characters", "(busan.*", "Busan"],
    ["an area that another hub lists in its city", "Haeundae", "Busan"],
  ])("is matched by %s", (_kind, query, expectedName) => {
    expect(runSearch(query)).toMatchObject({ kind: "matches", names: [expectedName] });
  });

  it("lists every area of a city", () => {
    expect(runSearch("Seoul, South Korea").names).toEqual(["Myeongdong", "Hongdae"]);
  });

  it("lists a city's areas by an alias that another hub has for the city", () => {
    expect(runSearch("Pusan", "gimhae")).toMatchObject({ kind: "matches", names: ["Haeundae"] });
  });

  it("reports the landmark that matched", () => {
    expect(runSearch("namsan").matches[0]?.landmark?.nameEn).toBe("Namsan Tower");
  });

  it("reports no landmark when the destination's own name matches too", () => {
    expect(runSearch("jeon").matches).toMatchObject([{ landmark: undefined }]);
  });

  it("ranks a name above a landmark", () => {
    expect(runSearch("h").names).toEqual(["Hongdae", "Busan", "Jeonju"]);
  });
});

describe("a guess", () => {
  it.each([
    ["an omitted letter", "hondae", "Hongdae"],
    ["a doubled letter", "bussan", "Busan"],
    ["transposed letters", "bsuan", "Busan"],
    ["a wrong first letter", "vusan", "Busan"],
    ["a spelling by ear", "taegoo", "Daegu"],
    ["a wrong jamo", "명덩", "Myeongdong"],
    ["a typo with a suffix", "hondae station", "Hongdae"],
    ["a typo in one word of a landmark", "hanok vilage", "Jeonju"],
    ["a typo in an incomplete name", "myoengd", "Myeongdong"],
    ["a landmark's first word among unknown words", "namsan night view", "Myeongdong"],
  ])("is suggested for %s", (_kind, query, expectedName) => {
    expect(runSearch(query)).toMatchObject({ kind: "suggestions", names: [expectedName] });
  });

  it("suggests a city's areas for an unknown place in that city", () => {
    expect(runSearch("Mullae, Seoul")).toMatchObject({
      kind: "suggestions",
      names: ["Myeongdong", "Hongdae"],
    });
  });
});

describe("an uncovered place", () => {
  it.each([
    ["its name", "Jeju", "Jeju"],
    ["a prefix", "Cheongj", "Cheongju"],
    ["a suffix", "jejudo", "Jeju"],
    ["a Korean suffix", "청주시", "Cheongju"],
    ["a covered city after it", "Mapo, Seoul", "Mapo"],
    ["words of a covered landmark after it", "Jeju hanok village", "Jeju"],
  ])("is identified with %s", (_kind, query, nameEn) => {
    expect(runSearch(query)).toMatchObject({
      kind: "uncovered",
      names: [],
      uncoveredEntry: { name: { nameEn } },
    });
  });

  it.each(["jejju", "cheonju", "chungjoo station"])(
    "is not corrected when typed as %s",
    (query) => {
      expect(runSearch(query)).toMatchObject({ kind: "uncovered", names: [] });
    },
  );

  it("is not identified from a typo", () => {
    expect(runSearch("jejju").uncoveredEntry).toBeUndefined();
  });

  it("keeps a covered name that starts with it", () => {
    expect(runSearch("Suseo")).toMatchObject({ kind: "uncovered", names: ["Daegu"] });
  });

  it("reports another hub that covers it", () => {
    expect(runSearch("Namsan Tower", "gimhae").uncoveredEntry?.otherHubId).toBe("t1");
  });
});

describe("a query that names no place", () => {
  it.each(["  ", "?!", "\\", "🏨", "hotel near", "terminal 2"])(
    "does not filter for %j",
    (query) => {
      expect(runSearch(query).kind).toBe("unfiltered");
    },
  );
});
