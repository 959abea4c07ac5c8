import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { ColorToken } from "@/constants/theme";

import { createStylesHook, useTheme } from "./use-theme";

const FILL_DURATION_MS = 220;

interface ProgressBarProps {
  filledCount: number;
  segmentCount: number;
  trackColor?: ColorToken;
}

/** Decorative: the "Step n of m" text beside it gives the same value to screen readers. */
export function ProgressBar({
  filledCount,
  segmentCount,
  trackColor = "border",
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();

  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: color[trackColor] }]}>
          <SegmentFill isFilled={index < filledCount} />
        </View>
      ))}
    </View>
  );
}

function SegmentFill({ isFilled }: { isFilled: boolean }): ReactNode {
  const styles = useStyles();
  // `withTiming` jumps to its target when the system asks for reduced motion.
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: FILL_DURATION_MS }) }],
  }));

  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

const useStyles = createStylesHook(({ color, space }) => ({
  bar: { flexDirection: "row", gap: space.xxs },
  segment: { flex: 1, height: 4, borderRadius: 2, overflow: "hidden" },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: color.primary },
}));
