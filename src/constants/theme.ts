const sharedColors = {
  primary: "#E0243F",
  onPrimary: "#FFFFFF",
  signBackground: "#14274E",
  signText: "#FFFFFF",
  signTextSecondary: "#C9D0DE",
  signHighlight: "#FFD21E",
  onSignHighlight: "#17181C",
  heroBackground: "#22252B",
  heroText: "#FFFFFF",
  heroTextSecondary: "#C9CCD3",
  heroAccent: "#FF8A99",
  heroTrack: "#454951",
};

const lightColors = {
  ...sharedColors,
  background: "#FFFFFF",
  surface: "#F6F6F8",
  border: "#E6E7EB",
  textPrimary: "#17181C",
  textSecondary: "#5C5F66",
  textTertiary: "#6B6E76",
  primaryText: "#C91D38",
  primaryContainer: "#FFEDEF",
  successText: "#0B7A3E",
  successContainer: "#E7F6EC",
  warningText: "#8A5300",
  warningContainer: "#FFF3DC",
  inverseSurface: "#17181C",
  onInverseSurface: "#FFFFFF",
};

type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...sharedColors,
  background: "#131519",
  surface: "#1D2026",
  border: "#2D3138",
  textPrimary: "#F3F4F6",
  textSecondary: "#A9AEB8",
  textTertiary: "#9096A1",
  primaryText: "#FF8A99",
  primaryContainer: "#3A1D24",
  successText: "#74DB98",
  successContainer: "#15301F",
  warningText: "#FFC870",
  warningContainer: "#382A10",
  inverseSurface: "#F3F4F6",
  onInverseSurface: "#17181C",
};

export interface ColorPair {
  background: ColorToken;
  foreground: ColorToken;
}

export const TONE_COLORS = {
  neutral: { background: "surface", foreground: "textPrimary" },
  success: { background: "successContainer", foreground: "successText" },
  warning: { background: "warningContainer", foreground: "warningText" },
  danger: { background: "primaryContainer", foreground: "primaryText" },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONE_COLORS;

const dimensions = {
  space: { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, gutter: 20 },
  radius: { badge: 8, button: 12, card: 16, sheet: 24, pill: 999 },
  size: { touchTarget: 48, mainButton: 56, maxContentWidth: 640 },
};

export const lightTheme = { isDark: false, color: lightColors, ...dimensions };
export const darkTheme = { isDark: true, color: darkColors, ...dimensions };

export type Theme = typeof lightTheme;
