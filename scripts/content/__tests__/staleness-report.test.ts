import { formatStalenessReport } from "../staleness-report";
import { compileSample } from "./support/sample";

async function createReport(koreaDate: string): Promise<string> {
  const { bundle } = await compileSample();
  return formatStalenessReport(bundle, new Date(`${koreaDate}T12:00:00+09:00`));
}

// The source "timetable" is dated 2026-10-01, so it is first stale on 2027-03-31.
it("omits a source that turns stale in 31 days", async () => {
  expect(await createReport("2027-02-28")).not.toContain("timetable");
});

it.each([
  ["2027-03-01", "stale in 30 d"],
  ["2027-03-30", "stale in 1 d"],
  ["2027-03-31", "stale"],
])("on %s reports the source as %s", async (koreaDate, expectedStatus) => {
  expect(await createReport(koreaDate)).toContain(`timetable (2026-10-01, ${expectedStatus})`);
});

it("lists the routes that depend on a source", async () => {
  expect(await createReport("2027-03-31")).toContain(
    "https://example.com/times\n  route t1-downtown-bus (sets its date)",
  );
});
