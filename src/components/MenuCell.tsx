import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "./use-theme";

interface MenuCellProps {
  index: number;
  cellCount: number;
  /** The left margin of the divider above this cell, so that it starts under the text. */
  dividerIndent?: number;
  children: ReactNode;
}

/** One row's share of an outlined group. A virtualized list renders these in place of MenuSection. */
export function MenuCell({
  index,
  cellCount,
  dividerIndent = 16,
  children,
}: MenuCellProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[styles.cell, index === 0 && styles.first, index === cellCount - 1 && styles.last]}
    >
      {index > 0 && <View style={[styles.divider, { marginLeft: dividerIndent }]} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius }) => ({
  cell: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: color.border, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: color.border },
}));
