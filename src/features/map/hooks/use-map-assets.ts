import { useEffect, useState } from "react";

import type { TileSet } from "@/features/map/lib/tile-set";
import { loadTileSet } from "@/features/map/usecases/load-tile-set";
import { useServices } from "@/services/services-context";

interface MapAssets {
  pageHtml: string;
  tileSet: TileSet;
}

/** Returns undefined while the page and the tiles load. `onFailure` must be a stable function. */
export function useMapAssets(onFailure: () => void): MapAssets | undefined {
  const { assetReader } = useServices();
  const [assets, setAssets] = useState<MapAssets>();

  useEffect(() => {
    Promise.all([assetReader.readText("mapPage"), loadTileSet(assetReader)]).then(
      ([pageHtml, tileSet]) => setAssets({ pageHtml, tileSet }),
      onFailure,
    );
  }, [assetReader, onFailure]);

  return assets;
}
