import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/components/use-theme";

const TRACK_COLUMN_WIDTH = 20;

interface StopTrackProps {
  lineColor: string;
  /** Omit it for a row that is not a stop. */
  markerSize?: number;
  hasLineAbove?: boolean;
  hasLineBelow?: boolean;
}

/** One row's part of the colored line that joins the stops. */
export function StopTrack({
  lineColor,
  markerSize,
  hasLineAbove = true,
  hasLineBelow = true,
}: StopTrackProps): ReactNode {
  const styles = useStyles();
  const lineStyle = { backgroundColor: lineColor };

  return (
    <View style={styles.column}>
      <View style={[styles.halfLine, hasLineAbove && lineStyle]} />
      <View style={[styles.halfLine, hasLineBelow && lineStyle]} />
      {markerSize !== undefined && (
        <View
          style={[styles.marker, { width: markerSize, height: markerSize, borderColor: lineColor }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  column: {
    alignItems: "center",
    justifyContent: "center",
    width: TRACK_COLUMN_WIDTH,
    marginRight: space.sm,
  },
  halfLine: { flex: 1, width: 6 },
  marker: {
    position: "absolute",
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: color.signText,
  },
}));
