import { router } from "expo-router";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import History from "lucide-react-native/icons/history";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable } from "@/components/AppPressable";
import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { SwitchMenuItem } from "@/components/SwitchMenuItem";
import { useHistoryCount } from "@/features/settings/hooks/use-journey-history";
import {
  updateSettings,
  useTravelerState,
  useTravelerStore,
} from "@/features/traveler/stores/traveler-store";

interface DataSectionProps {
  onClearHistory: () => void;
}

export function DataSection({ onClearHistory }: DataSectionProps): ReactNode {
  const { t } = useTranslation();
  const store = useTravelerStore();
  const isOptedOut = useTravelerState((state) => state.settings.usageOptOut);
  const historyCount = useHistoryCount();
  const clearLabel = t("settings.clearHistory.action");

  return (
    <Section label={t("settings.data.label")}>
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        <SwitchMenuItem
          icon={ChartNoAxesColumn}
          title={t("settings.data.optOut")}
          subtitle={t("settings.data.optOutNote")}
          isOn={isOptedOut}
          onChange={(usageOptOut) => updateSettings(store, { usageOptOut })}
        />
        <MenuItem
          icon={History}
          title={t("settings.history.title")}
          value={String(historyCount)}
          onPress={() => router.navigate("/history")}
        />
        <AppPressable
          aria-label={clearLabel}
          disabled={historyCount === 0}
          onPress={onClearHistory}
          testID="clear-history"
        >
          <MenuItem icon={Trash} title={clearLabel} isDestructive />
        </AppPressable>
      </MenuSection>
    </Section>
  );
}
