import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { lightTheme } from "@/constants/theme";
import type { TransitLine } from "@/features/content/schema";

extend([a11yPlugin]);

const LIGHT_TEXT = lightTheme.color.onInverseSurface;
const DARK_TEXT = lightTheme.color.textPrimary;
const DARKEN_STEP = 0.02;

export interface LineColors {
  background: string;
  foreground: string;
}

/**
 * Returns badge colors with a contrast of at least 4.5:1. Travelers match a subway line by its
 * color, so it takes dark text where that keeps the official fill; other fills darken under white.
 */
export function getLineColors(line: Pick<TransitLine, "color" | "mode">): LineColors {
  let fill = colord(line.color);
  if (line.mode === "subway" && fill.isReadable(DARK_TEXT)) {
    return { background: line.color, foreground: DARK_TEXT };
  }
  while (!fill.isReadable(LIGHT_TEXT)) fill = colord(fill.darken(DARKEN_STEP).toHex());
  return { background: fill.toHex(), foreground: LIGHT_TEXT };
}
