import type { ReactNode, Ref } from "react";
import { Platform, Text, type TextProps } from "react-native";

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
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  const { maxScale, ...variantStyle } = TEXT_VARIANTS[variant];
  // Android has no equivalent of `lineBreakStrategyIOS` and would break inside Korean words.
  const displayedText = Platform.OS === "android" ? insertWordJoiners(text) : text;

  return (
    <Text
      accessibilityLabel={displayedText === text ? undefined : text}
      accessibilityLanguage={isMostlyKorean(text) ? "ko" : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: theme.color[color], flexShrink: 1 }, style]}
      {...textProps}
    >
      {displayedText}
    </Text>
  );
}
