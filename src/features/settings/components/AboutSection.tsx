import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { useServices } from "@/services/services-context";

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().appConfig;

  return (
    <Section label={t("settings.about.label")}>
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        <MenuItem
          icon={Lock}
          title={t("settings.privacy.title")}
          onPress={() => router.navigate("/privacy")}
        />
        <MenuItem
          accessible
          icon={Info}
          title={t("settings.about.appVersion")}
          value={appVersion}
        />
      </MenuSection>
    </Section>
  );
}
