import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TONE_COLORS, type Tone } from "@/constants/theme";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { createStylesHook, useTheme } from "./use-theme";

interface NoticeBannerProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A notice inside the content column. */
export function NoticeBanner({
  title,
  message,
  icon = TriangleAlert,
  tone = "warning",
}: NoticeBannerProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.banner, { backgroundColor: color[background] }]}
    >
      <View style={styles.icon}>
        <AppIcon icon={icon} color={foreground} />
      </View>
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="subheading" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground}>{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, space }) => ({
  banner: { flexDirection: "row", gap: 10, padding: space.md, borderRadius: radius.card },
  icon: { paddingTop: 2 },
  text: { flex: 1, gap: 2 },
}));
