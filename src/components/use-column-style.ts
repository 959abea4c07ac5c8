import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "./use-theme";

/** The content column: inside the gutters on a phone, centered on a tablet. */
export function useColumnStyle(): ViewStyle {
  const { size, space } = useTheme();

  return {
    width: "100%",
    maxWidth: size.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
  };
}

/** The `contentContainerStyle` of a screen's scroll view or list. It clears the home indicator. */
export function useScrollContentStyle(): ViewStyle {
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return { ...useColumnStyle(), flexGrow: 1, paddingBottom: bottom + space.xl };
}
