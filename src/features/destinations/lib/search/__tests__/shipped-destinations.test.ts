import { assemble, disassemble } from "es-hangul";
import { assert, property, string } from "fast-check";

import { shippedBundle, shippedContent } from "@/__tests__/support/shipped-bundle";
import { searchDestinations } from "@/features/destinations/lib/search/search-destinations";
import { createSearchIndexBuilder } from "@/features/destinations/lib/search/search-index";

const HUB_ID = "icn-t1";
const index = createSearchIndexBuilder(shippedContent, HUB_ID).completeIndex();
const destinations = shippedBundle.destinations.filter(({ hubId }) => hubId === HUB_ID);

function findNames(query: string) {
  return searchDestinations(index, query).matches.map(({ destination }) => destination.nameEn);
}

function listPrefixes(text: string) {
  return [...text].map((_character, offset) => text.slice(0, offset + 1));
}

describe("what travelers type", () => {
  it.each([
    ["Myeong-dong ", "Myeongdong"],
    ["MYEONGDONG", "Myeongdong"],
    ["myungdong", "Myeongdong"],
    ["명도", "Myeongdong"],
    ["hongik univ", "Hongdae"],
    ["홍대입구역", "Hongdae"],
    ["ㅎㄷ", "Hongdae"],
    ["DDP", "Dongdaemun"],
    ["Pusan", "Busan"],
    ["haeundae", "Busan"],
    ["붓", "Busan"],
    ["Taejŏn", "Daejeon"],
    ["gangam", "Gangnam"],
  ])("ranks first for %j: %s", (query, expectedName) => {
    expect(findNames(query)[0]).toBe(expectedName);
  });

  it("finds Jongno and not Gyeongju for gyeongbokgung", () => {
    expect(findNames("gyeongbokgung")).toEqual(["Jongno / Insadong"]);
  });

  it("finds both hanok villages", () => {
    expect(findNames("hanok village").sort()).toEqual(["Jeonju", "Jongno / Insadong"]);
  });

  it.each(["Jeju", "Cheongju", "Andong"])("offers no similar city for %s", (query) => {
    expect(searchDestinations(index, query)).toMatchObject({ kind: "uncovered", matches: [] });
  });
});

describe("every shipped name", () => {
  it("stays listed at each keystroke of its English name", () => {
    const failedQueries = destinations.flatMap(({ nameEn }) =>
      listPrefixes(nameEn).filter((query) => !findNames(query).includes(nameEn)),
    );

    expect(failedQueries).toEqual([]);
  });

  it("stays listed at each keystroke of its Korean name", () => {
    const failedQueries = destinations.flatMap(({ nameEn, nameKo }) =>
      listPrefixes(disassemble(nameKo.replace(/[^가-힣]/g, "")))
        .map((keystrokes) => assemble([...keystrokes]))
        .filter((query) => !findNames(query).includes(nameEn)),
    );

    expect(failedQueries).toEqual([]);
  });

  it.each(["", " station", "-si", ", Korea", "역"])(
    "of an unsupported place stays uncovered with the suffix %j",
    (suffix) => {
      const failedQueries = shippedBundle.unsupportedDestinations
        .flatMap(({ nameEn, nameKo }) => [nameEn + suffix, nameKo + suffix])
        .filter((query) => searchDestinations(index, query).kind !== "uncovered");

      expect(failedQueries).toEqual([]);
    },
  );
});

describe("any query", () => {
  it("lists a destination at most once", () => {
    assert(
      property(string({ unit: "grapheme-ascii" }), (query) => {
        const names = findNames(query);
        return new Set(names).size === names.length;
      }),
      { seed: 1 },
    );
  });
});

describe("indexing in batches", () => {
  it("completes a partly built index", () => {
    const builder = createSearchIndexBuilder(shippedContent, HUB_ID);

    builder.indexNextBatch();

    expect(builder.completeIndex().covered.terms).toHaveLength(index.covered.terms.length);
  });
});
