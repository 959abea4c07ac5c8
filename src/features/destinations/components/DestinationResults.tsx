import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import type { Destination } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { useDestinationSearch } from "@/features/destinations/hooks/use-destination-search";
import { listSections } from "@/features/destinations/lib/destination-sections";

import { CoveredCities } from "./CoveredCities";
import { DestinationList } from "./DestinationList";
import { UncoveredView } from "./UncoveredView";

const NO_DESTINATIONS: Destination[] = [];

interface DestinationResultsProps {
  hubId: string;
  query: string;
  /** Displayed above the list until a query filters it. */
  unfilteredHeader: ReactNode;
  onChangeQuery: (query: string) => void;
  onSelectHub: (hubId: string) => void;
}

export function DestinationResults({
  hubId,
  query,
  unfilteredHeader,
  onChangeQuery,
  onSelectHub,
}: DestinationResultsProps): ReactNode {
  const { t } = useTranslation();
  const destinations = useContent().destinationsByHubId.get(hubId) ?? NO_DESTINATIONS;
  const result = useDestinationSearch(hubId, query);
  const sections = useMemo(() => listSections(destinations, result), [destinations, result]);

  const header =
    result.kind === "uncovered" ? (
      <>
        <UncoveredView query={query} entry={result.uncoveredEntry} onSelectHub={onSelectHub} />
        <CoveredCities destinations={destinations} onSelectCity={onChangeQuery} />
      </>
    ) : (
      <>
        {result.kind === "unfiltered" && unfilteredHeader}
        {destinations.length === 0 && (
          <EmptyView
            icon={MapPinOff}
            title={t("destinations.uncovered.title")}
            message={t("destinations.uncovered.emptyOriginMessage")}
          />
        )}
      </>
    );

  return <DestinationList sections={sections} header={header} />;
}
