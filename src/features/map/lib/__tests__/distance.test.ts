import { formatMeters } from "@/features/map/lib/format-meters";
import { classifyPosition } from "@/features/map/lib/position-state";
import { measureDistance } from "@/features/map/lib/projection";
import { buildMapScene, CENTRAL } from "@dev/factories/map";

describe("measureDistance", () => {
  it("measures a degree of latitude as 111.2 km", () => {
    expect(measureDistance({ lat: 37, lng: 127 }, { lat: 38, lng: 127 })).toBeCloseTo(111_200, -2);
  });
});

describe("formatMeters", () => {
  it.each([
    [2, "10 m"],
    [124, "120 m"],
    [996, "1 km"],
    [1540, "1.5 km"],
    [9_585_400, "9,585 km"],
  ])("formats %d as %s", (meters, expected) => {
    expect(formatMeters(meters)).toBe(expected);
  });
});

describe("classifyPosition", () => {
  it("counts a position midway along a long ride as nearby", () => {
    const midpoint = { lat: 36.3, lng: 128, accuracyMeters: 10 };
    const ride = { color: "#1B3F94", path: [CENTRAL, midpoint], isSchematic: true };

    expect(classifyPosition(midpoint, { ...buildMapScene(CENTRAL), ride }).status).toBe("nearby");
  });
});
