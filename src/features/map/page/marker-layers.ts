import { divIcon, marker as createMarker, type DivIcon, type Layer } from "leaflet";

import { getControlBoxes } from "@/features/map/lib/control-layout";
import type { MapColors } from "@/features/map/lib/map-colors";
import type { MapMarker } from "@/features/map/lib/marker";
import {
  placeLabels,
  placeSymbols,
  type LayoutOptions,
  type PlacedLabel,
} from "@/features/map/lib/marker-layout";
import type { PageContent } from "@/features/map/lib/page-messages";
import { projectCoordinate } from "@/features/map/lib/projection";
import { getSymbolStyle, type MapSymbol } from "@/features/map/lib/symbols";
import type { Viewport } from "@/features/map/lib/viewport";

import { postEvent } from "./bridge";
import { createLabelElement, createSymbolElement, measureLabel } from "./marker-elements";
import type { PageState } from "./page-state";

const TOUCH_TARGET_SIZE = 48;
/** Leaflet adds a marker's y position in pixels, so the offsets lie far apart. */
const Z_OFFSETS = { label: 10_000, pin: 20_000, selectedPin: 30_000, position: 40_000 };

/** Returns the symbols and labels that fit in `viewport`. */
export function createMarkerLayers(
  { scene, markers, colors }: PageContent,
  { position, selectedPinIndex }: PageState,
  viewport: Viewport,
): Layer[] {
  const options: LayoutOptions = {
    scene,
    viewport,
    controlBoxes: getControlBoxes(viewport),
    measureSymbol: (symbol) => getSymbolStyle(symbol, colors),
    measureLabel,
  };
  const positionMarkers: MapMarker[] = position
    ? [{ coordinate: position, symbol: { kind: "position" } }]
    : [];
  const symbols = placeSymbols([...markers, ...positionMarkers], options);

  return [
    ...symbols.map(({ marker }) => createSymbolLayer(marker, selectedPinIndex, colors)),
    ...placeLabels(symbols, options).map((label) => createLabelLayer(label, viewport.zoom)),
  ];
}

function createSymbolLayer(
  { coordinate, symbol }: MapMarker,
  selectedPinIndex: number | undefined,
  colors: MapColors,
): Layer {
  if (symbol.kind !== "pin") {
    return createMarker(coordinate, {
      icon: createSymbolIcon(symbol, colors),
      zIndexOffset: symbol.kind === "position" ? Z_OFFSETS.position : 0,
      interactive: false,
      keyboard: false,
    });
  }

  const isSelected = symbol.pinIndex === selectedPinIndex;
  return createMarker(coordinate, {
    icon: createSymbolIcon({ ...symbol, isSelected }, colors),
    zIndexOffset: isSelected ? Z_OFFSETS.selectedPin : Z_OFFSETS.pin,
    keyboard: false,
  }).on("click", () => postEvent({ type: "pinPressed", pinIndex: symbol.pinIndex }));
}

function createSymbolIcon(symbol: MapSymbol, colors: MapColors): DivIcon {
  return divIcon({
    html: createSymbolElement(getSymbolStyle(symbol, colors)),
    className: `marker marker-${symbol.kind}`,
    iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE],
  });
}

function createLabelLayer({ marker, label, box }: PlacedLabel, zoom: number): Layer {
  const anchor = projectCoordinate(marker.coordinate, zoom);
  const icon = divIcon({
    html: createLabelElement(label),
    className: "",
    iconSize: [box.width, box.height],
    iconAnchor: [Math.round(anchor.x - box.x), Math.round(anchor.y - box.y)],
  });
  return createMarker(marker.coordinate, {
    icon,
    zIndexOffset: Z_OFFSETS.label,
    interactive: false,
    keyboard: false,
  });
}
