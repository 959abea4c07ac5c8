import {
  control,
  latLngBounds,
  map as createLeafletMap,
  type FitBoundsOptions,
  type Map as LeafletMap,
} from "leaflet";

import type { Coordinate } from "@/features/content/schema";
import { FIT_PADDING } from "@/features/map/lib/control-layout";
import type { Viewport } from "@/features/map/lib/viewport";

/** South Korea, with enough sea around it to center any coast. */
const PAN_LIMITS = latLngBounds([31.5, 123], [40.5, 133]);

const MIN_ZOOM = 5;
const MAX_ZOOM = 19;
/** The 200 m ring then spans the width of a phone. */
const MAX_FIT_ZOOM = 16.75;
/** The largest share of the map's width or height that the padding of one edge takes. */
const MAX_PADDING_RATIO = 0.35;

export function createMap(elementId: string): LeafletMap {
  const isAnimated = !window.matchMedia("(prefers-reduced-motion: reduce)").matches;
  const map = createLeafletMap(elementId, {
    center: PAN_LIMITS.getCenter(),
    zoom: MIN_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    maxBoundsViscosity: 1,
    zoomAnimation: isAnimated,
    inertia: isAnimated,
    // The app draws these natively, where they follow the system text size.
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    // observeSize replaces it: a window fires no `resize` event for its first layout.
    trackResize: false,
  });
  control.scale({ position: "topleft", imperial: false, maxWidth: 68 }).addTo(map);
  return map;
}

export function observeSize(map: LeafletMap, onResize: () => void): void {
  const observer = new ResizeObserver(() => {
    map.invalidateSize();
    onResize();
  });
  observer.observe(map.getContainer());
}

/** Returns a function that zooms by a delta. Leaflet alone would drop one made mid-animation. */
export function createZoomQueue(map: LeafletMap): (zoomDelta: number) => void {
  let targetZoom: number | undefined;
  map.on("moveend", () => {
    if (targetZoom === map.getZoom()) targetZoom = undefined;
    if (targetZoom !== undefined) map.setZoom(targetZoom);
  });

  return (zoomDelta) => {
    targetZoom = Math.min(Math.max((targetZoom ?? map.getZoom()) + zoomDelta, MIN_ZOOM), MAX_ZOOM);
    map.setZoom(targetZoom);
  };
}

export function fitView(map: LeafletMap, coordinates: Coordinate[]): void {
  if (coordinates.length === 0 || !hasSize(map)) return;

  const options = { ...getPadding(map), maxZoom: MAX_FIT_ZOOM, animate: false };
  // `fitBounds` stops a running pan. With limits set, Leaflet would react by starting another one,
  // which would continue after the fit and shift the view.
  map.setMaxBounds(undefined);
  map.fitBounds(latLngBounds(coordinates), options);
  map.setMaxBounds(PAN_LIMITS);
}

export function revealCoordinate(map: LeafletMap, coordinate: Coordinate): void {
  if (!hasSize(map)) return;

  map.panInside(coordinate, { ...getPadding(map), animate: map.options.zoomAnimation });
}

export function getViewport(map: LeafletMap): Viewport {
  const { x, y } = map.getPixelBounds().getTopLeft();
  const { x: width, y: height } = map.getSize();
  return { x, y, width, height, zoom: map.getZoom() };
}

/** A web view has no size until its first layout. */
function hasSize(map: LeafletMap): boolean {
  const { x: width, y: height } = map.getSize();
  return width > 0 && height > 0;
}

function getPadding(map: LeafletMap): FitBoundsOptions {
  const limit = map.getSize().multiplyBy(MAX_PADDING_RATIO);
  const side = Math.min(FIT_PADDING.side, limit.x);
  return {
    paddingTopLeft: [side, Math.min(FIT_PADDING.top, limit.y)],
    paddingBottomRight: [side, Math.min(FIT_PADDING.bottom, limit.y)],
  };
}
