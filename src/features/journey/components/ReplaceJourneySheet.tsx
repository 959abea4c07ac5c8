import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import type { Route } from "@/features/content/schema";
import { useStartJourney } from "@/features/journey/hooks/use-start-journey";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";

import { JourneySummaryCard } from "./JourneySummaryCard";

interface ReplaceJourneySheetProps {
  route: Route;
  onClose: () => void;
}

/** Asks whether to abandon the active journey, and starts `route` if the traveler confirms. */
export function ReplaceJourneySheet({ route, onClose }: ReplaceJourneySheetProps): ReactNode {
  const { t } = useTranslation();
  const activeJourney = useActiveJourney();
  const startJourney = useStartJourney();

  return (
    <ConfirmationSheet
      title={t("journey.replace.title")}
      message={t("journey.replace.message")}
      confirmLabel={t("journey.replace.confirm")}
      cancelLabel={t("journey.keep")}
      onConfirm={() => startJourney(route)}
      onClose={onClose}
    >
      {activeJourney && <JourneySummaryCard journey={activeJourney} />}
    </ConfirmationSheet>
  );
}
