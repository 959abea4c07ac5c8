import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { STREET_TILE_ZOOM } from "@/features/map/lib/tile-set";

import { PAGE_PATH, TILES_PATH } from "../asset-paths";
import { buildTileSet } from "../build-tile-set";
import { loadDistricts } from "../districts";
import { buildMapPage } from "../map-page";

// A failed comparison of the assets themselves would print megabytes.
function computeDigest(value: unknown) {
  return createHash("sha256").update(JSON.stringify(value)).digest("hex");
}

describe("the committed assets, which `npm run tiles:build` updates", () => {
  it("has the page that its sources produce", async () => {
    const committedPage = readFileSync(PAGE_PATH, "utf8");

    expect(computeDigest(committedPage)).toBe(computeDigest(await buildMapPage()));
  });

  it("has the base tiles that the districts produce", () => {
    const committedTiles = Object.entries(JSON.parse(readFileSync(TILES_PATH, "utf8")));
    const baseTiles = committedTiles.filter(([key]) => !key.startsWith(`${STREET_TILE_ZOOM}/`));

    const expectedTiles = Object.entries(buildTileSet(loadDistricts()));

    expect(computeDigest(baseTiles)).toBe(computeDigest(expectedTiles));
  });
});
