export type AssetName = "contentBundle";

/** Reads the files that ship inside the app. */
export interface AssetReader {
  readText: (assetName: AssetName) => Promise<string>;
}
