import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStylesHook } from "./use-theme";

/** Fits a long word at 100% text size. It scales with the text, so the grid wraps before words do. */
const MIN_CELL_WIDTH = 110;

interface CardGridProps {
  /** Cards with `flexGrow: 1`, so that those in one row have the same height. */
  children: ReactNode;
}

/** Two columns of cards, or one at a large text size. */
export function CardGrid({ children }: CardGridProps): ReactNode {
  const styles = useStyles();
  const minWidth = MIN_CELL_WIDTH * Math.min(useWindowDimensions().fontScale, 2);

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
