import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** A wrapping row of FilterChips. Their touch targets supply the gap between rows. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
