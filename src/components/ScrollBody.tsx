import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useScrollContentStyle } from "./use-column-style";
import { useTheme } from "./use-theme";

/** A screen's scrolling content column. Its children are evenly spaced. */
export function ScrollBody({ contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactNode {
  const { space } = useTheme();
  const contentStyle = useScrollContentStyle();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentStyle,
        { gap: space.md, paddingTop: space.lg },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}
