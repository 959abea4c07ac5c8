import { addMonths, listMonthDates, listMonths } from "@/features/routes/lib/calendar-months";

describe("addMonths", () => {
  it("goes back across the start of a year", () => {
    expect(addMonths("2028-01", -1)).toBe("2027-12");
  });
});

describe("listMonths", () => {
  it("includes the months of both dates", () => {
    expect(listMonths("2027-12-31", "2028-02-01")).toEqual(["2027-12", "2028-01", "2028-02"]);
  });
});

describe("listMonthDates", () => {
  it.each([
    ["2027-01", "2027-01-31"],
    ["2027-02", "2027-02-28"],
    ["2028-02", "2028-02-29"],
  ])("ends %s on %s", (month, expectedDate) => {
    expect(listMonthDates(month).at(-1)).toBe(expectedDate);
  });
});
