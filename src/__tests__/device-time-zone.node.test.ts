import { execFileSync } from "node:child_process";

function computeNightRoutes(timeZone: string) {
  const output = execFileSync(
    process.execPath,
    ["--import", "tsx", "src/__tests__/support/print-night-routes.ts"],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    },
  );
  return JSON.parse(output);
}

describe("at Terminal 2 at 00:40, on a phone still set to Los Angeles time", () => {
  const result = computeNightRoutes("America/Los_Angeles");

  it("displays the time in Korea while the phone's own hour is 7", () => {
    expect(result).toMatchObject({ localHour: 7, timeLabel: "Mon 18 Jan 00:40" });
  });

  it("shows the night bus's departures in Korea time", () => {
    expect(result.rows).toContainEqual(
      expect.objectContaining({
        title: "Night bus N6701",
        status: "Next departures 01:20, 03:25 · Bay 18",
      }),
    );
  });

  it("has the same order, statuses and fares as a phone set to Korea time", () => {
    expect(result.rows).toEqual(computeNightRoutes("Asia/Seoul").rows);
  });
});
