import { useLayoutEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const SLIDE_DISTANCE = 40;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface StepTransitionProps {
  stepIndex: number;
  children: ReactNode;
}

/** Slides its children in from the side of travel, and remounts them to reset their scroll offset. */
export function StepTransition({ stepIndex, children }: StepTransitionProps): ReactNode {
  const previousIndex = useRef(stepIndex);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    offset.set(Math.sign(stepIndex - previousIndex.current) * SLIDE_DISTANCE);
    offset.set(withTiming(0, SLIDE_TIMING));
    previousIndex.current = stepIndex;
  }, [offset, stepIndex]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.fill, animatedStyle]}>
        <View key={stepIndex} style={styles.fill}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
});
