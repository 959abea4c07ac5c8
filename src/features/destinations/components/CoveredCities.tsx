import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ChipGroup";
import { FilterChip } from "@/components/FilterChip";
import { Section } from "@/components/Section";
import type { Destination } from "@/features/content/schema";
import { listCities } from "@/features/destinations/lib/cities";
import { useLocalize } from "@/i18n/use-localize";

interface CoveredCitiesProps {
  destinations: Destination[];
  onSelectCity: (cityName: string) => void;
}

export function CoveredCities({ destinations, onSelectCity }: CoveredCitiesProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  if (destinations.length === 0) return null;

  return (
    <Section label={t("destinations.uncovered.cities")}>
      <ChipGroup>
        {listCities(destinations).map((city) => (
          <FilterChip
            key={city.en}
            label={localize(city)}
            onPress={() => onSelectCity(localize(city))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
