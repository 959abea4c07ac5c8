import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppPressable } from "./AppPressable";
import { MenuItem } from "./MenuItem";
import { createStylesHook } from "./use-theme";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TRACK_BORDER_WIDTH = 1;
const SLIDE_DURATION_MS = 160;

interface SwitchMenuItemProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A menu row that is one switch. A native Switch in it would be a second, undersized control. */
export function SwitchMenuItem({
  title,
  subtitle,
  icon,
  isOn,
  onChange,
}: SwitchMenuItemProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <MenuItem title={title} subtitle={subtitle} icon={icon} style={styles.label} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.md },
  label: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH),
    padding: TRACK_PADDING,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: color.textTertiary,
    borderRadius: radius.pill,
    backgroundColor: color.surface,
  },
  activeTrack: { borderColor: color.primary, backgroundColor: color.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: color.textTertiary,
  },
  activeThumb: { backgroundColor: color.onPrimary },
}));
