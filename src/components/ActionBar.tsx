import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColumnStyle } from "./use-column-style";
import { useTheme } from "./use-theme";

interface ActionBarProps {
  children: ReactNode;
}

/** The button area at the bottom of a screen or sheet, above the home indicator. */
export function ActionBar({ children }: ActionBarProps): ReactNode {
  const { space } = useTheme();
  const columnStyle = useColumnStyle();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + space.xxs, space.sm);

  return (
    <View style={[columnStyle, { gap: space.xs, paddingTop: space.sm, paddingBottom }]}>
      {children}
    </View>
  );
}
