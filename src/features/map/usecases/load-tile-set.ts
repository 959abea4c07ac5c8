import type { TileSet } from "@/features/map/lib/tile-set";
import type { AssetReader } from "@/services/asset-reader";

const tileSets = new WeakMap<AssetReader, TileSet>();

export function getCachedTileSet(assetReader: AssetReader): TileSet | undefined {
  return tileSets.get(assetReader);
}

/** Reads the tiles once. They are not validated: unlike a bundle, they only ship inside the app. */
export async function loadTileSet(assetReader: AssetReader): Promise<TileSet> {
  const tileSet: TileSet =
    tileSets.get(assetReader) ?? JSON.parse(await assetReader.readText("mapTiles"));
  tileSets.set(assetReader, tileSet);
  return tileSet;
}
