import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "./ActionBar";
import { useDoubleTapGuard } from "./use-double-tap-guard";
import { createStylesHook } from "./use-theme";

interface ScreenProps {
  children: ReactNode;
  /** Buttons that stay in view at the bottom. */
  footer?: ReactNode;
  /** An open Sheet, or a falsy value. While one is open, screen readers skip the rest. */
  sheet?: ReactNode;
}

export function Screen({ children, footer, sheet }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // A double tap that opens this screen would otherwise press whatever appears under the finger.
  const isRepeatedTap = useDoubleTapGuard();

  return (
    <View onStartShouldSetResponderCapture={isRepeatedTap} testID="screen" style={styles.screen}>
      <View
        aria-hidden={Boolean(sheet)}
        style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
        {footer && (
          <View style={styles.footer}>
            <ActionBar>{footer}</ActionBar>
          </View>
        )}
      </View>
      {sheet}
    </View>
  );
}

const useStyles = createStylesHook(({ color }) => ({
  screen: { flex: 1, backgroundColor: color.background },
  footer: { borderTopWidth: 1, borderTopColor: color.border },
}));
