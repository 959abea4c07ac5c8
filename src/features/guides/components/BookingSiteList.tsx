import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ICON_DIVIDER_INDENT } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { NoticeBanner } from "@/components/NoticeBanner";
import { Section } from "@/components/Section";
import { useContent } from "@/features/content/stores/content-store";
import { isHttpsUrl } from "@/lib/https-url";
import { useIsOffline } from "@/services/use-is-offline";

import { BookingSiteLink } from "./BookingSiteLink";

export function BookingSiteList(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const bookingSources = useContent().bundle.sources.filter(
    (source) => source.sourceType === "booking" && isHttpsUrl(source.url),
  );
  if (bookingSources.length === 0) return null;

  return (
    <Section label={t("guides.bookingSites")}>
      {isOffline && <NoticeBanner icon={WifiOff} message={t("common.offline")} />}
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        {bookingSources.map((source) => (
          <BookingSiteLink key={source.id} source={source} />
        ))}
      </MenuSection>
    </Section>
  );
}
