/** One family per weight: Android does not select a custom font file by `fontWeight`. */
export const FONT_FAMILY = {
  medium: "Pretendard-Medium",
  bold: "Pretendard-Bold",
  extraBold: "Pretendard-ExtraBold",
};

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** Caps the system text scale, for text that is already large or sits in a fixed bar. */
  maxScale?: number;
}

const { medium, bold, extraBold } = FONT_FAMILY;

const variants = {
  instruction: {
    fontFamily: extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.9,
    maxScale: 1.3,
  },
  title: {
    fontFamily: extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.8,
    maxScale: 1.4,
  },
  heading: {
    fontFamily: extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.5,
    maxScale: 1.7,
  },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  bodyLarge: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: extraBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
  controlLarge: { fontFamily: bold, fontSize: 17, lineHeight: 22, maxScale: 1.3 },
  control: { fontFamily: bold, fontSize: 15, lineHeight: 20, maxScale: 1.3 },
  controlSmall: { fontFamily: bold, fontSize: 13, lineHeight: 16, maxScale: 1.3 },
};

export type TextVariant = keyof typeof variants;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = variants;
