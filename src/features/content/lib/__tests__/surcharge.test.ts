import { getFareAt } from "@/features/content/lib/surcharge";
import { buildRoute } from "@dev/factories/content";

const taxi = buildRoute({
  fareMinKrw: 53000,
  fareMaxKrw: 63000,
  surchargeExemptKrw: 3000,
  fareSurcharges: [
    { startMinute: 22 * 60, endMinute: 23 * 60, percent: 20 },
    { startMinute: 23 * 60, endMinute: 2 * 60, percent: 40 },
  ],
});

describe("getFareAt", () => {
  it.each([
    ["21:59", 53000],
    ["22:00", 63000],
    ["23:00", 73000],
    ["23:59", 73000],
    ["00:00", 73000],
    ["01:59", 73000],
    ["02:00", 53000],
  ])("at %s charges %d for a 50000 meter fare and a 3000 toll", (time, expectedKrw) => {
    expect(getFareAt(taxi, new Date(`2027-01-13T${time}:00+09:00`)).min).toBe(expectedKrw);
  });

  it("rounds a surcharge to 100 won", () => {
    const shortRide = { ...taxi, fareMinKrw: 4800, surchargeExemptKrw: undefined };

    expect(getFareAt(shortRide, new Date("2027-01-13T22:30:00+09:00")).min).toBe(5800);
  });
});
