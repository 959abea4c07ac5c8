import { Asset } from "expo-asset";

import type { AssetName, AssetReader } from "@/services/asset-reader";
import { ASSET_MODULES } from "@/services/device/asset-modules";

async function fetchAsset(assetName: AssetName): Promise<string> {
  const response = await fetch(Asset.fromModule(ASSET_MODULES[assetName]).uri);
  return response.text();
}

/** Fetches every asset at once, so that they stay available offline, as they do on a phone. */
export function createPrefetchedAssetReader(): AssetReader {
  const texts: Record<AssetName, Promise<string>> = {
    contentBundle: fetchAsset("contentBundle"),
    mapPage: fetchAsset("mapPage"),
    mapTiles: fetchAsset("mapTiles"),
  };
  return { readText: (assetName) => texts[assetName] };
}
