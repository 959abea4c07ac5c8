import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel } from "./SectionLabel";
import { createStylesHook } from "./use-theme";

interface SectionProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  section: { gap: space.sm, marginTop: space.xxs },
}));
