import contentBundle from "@assets/generated/bundle.content";
import mapPage from "@assets/generated/map-page.content";
import mapTiles from "@assets/generated/map-tiles.content";

import type { AssetName } from "@/services/asset-reader";

export const ASSET_MODULES: Record<AssetName, number> = { contentBundle, mapPage, mapTiles };
