import { isFutureBundle, isNewerBundle } from "@/features/content/lib/bundle-precedence";

const CURRENT = { publishedAt: "2027-01-08", version: "2027.01.9" };

describe("isNewerBundle", () => {
  it.each([
    ["a later date with a lower version", "2027-01-09", "2027.01.1", true],
    ["an earlier date with a higher version", "2027-01-07", "2027.02.1", false],
    ["a later time of the same date", "2027-01-08T12:00:00Z", "2027.01.1", true],
    ["version 10 against version 9 of the same date", "2027-01-08", "2027.01.10", true],
    ["a lower version of the same date", "2027-01-08", "2027.01.8", false],
    ["the same date and version", "2027-01-08", "2027.01.9", false],
  ])("decides %s", (_description, publishedAt, version, expected) => {
    expect(isNewerBundle({ publishedAt, version }, CURRENT)).toBe(expected);
  });
});

describe("isFutureBundle", () => {
  it("allows a date exactly two days ahead of the clock", () => {
    expect(isFutureBundle(CURRENT, new Date("2027-01-06T00:00:00Z"))).toBe(false);
  });

  it("detects a date more than two days ahead of the clock", () => {
    expect(isFutureBundle(CURRENT, new Date("2027-01-05T23:59:59Z"))).toBe(true);
  });
});
