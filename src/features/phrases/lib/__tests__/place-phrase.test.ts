import { createPlacePhrase, MAX_PLACE_NAME_LENGTH } from "../place-phrase";

const KNOWN_PLACES = [{ nameEn: "Jeju", nameKo: "제주", aliases: ["Cheju"] }];

describe("createPlacePhrase", () => {
  it.each(["jeju", "Cheju", "제주"])("names the known place %s in both languages", (placeName) => {
    expect(createPlacePhrase(placeName, KNOWN_PLACES)).toMatchObject({
      ko: "실례합니다. 제주까지 어떻게 가나요?",
      en: "Excuse me. How do I get to Jeju?",
    });
  });

  it.each(["Hahoe", "<b>x</b>", "{{name}} $t(common.home) $&"])(
    "inserts %s as typed",
    (placeName) => {
      expect(createPlacePhrase(placeName, KNOWN_PLACES).ko).toContain(`${placeName}까지`);
    },
  );

  it("truncates a long name between code points", () => {
    const { en } = createPlacePhrase("🏨".repeat(500), []);

    expect(en).toBe(`Excuse me. How do I get to ${"🏨".repeat(MAX_PLACE_NAME_LENGTH)}…?`);
  });
});
