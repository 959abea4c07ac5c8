import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { createStylesHook } from "./use-theme";

interface EmptyViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, message, children }: EmptyViewProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={72} style={styles.icon} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  container: { alignItems: "center", gap: space.xs, paddingVertical: space.xxl },
  icon: { marginBottom: space.xs },
  text: { maxWidth: "90%", textAlign: "center" },
  actions: { gap: space.xs, minWidth: 168, maxWidth: "100%", marginTop: space.xs },
}));
