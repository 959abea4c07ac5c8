import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppPressable } from "./AppPressable";
import { createStylesHook } from "./use-theme";

interface CardProps extends ViewProps {
  variant?: "outlined" | "filled";
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ variant = "outlined", onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress) return <AppPressable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.card },
  outlined: { borderWidth: 1, borderColor: color.border },
  filled: { backgroundColor: color.surface },
}));
