import { hasStreets } from "@/features/map/lib/tile-set";

import { buildTileSet, serializeTileSet } from "../build-tile-set";
import type { District } from "../districts";
import { traceHanRiver } from "../han-river";
import { createLayerFeature } from "../layer-feature";
import { parseStreetFeatures } from "../street-features";

const PIN = { lat: 37.56, lng: 126.985 };
const DISTANT_PIN = { lat: 37.56, lng: 127.05 };

function buildDistrict(code: string, south: number, north: number): District {
  const ring = [
    [126.9, south],
    [127.1, south],
    [127.1, north],
    [126.9, north],
    [126.9, south],
  ];
  return { code, geometry: { type: "Polygon", coordinates: [ring] } };
}

function buildRoad({ lat, lng }: typeof PIN) {
  const coordinates = [lng - 0.001, lng + 0.001].map((longitude) => [longitude, lat]);
  return createLayerFeature("road", { type: "LineString", coordinates });
}

const NORTH_BANK = buildDistrict("11170", 37.5, 37.6);
const SOUTH_BANK = buildDistrict("11650", 37.4, 37.5);

describe("buildTileSet", () => {
  it("encodes a district as closed path data", () => {
    expect(buildTileSet([NORTH_BANK])["5/27/12"]).toEqual({
      land: expect.stringMatching(/^M\d+ \d+l[\d -]+z$/),
    });
  });

  it("cuts streets only around the pins", () => {
    const features = [buildRoad(PIN), buildRoad(DISTANT_PIN)];

    const tileSet = buildTileSet([NORTH_BANK], { features, pins: [PIN] });

    expect([hasStreets(tileSet, PIN), hasStreets(tileSet, DISTANT_PIN)]).toEqual([true, false]);
  });

  it("rejects an extract that covers no pin", () => {
    const streets = { features: [buildRoad(DISTANT_PIN)], pins: [PIN] };

    expect(() => buildTileSet([NORTH_BANK], streets)).toThrow("near a pin");
  });
});

describe("serializeTileSet", () => {
  it("rejects more than 2 MB", () => {
    expect(() => serializeTileSet({ "4/13/6": { land: "0".repeat(2_000_000) } })).toThrow(
      "exceeds",
    );
  });
});

describe("traceHanRiver", () => {
  it("returns only the border that the two banks share", () => {
    const { coordinates } = traceHanRiver([NORTH_BANK, SOUTH_BANK]);

    expect(coordinates.flat(2)).toEqual([126.9, 37.5, 127.1, 37.5]);
  });
});

describe("parseStreetFeatures", () => {
  const line = buildRoad(PIN).geometry;
  const area = NORTH_BANK.geometry;

  it.each([
    [{ highway: "primary" }, ["majorRoad"], line],
    [{ highway: "residential" }, ["road"], line],
    [{ highway: "footway" }, ["footpath"], line],
    [{ building: "yes" }, ["building"], area],
    [{ natural: "water" }, ["water"], area],
    [{ highway: "primary", tunnel: "yes" }, [], line],
    [{ highway: "proposed" }, [], line],
    [null, [], null],
  ])("maps the tags %j to the layers %j", (properties, expectedLayerNames, geometry) => {
    const text = JSON.stringify({
      type: "FeatureCollection",
      features: [{ properties, geometry }],
    });

    const features = parseStreetFeatures(text, "extract.geojson");

    expect(features.map((feature) => feature.properties.layerName)).toEqual(expectedLayerNames);
  });

  it("names a file that is not GeoJSON", () => {
    expect(() => parseStreetFeatures("<osm/>", "extract.osm")).toThrow(
      "extract.osm is not a GeoJSON",
    );
  });
});
