import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "./use-theme";

export const HANDLE_HEIGHT = 18;

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();

  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: color.border,
    backgroundColor: color.background,
  },
  handle: { alignItems: "center", height: HANDLE_HEIGHT, paddingTop: 10 },
  indicator: { width: 40, height: 4, borderRadius: 2, backgroundColor: color.border },
}));
