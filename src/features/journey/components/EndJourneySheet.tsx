import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useJourneyControls } from "@/features/journey/hooks/use-journey-controls";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";

import { JourneySummaryCard } from "./JourneySummaryCard";

interface EndJourneySheetProps {
  journey: ActiveJourney;
  onClose: () => void;
}

export function EndJourneySheet({ journey, onClose }: EndJourneySheetProps): ReactNode {
  const { t } = useTranslation();
  const { abandonJourney } = useJourneyControls();

  return (
    <ConfirmationSheet
      title={t("journey.end.title")}
      message={t("journey.end.message")}
      confirmLabel={t("journey.end.confirm")}
      cancelLabel={t("journey.keep")}
      onConfirm={abandonJourney}
      onClose={onClose}
    >
      <JourneySummaryCard journey={journey} />
    </ConfirmationSheet>
  );
}
