import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { TONE_COLORS, type Tone } from "@/constants/theme";

import { IconLabel } from "./IconLabel";
import { createStylesHook, useTheme } from "./use-theme";

interface StatusBadgeProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export function StatusBadge({ icon, label, tone, style }: StatusBadgeProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <IconLabel
      icon={icon}
      label={label}
      color={foreground}
      style={[styles.badge, { backgroundColor: color[background] }, style]}
    />
  );
}

const useStyles = createStylesHook(({ radius, space }) => ({
  badge: { paddingHorizontal: space.xs, paddingVertical: 6, borderRadius: radius.badge },
}));
