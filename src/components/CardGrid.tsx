import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useTextScaledWidth } from "./use-text-scaled-width";
import { createStylesHook } from "./use-theme";

/** Fits a long word at 100% text size. */
const MIN_CELL_WIDTH = 110;

interface CardGridProps {
  /** Cards with `flexGrow: 1`, so that those in one row have the same height. */
  children: ReactNode;
}

/** Two columns of cards, or one at a large text size. */
export function CardGrid({ children }: CardGridProps): ReactNode {
  const styles = useStyles();
  const minWidth = useTextScaledWidth(MIN_CELL_WIDTH);

  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { minWidth }]}>{card}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexBasis: "40%", flexGrow: 1 },
}));
