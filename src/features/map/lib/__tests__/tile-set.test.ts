import { findTile, findViewportTiles, getTileTransform } from "@/features/map/lib/tile-set";

const TILE_SET = { "4/13/6": { land: "coarse" }, "5/27/12": { land: "fine" }, "5/27/13": {} };

describe("findTile", () => {
  it("returns a stored tile", () => {
    expect(findTile(TILE_SET, { z: 5, x: 27, y: 12 })?.layers).toEqual({ land: "fine" });
  });

  it("falls back to the nearest stored ancestor", () => {
    expect(findTile(TILE_SET, { z: 7, x: 109, y: 49 })?.address).toEqual({ z: 5, x: 27, y: 12 });
  });

  it("prefers an empty sea tile to an ancestor that has land", () => {
    expect(findTile(TILE_SET, { z: 5, x: 27, y: 13 })?.layers).toEqual({});
  });

  it("returns undefined outside the tile set", () => {
    expect(findTile(TILE_SET, { z: 7, x: 0, y: 0 })).toBeUndefined();
  });
});

describe("findViewportTiles", () => {
  it("returns a shared ancestor once, before the detailed tiles", () => {
    const viewport = { zoom: 5, x: 26 * 256, y: 12 * 256, width: 500, height: 500 };

    const tiles = findViewportTiles(TILE_SET, viewport);

    expect(tiles.map((tile) => tile.layers)).toEqual([{ land: "coarse" }, { land: "fine" }, {}]);
  });
});

describe("getTileTransform", () => {
  it("scales and shifts an ancestor to cover its bottom right child", () => {
    const childOrigin = { zoom: 5, x: 27 * 256, y: 13 * 256 };

    expect(getTileTransform({ z: 4, x: 13, y: 6 }, childOrigin)).toEqual({
      x: -256,
      y: -256,
      scale: 0.25,
    });
  });
});
