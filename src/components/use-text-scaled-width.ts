import { useSyncExternalStore } from "react";

import { useServices } from "@/services/services-context";

/** Beyond this scale a cell would be wider than a small phone. */
const MAX_SCALE = 2;

/** Scales a grid cell's minimum width with the text size, so that the grid wraps before words do. */
export function useTextScaledWidth(width: number): number {
  const { subscribe, getFontScale } = useServices().textSize;

  return width * Math.min(useSyncExternalStore(subscribe, getFontScale), MAX_SCALE);
}
