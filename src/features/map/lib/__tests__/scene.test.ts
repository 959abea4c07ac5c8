import { lightTheme } from "@/constants/theme";
import { getMapColors } from "@/features/map/lib/map-colors";
import { getSceneStrokes } from "@/features/map/lib/scene-strokes";
import { buildMapScene, CENTRAL, EAST, EXIT_PIN, STATION_PIN, WEST } from "@dev/factories/map";

function buildRideScene(lineId: string, stationIds: string[]) {
  return buildMapScene({ ...WEST, transitLeg: { lineId, stationIds } });
}

describe("pins", () => {
  it("labels the coordinate of a step that has no pins with its instruction", () => {
    expect(buildMapScene(WEST).pins).toEqual([
      { label: "Instruction 1", labelKo: "안내 1", ...WEST },
    ]);
  });

  it("adds no pin for the coordinate of a step that has pins", () => {
    expect(buildMapScene({ ...WEST, pins: [EXIT_PIN] }).pins).toEqual([EXIT_PIN]);
  });
});

describe("distance rings", () => {
  it("centers them on the pin that is a station", () => {
    expect(buildMapScene({ pins: [EXIT_PIN, STATION_PIN] }).rings).toEqual([
      { center: CENTRAL, radiusMeters: 100 },
      { center: CENTRAL, radiusMeters: 200 },
    ]);
  });

  it("extends them to the farthest pin", () => {
    const { rings } = buildMapScene({ pins: [STATION_PIN, { ...EXIT_PIN, lat: 37.564 }] });

    expect(rings.map((ring) => ring.radiusMeters)).toEqual([100, 200, 300, 500]);
  });

  it("omits them when the pins are more than 1 km apart", () => {
    expect(buildMapScene({ pins: [STATION_PIN, { ...EXIT_PIN, lat: 37.6 }] }).rings).toEqual([]);
  });

  it("omits them on a ride", () => {
    expect(buildRideScene("subway", ["west", "central"]).rings).toEqual([]);
  });
});

describe("ride path", () => {
  it("joins the stops of a subway ride", () => {
    const { ride } = buildRideScene("subway", ["west", "central"]);

    expect(ride).toMatchObject({ path: [WEST, CENTRAL], isSchematic: false });
  });

  it("runs an express through the stations that it skips", () => {
    expect(buildRideScene("express", ["west", "east"]).ride?.path).toEqual([WEST, CENTRAL, EAST]);
  });

  it("draws a bus ride dotted, even between stations of a known line", () => {
    const scene = buildRideScene("bus", ["west", "east"]);

    const strokes = getSceneStrokes(scene, 14, getMapColors(lightTheme));

    expect(strokes.at(-1)).toMatchObject({ path: scene.ride?.path, isDotted: true });
  });

  it("has no path when only one stop is located", () => {
    expect(buildRideScene("bus", ["west", "unlocated"]).ride).toBeUndefined();
  });
});
