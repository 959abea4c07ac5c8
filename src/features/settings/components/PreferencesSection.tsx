import { router } from "expo-router";
import Hotel from "lucide-react-native/icons/hotel";
import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { createStylesHook } from "@/components/use-theme";
import { LanguageSwitch } from "@/features/traveler/components/LanguageSwitch";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";

export function PreferencesSection(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const lodging = useTravelerState((state) => state.lodging);

  return (
    <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
      <MenuItem
        icon={Languages}
        title={t("common.language")}
        control={<LanguageSwitch />}
        style={styles.language}
      />
      <MenuItem
        icon={Hotel}
        title={t("settings.lodging.title")}
        value={lodging ? lodging.name || lodging.address : t("settings.lodging.notSet")}
        onPress={() => router.navigate("/lodging/edit")}
      />
    </MenuSection>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  language: { paddingVertical: space.xs },
}));
