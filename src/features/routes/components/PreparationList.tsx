import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import Nfc from "lucide-react-native/icons/nfc";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import type { Itinerary } from "@/features/content/lib/itinerary";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import { listPreparations, type Preparation } from "@/features/routes/lib/preparations";
import { useLanguage } from "@/i18n/use-localize";

const PREPARATION_ICONS: Record<Preparation["kind"], LucideIcon> = {
  booking: CalendarCheck,
  cash: Banknote,
  bankCard: CreditCard,
  transitCard: Nfc,
};

interface PreparationListProps {
  itinerary: Itinerary;
}

export function PreparationList({ itinerary }: PreparationListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { travelerCount } = useTripOptions();

  return (
    <Section label={t("routes.ready.label")}>
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        {listPreparations(itinerary, travelerCount, t, language).map(({ kind, title, detail }) => (
          <MenuItem
            key={kind}
            accessible
            icon={PREPARATION_ICONS[kind]}
            title={title}
            subtitle={detail}
          />
        ))}
      </MenuSection>
    </Section>
  );
}
