import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { useColumnStyle } from "./use-column-style";
import { createStylesHook } from "./use-theme";

interface WarningBarProps {
  icon: LucideIcon;
  message: string;
}

/** A full-width strip under a screen's header. */
export function WarningBar({ icon, message }: WarningBarProps): ReactNode {
  const styles = useStyles();
  const columnStyle = useColumnStyle();

  return (
    <View accessible role="alert" aria-live="polite" style={styles.bar}>
      <View style={[columnStyle, styles.content]}>
        <AppIcon icon={icon} size={16} color="warningText" />
        <AppText variant="controlSmall" color="warningText">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  bar: { backgroundColor: color.warningContainer },
  content: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingVertical: space.sm },
}));
