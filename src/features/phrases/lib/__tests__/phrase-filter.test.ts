import { buildPhrase } from "@dev/factories/content";

import { createPhraseFilter } from "../phrase-filter";

const filterPhrases = createPhraseFilter(
  [
    { key: "bus", data: [buildPhrase({ id: "bus", en: "Is this my bus?", ko: "제 버스인가요?" })] },
    {
      key: "payment",
      data: [buildPhrase({ id: "card", en: "One T-money card", ko: "티머니 카드 하나" })],
    },
  ],
  (key) => key,
);

describe("createPhraseFilter", () => {
  it.each([
    ["another case", " BUS ", "bus"],
    ["words in another order", "card one", "card"],
    ["omitted punctuation", "tmoney", "card"],
    ["the group label", "payment", "card"],
    ["Korean without spaces", "티머니카드", "card"],
    ["a syllable in mid-composition", "벗", "bus"],
  ])("matches %s", (_description, query, expectedId) => {
    expect(filterPhrases(query)).toMatchObject([{ data: [{ id: expectedId }] }]);
  });

  it("requires every word of the query", () => {
    expect(filterPhrases("bus card")).toEqual([]);
  });
});
