import type { Coordinate } from "@/features/content/schema";

import type { MapColors } from "./map-colors";
import { overlapsBox, scaleBox, type Point, type Segment } from "./pixel-geometry";
import { convertMetersToPixels, projectCoordinate } from "./projection";
import { getFocusCoordinates, type MapScene } from "./scene";
import { getSceneStrokes, type Stroke } from "./scene-strokes";
import { fitViewport, getVisibleSegments, type Viewport } from "./viewport";

export const THUMBNAIL_SIZE = { width: 112, height: 72 };

const FIT_OPTIONS = { ...THUMBNAIL_SIZE, padding: 15, maxZoom: 15 };
const STROKE_SCALE = 0.55;

/** Positions are in pixels from the thumbnail's top left corner. */
interface ThumbnailLayout {
  viewport: Viewport;
  rings: (Point & { radius: number })[];
  strokes: (Stroke & { pathData: string })[];
  /** A ride need not have a pin at both of its ends. */
  rideEnds: Point[];
  pins: Point[];
}

export function layOutThumbnail(scene: MapScene, colors: MapColors): ThumbnailLayout {
  const viewport = fitViewport(getFocusCoordinates(scene), FIT_OPTIONS);
  const { zoom } = viewport;
  const getPoint = (coordinate: Coordinate) =>
    getOffset(projectCoordinate(coordinate, zoom), viewport);

  const rings = scene.rings.map(({ center, radiusMeters }) => ({
    ...getPoint(center),
    radius: convertMetersToPixels(radiusMeters, center.lat, zoom),
  }));
  const strokes = getSceneStrokes(simplifyScene(scene, viewport), zoom, colors).flatMap(
    (stroke) => {
      const pathData = formatPathData(getVisibleSegments(stroke.path, viewport), viewport);
      return pathData ? { ...stroke, width: stroke.width * STROKE_SCALE, pathData } : [];
    },
  );
  const ridePath = scene.ride?.path ?? [];
  const rideEnds = [...ridePath.slice(0, 1), ...ridePath.slice(-1)].map(getPoint);
  return { viewport, rings, strokes, rideEnds, pins: scene.pins.map(getPoint) };
}

function simplifyScene(scene: MapScene, viewport: Viewport): MapScene {
  // Behind a ride, the other lines would only be noise at this size.
  if (scene.ride) return { ...scene, lines: [], runways: [] };

  const visibleExtent = scaleBox(viewport, 2 ** -viewport.zoom);
  return {
    ...scene,
    lines: scene.lines.filter(({ extent }) => overlapsBox(extent, visibleExtent)),
  };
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
