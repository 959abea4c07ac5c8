import { darkTheme, lightTheme, type Theme } from "@/constants/theme";

function pickThemeColors({ color }: Theme) {
  return {
    text: color.textPrimary,
    textSecondary: color.textSecondary,
    pin: color.inverseSurface,
    onPin: color.onInverseSurface,
    selectedPin: color.primary,
    onSelectedPin: color.onPrimary,
    exit: color.signHighlight,
    onExit: color.onSignHighlight,
    onFacility: color.signText,
    /** The outline that separates a line or symbol from what lies under it. */
    casing: color.background,
  };
}

const lightColors = {
  ...pickThemeColors(lightTheme),
  land: "#F2F0EA",
  water: "#B9DBEA",
  districtBorder: "#DAD6CC",
  building: "#DAD5C8",
  road: "#FFFFFF",
  runway: "#CDCBC6",
  ringFill: "#FFFFFF66",
  ringStroke: "#B9B6AD",
  facility: "#3D5488",
  position: "#1A6FEB",
};

export type MapColors = typeof lightColors;

const darkColors: MapColors = {
  ...pickThemeColors(darkTheme),
  land: "#2B2F37",
  water: "#0D1D2C",
  districtBorder: "#3C414B",
  building: "#353A44",
  road: "#4A505C",
  runway: "#4E535E",
  ringFill: "#FFFFFF08",
  ringStroke: "#666C79",
  facility: "#4F69A6",
  position: "#5CA2FF",
};

export function getMapColors(theme: Theme): MapColors {
  return theme.isDark ? darkColors : lightColors;
}
