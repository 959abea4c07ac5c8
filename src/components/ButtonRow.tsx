import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "./use-theme";

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays buttons out side by side, sharing the width in proportion to their labels. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
