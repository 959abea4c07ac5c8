import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { TONE_COLORS, type Tone } from "@/constants/theme";

import { AppIcon } from "./AppIcon";
import { useTheme } from "./use-theme";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = "neutral", size = 40, style }: IconTileProps): ReactNode {
  const { color } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: color[background] }, style]}>
      <AppIcon icon={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
