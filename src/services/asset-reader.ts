export type AssetName = "contentBundle" | "mapPage" | "mapTiles";

/** Reads the files that ship inside the app. */
export interface AssetReader {
  readText: (assetName: AssetName) => Promise<string>;
}
