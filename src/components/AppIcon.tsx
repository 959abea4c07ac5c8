import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/constants/theme";

import { useTheme } from "./use-theme";

export const ICON_STROKE_WIDTH = 1.9;

interface AppIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon: the text or control beside it carries the meaning. */
export function AppIcon({
  icon: Glyph,
  size = 20,
  color = "textPrimary",
}: AppIconProps): ReactNode {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={theme.color[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
