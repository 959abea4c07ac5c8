import type { BottomTabBarProps } from "expo-router/js-tabs";
import BookOpen from "lucide-react-native/icons/book-open";
import House from "lucide-react-native/icons/house";
import Languages from "lucide-react-native/icons/languages";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { useIsSheetOpen } from "@/components/use-sheet-registry";
import { createStylesHook } from "@/components/use-theme";

const TABS = [
  { routeName: "index", labelKey: "home", icon: House },
  { routeName: "guides", labelKey: "guides", icon: BookOpen },
  { routeName: "phrases", labelKey: "phrases", icon: Languages },
  { routeName: "settings", labelKey: "settings", icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedRouteName = state.routes[state.index]?.name;
  // A sheet is rendered inside its screen, so the bar would otherwise stay visible below it.
  if (useIsSheetOpen()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? "primaryText" : "textTertiary";
        const label = t(`shell.tabs.${labelKey}`);
        return (
          <AppPressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <AppIcon icon={icon} size={24} color={color} />
            <AppText variant="controlSmall" color={color}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ color, size, space }) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: color.border,
    backgroundColor: color.background,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    maxWidth: size.maxContentWidth / TABS.length,
    paddingVertical: space.xs,
  },
}));
