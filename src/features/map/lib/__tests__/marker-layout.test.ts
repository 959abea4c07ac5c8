import * as fc from "fast-check";

import type { MapMarker } from "@/features/map/lib/marker";
import { placeLabels, placeSymbols, type LayoutOptions } from "@/features/map/lib/marker-layout";
import { overlapsBox } from "@/features/map/lib/pixel-geometry";
import { offsetNorth } from "@/features/map/lib/projection";
import { fitViewport } from "@/features/map/lib/viewport";
import { buildMapScene, CENTRAL } from "@dev/factories/map";

const OPTIONS: LayoutOptions = {
  scene: buildMapScene(CENTRAL),
  viewport: fitViewport([CENTRAL], { width: 400, height: 600, padding: 0, maxZoom: 17 }),
  controlBoxes: [],
  measureSymbol: () => ({ width: 20, height: 20 }),
  measureLabel: () => ({ width: 80, height: 30 }),
};

function buildMarker(
  title: string,
  metersNorth: number,
  overrides?: Partial<MapMarker>,
): MapMarker {
  return {
    coordinate: offsetNorth(CENTRAL, metersNorth),
    symbol: { kind: "station" },
    label: { title, emphasis: "medium" },
    ...overrides,
  };
}

describe("placeSymbols", () => {
  it("keeps the earlier of two symbols that collide", () => {
    const markers = [buildMarker("First", 0), buildMarker("Second", 5)];

    expect(placeSymbols(markers, OPTIONS)).toMatchObject([{ marker: markers[0] }]);
  });

  it("keeps a pin that collides", () => {
    const pin = buildMarker("Pin", 5, { symbol: { kind: "pin", pinIndex: 0 } });

    expect(placeSymbols([buildMarker("Station", 0), pin], OPTIONS)).toHaveLength(2);
  });

  it("omits a symbol below its minZoom", () => {
    expect(placeSymbols([buildMarker("Exit", 0, { minZoom: 18 })], OPTIONS)).toEqual([]);
  });

  it("omits a symbol outside the viewport", () => {
    expect(placeSymbols([buildMarker("Distant", 5000)], OPTIONS)).toEqual([]);
  });
});

describe("placeLabels", () => {
  it("names an interchange once", () => {
    const symbols = placeSymbols([buildMarker("Central", 0), buildMarker("Central", 150)], OPTIONS);

    expect(placeLabels(symbols, OPTIONS)).toHaveLength(1);
  });

  it("never overlaps a label with a symbol or another label", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -200, max: 200 })), (offsets) => {
        const markers = offsets.map((offset, index) => buildMarker(`Station ${index}`, offset));
        const symbols = placeSymbols(markers, OPTIONS);
        const labels = placeLabels(symbols, OPTIONS);

        return labels.every((label) =>
          [...symbols, ...labels].every(
            (other) => other === label || !overlapsBox(label.box, other.box),
          ),
        );
      }),
    );
  });
});
