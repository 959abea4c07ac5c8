import Color from "color";

import { BUTTON_COLORS } from "@/components/Button";
import { darkTheme, lightTheme, TONE_COLORS, type ColorToken } from "@/constants/theme";

const PAGE_TEXT_TOKENS: ColorToken[] = [
  "textPrimary",
  "textSecondary",
  "textTertiary",
  "primaryText",
  "successText",
  "warningText",
];

function buildPairs(background: ColorToken, foregrounds: ColorToken[]) {
  return foregrounds.map((foreground) => ({ background, foreground }));
}

const colorPairs = [
  ...Object.values(TONE_COLORS),
  ...Object.values(BUTTON_COLORS),
  ...buildPairs("background", PAGE_TEXT_TOKENS),
  ...buildPairs("surface", PAGE_TEXT_TOKENS),
  ...buildPairs("signBackground", ["signText", "signTextSecondary", "signHighlight"]),
  ...buildPairs("signHighlight", ["onSignHighlight"]),
  ...buildPairs("heroBackground", ["heroText", "heroTextSecondary", "heroAccent"]),
];

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s theme", (_name, { color }) => {
  it.each(colorPairs)(
    "gives $foreground on $background a contrast of 4.5",
    ({ background, foreground }) => {
      expect(Color(color[foreground]).contrast(Color(color[background]))).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
