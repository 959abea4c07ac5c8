import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "./ActionBar";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SheetBackdrop } from "./SheetBackdrop";
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from "./SheetFrame";
import { useAccessibilityFocus } from "./use-accessibility-focus";
import { useColumnStyle } from "./use-column-style";
import { useSheetRegistration } from "./use-sheet-registry";
import { createStylesHook } from "./use-theme";

const TOP_MARGIN = 24;

interface SheetProps {
  title: string;
  /** Called once the sheet has slid away. The caller then unmounts it. */
  onClose: () => void;
  /** Buttons that stay in view while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that opens when mounted. Render it in the `sheet` prop of a Screen. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top + TOP_MARGIN;
  const maxContentHeight = useWindowDimensions().height - topInset - HANDLE_HEIGHT;
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useAccessibilityFocus(title);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const hasFooter = Boolean(footer);
  const hasDivider = hasFooter && isOverflowing;
  const closeSheet = useCallback(() => sheetRef.current?.close(), []);

  useSheetRegistration();
  useEffect(() => Keyboard.dismiss(), []);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }, [closeSheet]),
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        // The defaults present the whole sheet to a screen reader as one adjustable element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={topInset}
        onClose={onClose}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <View style={styles.body}>
          <BottomSheetScrollView
            onContentSizeChange={(_width, height) => setIsOverflowing(height > maxContentHeight)}
            testID="sheet-scroll-view"
          >
            <View
              style={[
                columnStyle,
                styles.content,
                { paddingBottom: footerHeight },
                hasDivider && styles.aboveDivider,
              ]}
            >
              <View style={styles.header}>
                <AppText ref={titleRef} variant="heading" role="heading">
                  {title}
                </AppText>
                <IconButton icon={X} label={t("common.dismiss.close")} onPress={closeSheet} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, hasFooter && styles.opaque, hasDivider && styles.divided]}
          >
            <ActionBar>{footer}</ActionBar>
          </View>
        </View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  body: { flex: 1 },
  content: { gap: space.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -space.sm,
    marginBottom: -space.xs,
  },
  // The sheet takes its height from the scroll content, so the footer overlays padding in it.
  footer: { position: "absolute", left: 0, right: 0, bottom: 0 },
  opaque: { backgroundColor: color.background },
  divided: { borderTopWidth: 1, borderTopColor: color.border },
  aboveDivider: { marginBottom: space.sm },
}));
