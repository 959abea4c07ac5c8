import { circle, polyline, type Layer } from "leaflet";

import type { PageContent } from "@/features/map/lib/page-messages";
import { getDotPattern, getSceneStrokes } from "@/features/map/lib/scene-strokes";

import type { PageState } from "./page-state";

/** Returns the distance rings, the strokes and the position's accuracy circle, from the bottom up. */
export function createShapeLayers(
  { scene, colors }: PageContent,
  { position }: PageState,
  zoom: number,
): Layer[] {
  const rings = scene.rings.map(({ center, radiusMeters }) =>
    circle(center, {
      radius: radiusMeters,
      color: colors.ringStroke,
      weight: 1,
      dashArray: [3, 5],
      fillColor: colors.ringFill,
      // The fills add up toward the center, and must not hide the streets there.
      fillOpacity: 1 / scene.rings.length,
      interactive: false,
    }),
  );
  const strokes = getSceneStrokes(scene, zoom, colors).map((stroke) =>
    polyline(stroke.path, {
      color: stroke.color,
      weight: stroke.width,
      opacity: stroke.opacity ?? 1,
      dashArray: stroke.isDotted ? getDotPattern(stroke.width) : undefined,
      smoothFactor: 0,
      interactive: false,
    }),
  );
  if (!position?.accuracyMeters) return [...rings, ...strokes];

  const accuracyCircle = circle(position, {
    radius: position.accuracyMeters,
    className: "position-accuracy",
    color: colors.position,
    weight: 1,
    opacity: 0.5,
    fillOpacity: 0.14,
    interactive: false,
  });
  return [...rings, ...strokes, accuracyCircle];
}
