import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LabeledValue } from "@/components/LabeledValue";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { LineSequence } from "@/features/content/components/LineSequence";
import { resolveItinerary } from "@/features/content/lib/itinerary";
import { getFareAt } from "@/features/content/lib/surcharge";
import { useContent } from "@/features/content/stores/content-store";
import type { Journey } from "@/features/traveler/lib/traveler-state";
import { useLocalize } from "@/i18n/use-localize";

interface CompletionSummaryProps {
  journey: Journey;
}

export function CompletionSummary({ journey }: CompletionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const content = useContent();
  const route = content.routes.get(journey.routeId);
  const elapsedMinutes = Math.max(differenceInMinutes(journey.updatedAt, journey.startedAt), 1);

  return (
    <Card>
      {route && <LineSequence itinerary={resolveItinerary(content, route)} />}
      <AppText variant="bodyStrong">{localize(journey.routeTitle)}</AppText>
      <SplitRow>
        <LabeledValue label={t("journey.summary.elapsed")}>
          <RangeText
            range={{ min: elapsedMinutes, max: elapsedMinutes }}
            unit="minutes"
            variant="subheading"
          />
        </LabeledValue>
        <LabeledValue label={t("journey.summary.steps")}>
          <AppText variant="subheading">{String(journey.currentStepIndex + 1)}</AppText>
        </LabeledValue>
        {route && (
          <LabeledValue label={t("journey.summary.fare")}>
            <RangeText
              range={getFareAt(route, new Date(journey.startedAt))}
              unit="krw"
              variant="subheading"
            />
          </LabeledValue>
        )}
      </SplitRow>
    </Card>
  );
}
