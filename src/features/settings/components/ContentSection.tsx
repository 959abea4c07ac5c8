import { router } from "expo-router";
import Database from "lucide-react-native/icons/database";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { useContent } from "@/features/content/stores/content-store";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-localize";

export function ContentSection(): ReactNode {
  const { t } = useTranslation();
  const { version, publishedAt } = useContent().bundle;
  const date = formatDate(publishedAt, useLanguage());

  return (
    <Section label={t("settings.content.label")}>
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        <MenuItem
          accessible
          icon={Database}
          title={t("settings.content.version", { version })}
          subtitle={t("settings.content.published", { date })}
        />
        <MenuItem
          icon={ShieldCheck}
          title={t("settings.sources.title")}
          onPress={() => router.navigate("/sources")}
        />
      </MenuSection>
    </Section>
  );
}
