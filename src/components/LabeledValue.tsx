import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

interface LabeledValueProps {
  label: string;
  children: ReactNode;
}

/** A figure under its caption, read as one item. */
export function LabeledValue({ label, children }: LabeledValueProps): ReactNode {
  return (
    <View accessible style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});
