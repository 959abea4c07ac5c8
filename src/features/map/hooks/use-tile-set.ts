import { useEffect, useState } from "react";

import type { TileSet } from "@/features/map/lib/tile-set";
import { getCachedTileSet, loadTileSet } from "@/features/map/usecases/load-tile-set";
import { useServices } from "@/services/services-context";

/** Undefined while the tiles load or if they fail to. Once cached they cost no second render. */
export function useTileSet(): TileSet | undefined {
  const { assetReader } = useServices();
  const [tileSet, setTileSet] = useState(() => getCachedTileSet(assetReader));

  useEffect(() => {
    if (!tileSet) loadTileSet(assetReader).then(setTileSet, () => undefined);
  }, [assetReader, tileSet]);

  return tileSet;
}
