import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook } from "./use-theme";

/** Pushes its children to opposite ends of a row, and wraps when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.row, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ space }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    rowGap: space.xxs,
  },
}));
