import contentBundle from "@assets/generated/bundle.content";

import type { AssetName } from "@/services/asset-reader";

export const ASSET_MODULES: Record<AssetName, number> = { contentBundle };
