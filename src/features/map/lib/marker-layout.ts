import { findLabelBox } from "./label-box";
import type { MapMarker, MarkerLabel } from "./marker";
import { createCenteredBox, overlapsBox, type Box, type Size } from "./pixel-geometry";
import { projectCoordinate } from "./projection";
import type { MapScene } from "./scene";
import type { MapSymbol } from "./symbols";
import { getVisibleSegments, type Viewport } from "./viewport";

/** A pin's label may move past the exits that surround it; any other stays beside its symbol. */
const LABEL_GAPS = { high: [2, 12, 24, 36], medium: [2], low: [2] };
const ALWAYS_VISIBLE_KINDS: MapSymbol["kind"][] = ["pin", "position"];
const COVERABLE_KINDS: MapSymbol["kind"][] = ["stationDot", "labelAnchor"];
const LABEL_MARGIN = 6;

export interface LayoutOptions {
  scene: MapScene;
  viewport: Viewport;
  /** The parts of `viewport` that controls cover. */
  controlBoxes: Box[];
  measureSymbol: (symbol: MapSymbol) => Size;
  measureLabel: (label: MarkerLabel) => Size;
}

interface PlacedSymbol {
  marker: MapMarker;
  box: Box;
}

export interface PlacedLabel extends PlacedSymbol {
  label: MarkerLabel;
}

/** Returns the markers in view, without those that a control or an earlier marker covers. */
export function placeSymbols(markers: MapMarker[], options: LayoutOptions): PlacedSymbol[] {
  const { viewport, controlBoxes, measureSymbol } = options;
  const obstacles = [...controlBoxes];
  const symbols: PlacedSymbol[] = [];

  for (const marker of markers) {
    const { coordinate, symbol, minZoom = 0, maxZoom = Infinity } = marker;
    if (viewport.zoom < minZoom || viewport.zoom >= maxZoom) continue;

    const center = projectCoordinate(coordinate, viewport.zoom);
    const box = createCenteredBox(center, measureSymbol(symbol));
    if (!overlapsBox(viewport, box)) continue;

    // Symbols may overlap at their edges, as long as the middle of each stays legible.
    const core = createCenteredBox(center, { width: box.width / 2, height: box.height / 2 });
    const isCovered = obstacles.some((obstacle) => overlapsBox(obstacle, core));
    if (isCovered && !ALWAYS_VISIBLE_KINDS.includes(symbol.kind)) continue;
    obstacles.push(box);
    symbols.push({ marker, box });
  }
  return symbols;
}

/** Returns the labels that fit. Equal titles, as at an interchange, are displayed once. */
export function placeLabels(symbols: PlacedSymbol[], options: LayoutOptions): PlacedLabel[] {
  const { scene, viewport, controlBoxes, measureLabel } = options;
  const solidSymbols = symbols.filter(
    ({ marker }) => !COVERABLE_KINDS.includes(marker.symbol.kind),
  );
  const constraints = {
    labelArea: {
      ...viewport,
      x: viewport.x + LABEL_MARGIN,
      width: viewport.width - 2 * LABEL_MARGIN,
    },
    obstacles: [...controlBoxes, ...solidSymbols.map(({ box }) => box)],
    rideSegments: getVisibleSegments(scene.ride?.path ?? [], viewport),
    lineSegments: scene.lines.flatMap(({ path }) => getVisibleSegments(path, viewport)),
  };
  const labelsByTitle = new Map<string, PlacedLabel>();

  for (const { marker, box: symbolBox } of symbols) {
    const { label } = marker;
    if (!label || viewport.zoom < (label.minZoom ?? 0) || labelsByTitle.has(label.title)) continue;

    const box = findLabelBox(
      symbolBox,
      measureLabel(label),
      LABEL_GAPS[label.emphasis],
      constraints,
    );
    if (!box) continue;
    constraints.obstacles.push(box);
    labelsByTitle.set(label.title, { marker, label, box });
  }
  return [...labelsByTitle.values()];
}
