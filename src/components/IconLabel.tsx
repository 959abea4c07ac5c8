import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { ColorToken } from "@/constants/theme";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
  variant?: "caption" | "captionStrong";
  style?: StyleProp<ViewStyle>;
}

/** A caption with a small icon before it. */
export function IconLabel({
  icon,
  label,
  color = "textSecondary",
  variant = "captionStrong",
  style,
}: IconLabelProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppIcon icon={icon} size={16} color={color} />
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 6 },
});
