import Color from "color";

import { lightTheme } from "@/constants/theme";
import type { TransitLine } from "@/features/content/schema";

const LIGHT_TEXT = lightTheme.color.onInverseSurface;
const DARK_TEXT = lightTheme.color.textPrimary;
const MIN_CONTRAST = 4.5;
const DARKEN_RATIO = 0.05;

export interface LineColors {
  background: string;
  foreground: string;
}

/**
 * Returns badge colors with a contrast of at least 4.5:1. Travelers match a subway line by its
 * color, so it takes dark text where that keeps the official fill; other fills darken under white.
 */
export function getLineColors(line: Pick<TransitLine, "color" | "mode">): LineColors {
  let fill = Color(line.color);
  if (line.mode === "subway" && fill.contrast(Color(DARK_TEXT)) >= MIN_CONTRAST) {
    return { background: line.color, foreground: DARK_TEXT };
  }
  while (fill.contrast(Color(LIGHT_TEXT)) < MIN_CONTRAST) {
    fill = Color(fill.darken(DARKEN_RATIO).hex());
  }
  return { background: fill.hex(), foreground: LIGHT_TEXT };
}
