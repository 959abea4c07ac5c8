import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { AssetReader } from "@/services/asset-reader";

import { ASSET_MODULES } from "./asset-modules";

export const assetReader: AssetReader = {
  async readText(assetName) {
    // In a release build this resolves a file inside the app and makes no network request.
    const { localUri } = await Asset.fromModule(ASSET_MODULES[assetName]).downloadAsync();
    if (localUri === null) throw new Error(`asset "${assetName}" has no localUri`);
    return new File(localUri).text();
  },
};
