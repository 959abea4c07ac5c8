import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { useLocalize } from "@/i18n/use-localize";

import { StepTimeline } from "./StepTimeline";

interface StepListSheetProps {
  journey: ActiveJourney;
  onEndJourney: () => void;
  onClose: () => void;
}

export function StepListSheet({ journey, onEndJourney, onClose }: StepListSheetProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();

  return (
    <Sheet title={localize(journey.routeTitle)} onClose={onClose}>
      <StepTimeline
        steps={journey.routeSnapshot.steps}
        currentStepIndex={journey.currentStepIndex}
      />
      <Button
        variant="outlineAccent"
        size="medium"
        label={t("journey.end.action")}
        onPress={onEndJourney}
        testID="end-journey"
      />
    </Sheet>
  );
}
