import { getAgeInDays, isStale } from "@/features/content/lib/staleness";

// 180 days before 2027-01-13.
const VERIFIED_AT = "2026-07-17";

it("is fresh until day 180 ends in Korea", () => {
  expect(isStale(VERIFIED_AT, new Date("2027-01-13T23:59:59+09:00"))).toBe(false);
});

it("is stale once day 181 starts in Korea", () => {
  expect(isStale(VERIFIED_AT, new Date("2027-01-14T00:00:00+09:00"))).toBe(true);
});

it("is fresh when the device clock is before the verification date", () => {
  expect(isStale(VERIFIED_AT, new Date("2020-01-01T00:00:00Z"))).toBe(false);
});

it("counts from the date as written when verifiedAt has a time", () => {
  expect(getAgeInDays("2027-01-12T23:30:00-08:00", new Date("2027-01-13T18:00:00+09:00"))).toBe(1);
});
