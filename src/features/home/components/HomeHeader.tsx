import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { useColumnStyle } from "@/components/use-column-style";
import { createStylesHook, useTheme } from "@/components/use-theme";
import { LanguageSwitch } from "@/features/traveler/components/LanguageSwitch";

export function HomeHeader(): ReactNode {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { color } = useTheme();

  return (
    <View style={styles.header}>
      <View style={[columnStyle, styles.row]}>
        <View aria-hidden style={styles.logo}>
          <CornerUpRight size={18} color={color.onPrimary} strokeWidth={2.6} />
        </View>
        <AppText variant="heading" role="heading" style={styles.name}>
          Iriro
        </AppText>
        <LanguageSwitch isCompact />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: color.border },
  row: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: 52 },
  logo: { padding: 5, borderRadius: radius.badge, backgroundColor: color.primary },
  name: { flex: 1 },
}));
