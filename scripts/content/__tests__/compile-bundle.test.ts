import { verifyContentBundle } from "@/features/content/lib/verify-content-bundle";

import { compileContent } from "../compile-content";
import { computeSha256 } from "../sha256";
import { compileSample, SAMPLE_CALENDAR, SAMPLE_FILES } from "./support/sample";

it("writes a checksum that the app accepts", async () => {
  const { bundleText = "" } = await compileContent(SAMPLE_FILES, SAMPLE_CALENDAR);

  await expect(verifyContentBundle(bundleText, computeSha256)).resolves.toBeDefined();
});

it.each([
  ["a BOM", (text: string) => `\uFEFF${text}`],
  ["CRLF line endings", (text: string) => text.replace(/\r?\n/g, "\r\n")],
])("builds the same bundle from files with %s", async (_variantName, convertText) => {
  const files = SAMPLE_FILES.map((file) => ({ ...file, text: convertText(file.text) }));

  const result = await compileContent(files, SAMPLE_CALENDAR);

  expect(result).toEqual(await compileContent(SAMPLE_FILES, SAMPLE_CALENDAR));
});

it("carries one fare edit into the route, the guide's range and the guide's text", async () => {
  const { routes, guides } = await compileSample(["fares.yaml", "17000", "18000"]);

  expect(routes.get("t1-downtown-bus")?.fareMinKrw).toBe(19_550);
  expect(guides.get("airport")?.sections[0]).toMatchObject({
    bodyEn: "The bus costs ₩18,000.\nBuy first.",
    ranges: [
      { unit: "krw", min: 18_000, max: 18_000 },
      { unit: "minutes", min: 60, max: 80 },
    ],
  });
});

it("dates a guide by the oldest source of its ranges", async () => {
  const { guides } = await compileSample();

  expect(guides.get("airport")).toMatchObject({
    verifiedAt: "2026-10-01",
    sourceIds: ["timetable", "fare-table"],
  });
});

it("closes a loop line for the map", async () => {
  const { transitLines } = await compileSample();

  expect(transitLines.get("loop")?.stationIds).toEqual(["north", "east", "south", "west", "north"]);
});

it("lists the holidays from the year of publication, with or without an entry", async () => {
  const { bundle } = await compileSample();

  expect(bundle.holidays).toEqual([
    { date: "2027-02-09", nameEn: "Seollal", nameKo: "설날", isPeakTravel: true },
    { date: "2027-06-03", nameEn: "임시공휴일", nameKo: "임시공휴일" },
  ]);
});

it("ends the holiday calendar with its last year", async () => {
  const { bundle } = await compileSample();

  expect(bundle.holidayCalendarEndsAt).toBe("2027-12-31");
});
