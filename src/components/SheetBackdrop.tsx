import { useBottomSheet, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useDoubleTapGuard } from "./use-double-tap-guard";

const MAX_OPACITY = 0.55;

/** The library's backdrop would close the sheet at once if a double tap opened it. */
export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const isRepeatedTap = useDoubleTapGuard();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, MAX_OPACITY], "clamp"),
  }));

  function closeSheet(): void {
    if (!isRepeatedTap()) close();
  }

  return (
    <Animated.View style={[style, fadeStyle]}>
      {/* The pressed state of an AppPressable would flash the whole screen. */}
      <Pressable
        role="button"
        aria-label={t("common.dismiss.sheet")}
        onPress={closeSheet}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: "black" },
});
