import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ChipGroup";
import { FilterChip } from "@/components/FilterChip";
import { Section } from "@/components/Section";
import { getHubShortName } from "@/features/content/lib/entity-fields";
import type { Hub } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { useOpenDestination } from "@/features/destinations/hooks/use-open-destination";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";

interface QuickPicksProps {
  hub: Hub;
}

export function QuickPicks({ hub }: QuickPicksProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const openDestination = useOpenDestination();
  const destinations = useContent().destinationsByHubId.get(hub.id) ?? [];
  const quickPicks = destinations.filter((destination) => destination.isQuickPick);
  if (quickPicks.length === 0) return null;

  return (
    <Section label={t("home.quickPicks", { hub: localize(getHubShortName(hub)) })}>
      <ChipGroup>
        {quickPicks.map((destination) => (
          <FilterChip
            key={destination.id}
            label={localize(getName(destination))}
            onPress={() => openDestination(destination.id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
