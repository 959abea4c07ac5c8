import { quoteFare } from "@/features/routes/lib/fares";
import { buildRoute } from "@dev/factories/content";

const NOON = new Date("2027-01-13T12:00:00+09:00");

const taxi = buildRoute({
  fareMinKrw: 53000,
  fareMaxKrw: 63000,
  fareBasis: "per_vehicle",
  vehicleCapacity: 4,
});

describe("quoteFare", () => {
  it("multiplies a per-person fare by the travelers", () => {
    const train = buildRoute({ fareMinKrw: 4650, fareMaxKrw: 4950 });

    expect(quoteFare(train, NOON, 3).partyFare).toEqual({ min: 13950, max: 14850 });
  });

  it("charges a full car once", () => {
    expect(quoteFare(taxi, NOON, 4).partyFare).toEqual({ min: 53000, max: 63000 });
  });

  it("adds a car for the traveler who does not fit", () => {
    expect(quoteFare(taxi, NOON, 5)).toMatchObject({
      vehicleCount: 2,
      partyFare: { min: 106000, max: 126000 },
    });
  });
});
