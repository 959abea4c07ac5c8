import { parsePlannedTime, serializePlannedTime } from "@/features/routes/lib/planned-time";

describe("serializePlannedTime", () => {
  it("writes the date and time in Korea", () => {
    expect(serializePlannedTime(new Date("2027-02-05T15:40:00Z"))).toBe("2027-02-06T00:40");
  });
});

describe("parsePlannedTime", () => {
  it("reads the parameter as Korea time", () => {
    expect(parsePlannedTime("2027-02-06T00:40")).toEqual(new Date("2027-02-05T15:40:00Z"));
  });

  it.each([
    undefined,
    "",
    "tomorrow",
    "2027-02-06",
    "2027-02-30T09:00",
    "2027-02-06T24:00",
    "2027-02-06T09:60",
    "9999-12-31T23:59",
  ])("rejects %p", (parameter) => {
    expect(parsePlannedTime(parameter)).toBeUndefined();
  });
});
