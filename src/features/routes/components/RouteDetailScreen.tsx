import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NavigationHeader } from "@/components/NavigationHeader";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { resolveItinerary } from "@/features/content/lib/itinerary";
import { useContent } from "@/features/content/stores/content-store";
import { ReplaceJourneySheet } from "@/features/journey/components/ReplaceJourneySheet";
import { useStartJourney } from "@/features/journey/hooks/use-start-journey";
import { getServiceStatus, isRunning } from "@/features/routes/lib/service-status";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";
import { useNow } from "@/services/use-now";

import { NotRunningSheet } from "./NotRunningSheet";
import { RouteDetailBody } from "./RouteDetailBody";
import { StartActions } from "./StartActions";

interface RouteDetailScreenProps {
  routeId: string;
  /** Absent means now. */
  plannedAt?: Date;
}

export function RouteDetailScreen({ routeId, plannedAt }: RouteDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const content = useContent();
  const now = useNow();
  const startJourney = useStartJourney();
  const [openSheet, setOpenSheet] = useState<"notRunning" | "replaceJourney" | null>(null);
  const route = content.routes.get(routeId);
  if (!route) return <NotFoundScreen />;

  const itinerary = resolveItinerary(content, route);
  const destination = localize(getName(itinerary.destination));
  const instant = plannedAt ?? now;
  const status = getServiceStatus(route, content.bundle, instant);
  const closeSheet = () => setOpenSheet(null);
  const warnNotRunning = () => setOpenSheet("notRunning");
  const startRoute = () =>
    startJourney(route, { onConflict: () => setOpenSheet("replaceJourney") });

  const sheets = {
    notRunning: <NotRunningSheet status={status} onConfirm={startRoute} onClose={closeSheet} />,
    replaceJourney: <ReplaceJourneySheet route={route} onClose={closeSheet} />,
  };

  return (
    <Screen
      footer={
        <StartActions routeId={routeId} onStart={isRunning(status) ? startRoute : warnNotRunning} />
      }
      sheet={openSheet && sheets[openSheet]}
    >
      <NavigationHeader title={t("routes.detail.title", { destination })} />
      <OfflineBanner />
      <RouteDetailBody
        itinerary={itinerary}
        status={status}
        instant={instant}
        isPlanned={plannedAt !== undefined}
      />
    </Screen>
  );
}
