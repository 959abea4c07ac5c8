import type { Coordinate } from "@/features/content/schema";

import {
  createCenteredBox,
  crossesBox,
  getEnclosingBox,
  getSegments,
  type Box,
  type Segment,
  type Size,
} from "./pixel-geometry";
import { projectCoordinate } from "./projection";

/** The visible part of the world, in Web Mercator pixels at `zoom`. */
export interface Viewport extends Box {
  zoom: number;
}

interface FitOptions extends Size {
  padding: number;
  maxZoom: number;
}

/** Returns the box that encloses `coordinates`, in Web Mercator pixels at `zoom`. */
export function projectExtent(coordinates: Coordinate[], zoom: number): Box {
  return getEnclosingBox(coordinates.map((coordinate) => projectCoordinate(coordinate, zoom)));
}

export function fitViewport(coordinates: Coordinate[], options: FitOptions): Viewport {
  const extent = projectExtent(coordinates, 0);
  const scale = Math.min(
    (options.width - 2 * options.padding) / extent.width,
    (options.height - 2 * options.padding) / extent.height,
    2 ** options.maxZoom,
  );
  const center = {
    x: (extent.x + extent.width / 2) * scale,
    y: (extent.y + extent.height / 2) * scale,
  };
  return { ...createCenteredBox(center, options), zoom: Math.log2(scale) };
}

export function getVisibleSegments(path: Coordinate[], viewport: Viewport): Segment[] {
  const points = path.map((coordinate) => projectCoordinate(coordinate, viewport.zoom));
  return getSegments(points).filter((segment) => crossesBox(segment, viewport));
}
