import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import { useTileSet } from "@/features/map/hooks/use-tile-set";
import type { MapColors } from "@/features/map/lib/map-colors";
import { getTilePaints } from "@/features/map/lib/tile-paints";
import { findViewportTiles, getTileKey, getTileTransform } from "@/features/map/lib/tile-set";
import type { Viewport } from "@/features/map/lib/viewport";

interface ThumbnailTilesProps {
  viewport: Viewport;
  colors: MapColors;
}

export function ThumbnailTiles({ viewport, colors }: ThumbnailTilesProps): ReactNode {
  const tileSet = useTileSet();
  if (!tileSet) return null;

  const borderlessColors = { ...colors, districtBorder: colors.land };
  return (
    <>
      <Rect width={viewport.width} height={viewport.height} fill={colors.water} />
      {findViewportTiles(tileSet, viewport).flatMap(({ address, layers }) => {
        const { x, y, scale } = getTileTransform(address, viewport);
        return getTilePaints(layers, viewport.zoom, borderlessColors).map((paint) => (
          <Path
            key={`${getTileKey(address)}/${paint.layerName}`}
            d={paint.pathData}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={paint.fill ?? "none"}
            stroke={paint.stroke?.color}
            strokeWidth={paint.stroke && paint.stroke.width / scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ));
      })}
    </>
  );
}
