import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { ChipGroup } from "@/components/ChipGroup";
import { FilterChip } from "@/components/FilterChip";
import { Section } from "@/components/Section";
import { getHubShortName } from "@/features/content/lib/entity-fields";
import type { Hub } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";

interface TerminalAirlinesProps {
  hub: Hub;
  onPressAirline: () => void;
}

export function TerminalAirlines({ hub, onPressAirline }: TerminalAirlinesProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const terminal = localize(getHubShortName(hub));

  return (
    <Section label={terminal}>
      <ChipGroup>
        {hub.airlines?.map(localize).map((airline) => (
          <FilterChip
            key={airline}
            label={airline}
            accessibilityLabel={t("destinations.terminal.airline", { airline, terminal })}
            onPress={onPressAirline}
          />
        ))}
      </ChipGroup>
      {hub.airlineNote && <AppText color="textSecondary">{localize(hub.airlineNote)}</AppText>}
    </Section>
  );
}
