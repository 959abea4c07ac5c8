import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { navigateBack } from "@/lib/navigation";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { createStylesHook } from "./use-theme";

const DISMISS_ICONS = { back: ChevronLeft, close: X };

interface NavigationHeaderProps {
  title: string;
  dismissType?: keyof typeof DISMISS_ICONS;
  onDismiss?: () => void;
  /** An IconButton at the right end. */
  action?: ReactNode;
  hasBorder?: boolean;
}

export function NavigationHeader({
  title,
  dismissType = "back",
  onDismiss = navigateBack,
  action,
  hasBorder = true,
}: NavigationHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={[styles.header, hasBorder && styles.bordered]}>
      <IconButton
        icon={DISMISS_ICONS[dismissType]}
        label={t(`common.dismiss.${dismissType}`)}
        onPress={onDismiss}
      />
      <AppText variant="controlLarge" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ color, size, space }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: space.xxs,
  },
  bordered: { borderBottomWidth: 1, borderBottomColor: color.border },
  title: { flex: 1, textAlign: "center" },
  action: { minWidth: size.touchTarget },
}));
