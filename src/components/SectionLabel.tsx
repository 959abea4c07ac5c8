import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { createStylesHook } from "./use-theme";

interface SectionLabelProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, style }: SectionLabelProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <AppText variant="overline" color="primaryText" role="heading" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  label: { textTransform: "uppercase" },
  divider: { flexGrow: 1, height: 1, backgroundColor: color.border },
}));
