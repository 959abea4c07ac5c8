import type { AssetName, AssetReader } from "@/services/asset-reader";

/** Rejects for an asset that `texts` lacks. */
export function createFakeAssetReader(texts: Partial<Record<AssetName, string>>): AssetReader {
  return {
    async readText(assetName) {
      const text = texts[assetName];
      if (text === undefined) throw new Error(`no fake text for asset "${assetName}"`);
      return text;
    },
  };
}
