import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { SplitRow } from "@/components/SplitRow";
import { formatProgress } from "@/features/journey/lib/step-labels";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { useLocalize } from "@/i18n/use-localize";

interface JourneySummaryCardProps {
  journey: ActiveJourney;
}

export function JourneySummaryCard({ journey }: JourneySummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();

  return (
    <Card variant="filled">
      <SplitRow>
        <AppText variant="bodyStrong">{localize(journey.routeTitle)}</AppText>
        <AppText variant="captionStrong" color="textSecondary">
          {formatProgress(journey, t)}
        </AppText>
      </SplitRow>
      <ProgressBar
        filledCount={journey.currentStepIndex + 1}
        segmentCount={journey.routeSnapshot.steps.length}
      />
    </Card>
  );
}
