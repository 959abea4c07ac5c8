import type { MapMarker } from "./marker";
import { measureDistance } from "./projection";
import type { MapScene } from "./scene";
import type { MapSymbol } from "./symbols";

const LEGEND_KEYS = ["exit", "elevator", "busStop", "approximate"] as const;

type LegendKey = (typeof LEGEND_KEYS)[number];

export interface LegendEntry {
  key: LegendKey | "position";
  symbol: MapSymbol;
}

/** Returns one sample of each kind of symbol inside the outer ring. A ride has none. */
export function getLegendEntries(scene: MapScene, markers: MapMarker[]): LegendEntry[] {
  const outerRing = scene.rings[scene.rings.length - 1];
  if (!outerRing) return [];

  return LEGEND_KEYS.flatMap((key) => {
    const sample = markers.find(
      ({ symbol, coordinate }) =>
        getLegendKey(symbol) === key &&
        measureDistance(outerRing.center, coordinate) <= outerRing.radiusMeters,
    );
    return sample ? { key, symbol: sample.symbol } : [];
  });
}

function getLegendKey(symbol: MapSymbol): string {
  return "isApproximate" in symbol && symbol.isApproximate ? "approximate" : symbol.kind;
}
