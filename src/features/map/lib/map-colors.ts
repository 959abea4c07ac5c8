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
  building: "#E3DFD5",
  road: "#FFFFFF",
  runway: "#CDCBC6",
  ringFill: "#FFFFFF52",
  ringStroke: "#B9B6AD",
  facility: "#3D5488",
  position: "#1A6FEB",
};

export type MapColors = typeof lightColors;

const darkColors: MapColors = {
  ...pickThemeColors(darkTheme),
  land: "#24272E",
  water: "#0F2233",
  districtBorder: "#353A43",
  building: "#2E323B",
  road: "#434954",
  runway: "#474C56",
  ringFill: "#FFFFFF08",
  ringStroke: "#5A606C",
  facility: "#4F69A6",
  position: "#5CA2FF",
};

export function getMapColors(theme: Theme): MapColors {
  return theme.isDark ? darkColors : lightColors;
}
