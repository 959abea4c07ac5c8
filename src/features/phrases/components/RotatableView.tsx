import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStylesHook } from "@/components/use-theme";
import { useMeasuredSize } from "@/features/phrases/hooks/use-measured-size";
import type { BoxSize } from "@/features/phrases/lib/text-layout";

interface RotatableViewProps {
  isRotated: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Rotates by a transform, because tablets may ignore a request to change the screen orientation. */
export function RotatableView({ isRotated, style, children }: RotatableViewProps): ReactNode {
  const styles = useStyles();
  const [frame, measureFrame] = useMeasuredSize();

  return (
    <View onLayout={measureFrame} style={[styles.fill, style]}>
      <View
        testID="rotatable-content"
        style={[styles.content, isRotated ? getRotatedStyle(frame) : styles.fill]}
      >
        {children}
      </View>
    </View>
  );
}

function getRotatedStyle({ width, height }: BoxSize): ViewStyle {
  return {
    position: "absolute",
    left: (width - height) / 2,
    top: (height - width) / 2,
    width: height,
    height: width,
    transform: [{ rotate: "90deg" }],
  };
}

const useStyles = createStylesHook(({ space }) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
