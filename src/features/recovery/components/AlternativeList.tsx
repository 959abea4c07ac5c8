import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/NoticeBanner";
import { Section } from "@/components/Section";
import { useContent } from "@/features/content/stores/content-store";
import { findAlternativeRoutes } from "@/features/recovery/lib/alternative-routes";
import type { Disruption } from "@/features/recovery/lib/failed-line";
import { rankAlternatives } from "@/features/recovery/lib/rank-alternatives";
import { listRecentlyAbandonedRouteIds } from "@/features/recovery/lib/recovery-context";
import { TimetableNote } from "@/features/routes/components/TimetableNote";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";
import { formatKoreaTime } from "@/lib/korea-time";

import { AlternativeCard } from "./AlternativeCard";

interface AlternativeListProps {
  disruption: Disruption;
  now: Date;
}

export function AlternativeList({ disruption, now }: AlternativeListProps): ReactNode {
  const { t } = useTranslation();
  const content = useContent();
  const tripOptions = useTripOptions();
  const journeys = useTravelerState((state) => state.journeys);
  const routes = findAlternativeRoutes(content, disruption);
  if (routes.length === 0) return null;

  const alternatives = rankAlternatives(routes, content.bundle, {
    ...tripOptions,
    now,
    isCardRejected: disruption.type === "card_rejected",
    abandonedRouteIds: listRecentlyAbandonedRouteIds(journeys, now),
  });
  const earliestStatus = alternatives[0]?.status;

  return (
    <Section label={t("recovery.alternatives.label", { count: alternatives.length })}>
      {earliestStatus?.kind === "not_running" && (
        <NoticeBanner
          icon={Moon}
          message={t(
            `recovery.alternatives.noneRunning.${earliestStatus.isNextDay ? "tomorrow" : "today"}`,
            { time: formatKoreaTime(earliestStatus.departureAt) },
          )}
        />
      )}
      {alternatives.map((alternative, index) => (
        <AlternativeCard
          key={alternative.route.id}
          alternative={alternative}
          now={now}
          isSuggested={index === 0}
        />
      ))}
      <TimetableNote instant={now} isPlanned={false} />
    </Section>
  );
}
