import type { MapColors } from "./map-colors";
import type { Point, Segment } from "./pixel-geometry";
import { convertMetersToPixels, projectCoordinate } from "./projection";
import { getFocusCoordinates, type MapScene } from "./scene";
import { getSceneStrokes, type Stroke } from "./scene-strokes";
import { fitViewport, getVisibleSegments, type Viewport } from "./viewport";

export const THUMBNAIL_SIZE = { width: 112, height: 72 };

const FIT_OPTIONS = { ...THUMBNAIL_SIZE, padding: 15, maxZoom: 15 };
const STROKE_SCALE = 0.55;

/** Positions are in pixels from the thumbnail's top left corner. */
export interface ThumbnailLayout {
  viewport: Viewport;
  rings: (Point & { radius: number })[];
  strokes: (Stroke & { pathData: string })[];
  pins: Point[];
}

export function layOutThumbnail(scene: MapScene, colors: MapColors): ThumbnailLayout {
  const viewport = fitViewport(getFocusCoordinates(scene), FIT_OPTIONS);
  const { zoom } = viewport;

  const rings = scene.rings.map(({ center, radiusMeters }) => ({
    ...getOffset(projectCoordinate(center, zoom), viewport),
    radius: convertMetersToPixels(radiusMeters, center.lat, zoom),
  }));
  // Behind a ride, the other lines would only be noise at this size.
  const simplifiedScene = scene.ride ? { ...scene, lines: [], runways: [] } : scene;
  const strokes = getSceneStrokes(simplifiedScene, zoom, colors).flatMap((stroke) => {
    const pathData = formatPathData(getVisibleSegments(stroke.path, viewport), viewport);
    return pathData ? { ...stroke, width: stroke.width * STROKE_SCALE, pathData } : [];
  });
  const pins = scene.pins.map((pin) => getOffset(projectCoordinate(pin, zoom), viewport));
  return { viewport, rings, strokes, pins };
}

function getOffset(point: Point, origin: Point): Point {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

/** Joins consecutive segments into one subpath, so that a dot pattern runs on across them. */
function formatPathData(segments: Segment[], origin: Point): string {
  function formatPoint(point: Point): string {
    const { x, y } = getOffset(point, origin);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return segments
    .map(([start, end], index) => {
      const isConnected = segments[index - 1]?.[1] === start;
      return `${isConnected ? "" : `M${formatPoint(start)}`}L${formatPoint(end)}`;
    })
    .join("");
}
