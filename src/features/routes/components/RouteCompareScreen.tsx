import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { NavigationHeader } from "@/components/NavigationHeader";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { Screen } from "@/components/Screen";
import { getEntity } from "@/features/content/lib/content-index";
import { getHubShortName } from "@/features/content/lib/entity-fields";
import { useContent } from "@/features/content/stores/content-store";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import { rankRoutes } from "@/features/routes/lib/rank-routes";
import type { SortKey } from "@/features/routes/lib/route-order";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";
import { useNow } from "@/services/use-now";

import { ActiveOptionChips } from "./ActiveOptionChips";
import { PlannedTimeSheet } from "./PlannedTimeSheet";
import { RouteList } from "./RouteList";
import { SortChips } from "./SortChips";
import { TripOptionsSheet } from "./TripOptionsSheet";

interface RouteCompareScreenProps {
  destinationId: string;
}

export function RouteCompareScreen({ destinationId }: RouteCompareScreenProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const content = useContent();
  const tripOptions = useTripOptions();
  const now = useNow();
  const [plannedAt, setPlannedAt] = useState<Date>();
  const [sortKey, setSortKey] = useState<SortKey>("suggested");
  const [openSheet, setOpenSheet] = useState<"options" | "plannedTime" | null>(null);
  const destination = content.destinations.get(destinationId);
  if (!destination) return <NotFoundScreen />;

  const hub = getEntity(content.hubs, destination.hubId);
  const routes = content.routesByDestinationId.get(destinationId) ?? [];
  const instant = plannedAt ?? now;
  const ranking = rankRoutes(routes, content.bundle, { ...tripOptions, sortKey, instant });
  const closeSheet = () => setOpenSheet(null);

  function confirmPlannedTime(newPlannedAt: Date | undefined): void {
    setPlannedAt(newPlannedAt);
    setOpenSheet("options");
  }

  const sheets = {
    options: (
      <TripOptionsSheet
        plannedAt={plannedAt}
        routeCount={routes.length - ranking.hiddenCount}
        onEditTime={() => setOpenSheet("plannedTime")}
        onClose={closeSheet}
      />
    ),
    plannedTime: (
      <PlannedTimeSheet
        now={now}
        initialInstant={instant}
        onConfirm={confirmPlannedTime}
        onClose={closeSheet}
      />
    ),
  };

  return (
    <Screen sheet={openSheet && sheets[openSheet]}>
      <NavigationHeader
        title={`${localize(getHubShortName(hub))} → ${localize(getName(destination))}`}
        action={
          <IconButton
            icon={SlidersHorizontal}
            label={t("routes.options.title")}
            onPress={() => setOpenSheet("options")}
            testID="trip-options"
          />
        }
      />
      <SaveFailureBar />
      <RouteList
        ranking={ranking}
        instant={instant}
        isPlanned={plannedAt !== undefined}
        controls={
          <>
            <SortChips selectedKey={sortKey} onSelect={setSortKey} />
            <ActiveOptionChips
              plannedAt={plannedAt}
              onClearPlannedTime={() => setPlannedAt(undefined)}
            />
          </>
        }
      />
    </Screen>
  );
}
