import type { ReactNode, Ref } from "react";
import { PixelRatio, Platform, Text, type TextProps } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { insertWordJoiners, isMostlyKorean } from "@/lib/hangul";

import { useTheme } from "./use-theme";

interface AppTextProps extends TextProps {
  children: string;
  variant?: TextVariant;
  color?: ColorToken;
  ref?: Ref<Text>;
}

export function AppText({
  children: text,
  variant = "body",
  color = "textPrimary",
  allowFontScaling = true,
  maxFontSizeMultiplier = TEXT_VARIANTS[variant].maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  const { fontFamily, fontSize, lineHeight, letterSpacing } = TEXT_VARIANTS[variant];
  const fixedScale = allowFontScaling ? getFixedScale(maxFontSizeMultiplier) : 1;
  const variantStyle = {
    fontFamily,
    letterSpacing,
    fontSize: fontSize * (fixedScale ?? 1),
    lineHeight: lineHeight * (fixedScale ?? 1),
  };
  // Android has no equivalent of `lineBreakStrategyIOS` and would break inside Korean words.
  const displayedText = Platform.OS === "android" ? insertWordJoiners(text) : text;

  return (
    <Text
      accessibilityLabel={displayedText === text ? undefined : text}
      accessibilityLanguage={isMostlyKorean(text) ? "ko" : undefined}
      allowFontScaling={fixedScale === null}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[variantStyle, { color: theme.color[color], flexShrink: 1 }, style]}
      {...textProps}
    >
      {displayedText}
    </Text>
  );
}

/**
 * Returns the scale to apply in place of the system's, or null. Android caps only the font size at
 * `maxScale`, so the line height would keep growing and overflow a badge of fixed size.
 */
function getFixedScale(maxScale?: number | null): number | null {
  if (Platform.OS !== "android" || !maxScale) return null;
  return PixelRatio.getFontScale() > maxScale ? maxScale : null;
}
