import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createStylesHook, useTheme } from "@/components/use-theme";
import { getLineColors } from "@/features/content/lib/line-colors";
import type { TransitLine } from "@/features/content/schema";

const MARKER_SIZE = 28;

interface TimelineMarkerProps {
  stepNumber: number;
  /** Colors the marker and thickens the connector below it. */
  rideLine?: TransitLine;
  isLast: boolean;
}

export function TimelineMarker({ stepNumber, rideLine, isLast }: TimelineMarkerProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const { background, foreground } = rideLine
    ? getLineColors(rideLine)
    : { background: color.surface, foreground: color.textPrimary };
  const rideConnectorStyle = rideLine && { width: 6, backgroundColor: rideLine.color };

  return (
    <View style={styles.column}>
      <View style={[styles.marker, !rideLine && styles.outlined, { backgroundColor: background }]}>
        <AppText variant="controlSmall" style={{ color: foreground }}>
          {String(stepNumber)}
        </AppText>
      </View>
      {!isLast && <View style={[styles.connector, rideConnectorStyle]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius }) => ({
  column: { alignItems: "center" },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 1, borderColor: color.border },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: color.border,
  },
}));
