import type { MapColors } from "./map-colors";
import { convertMetersToPixels } from "./projection";
import { TILE_LAYER_NAMES, type TileLayerName, type TileLayers } from "./tile-set";

/** Beyond it the river band is visibly inexact, and a district border would read as a street. */
const MAX_OVERVIEW_ZOOM = 13;
const MIN_BORDER_ZOOM = 9;
const SEOUL_LATITUDE = 37.5;

interface PaintStyle {
  fill?: string;
  stroke?: { color: string; width: number };
}

interface TilePaint extends PaintStyle {
  layerName: TileLayerName;
  pathData: string;
}

/** Returns what to draw for a tile at `zoom`, from the bottom up. Widths are in pixels. */
export function getTilePaints(layers: TileLayers, zoom: number, colors: MapColors): TilePaint[] {
  const isOverview = zoom <= MAX_OVERVIEW_ZOOM;
  const hasBorders = isOverview && zoom >= MIN_BORDER_ZOOM;
  const createBand = (color: string, widthMeters: number): PaintStyle => ({
    stroke: { color, width: convertMetersToPixels(widthMeters, SEOUL_LATITUDE, zoom) },
  });

  const styles: Record<TileLayerName, PaintStyle | undefined> = {
    // The stroke also closes the gaps that simplification leaves between districts.
    land: {
      fill: colors.land,
      stroke: hasBorders
        ? { color: colors.districtBorder, width: 0.8 }
        : { color: colors.land, width: 1.2 },
    },
    river: isOverview ? createBand(colors.water, 400) : undefined,
    water: { fill: colors.water },
    building: { fill: colors.building },
    footpath: createBand(colors.road, 1.5),
    road: createBand(colors.road, 5),
    majorRoad: createBand(colors.road, 13),
  };

  return TILE_LAYER_NAMES.flatMap((layerName) => {
    const pathData = layers[layerName];
    const style = styles[layerName];
    return pathData && style ? { layerName, pathData, ...style } : [];
  });
}
