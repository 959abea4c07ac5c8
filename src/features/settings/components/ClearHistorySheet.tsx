import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { clearJourneyHistory } from "@/features/journey/usecases/update-journeys";
import { useHistoryCount } from "@/features/settings/hooks/use-journey-history";
import { useTravelerStore } from "@/features/traveler/stores/traveler-store";

interface ClearHistorySheetProps {
  onClose: () => void;
}

export function ClearHistorySheet({ onClose }: ClearHistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useTravelerStore();
  const historyCount = useHistoryCount();

  function clearHistory(): void {
    clearJourneyHistory(store);
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t("settings.clearHistory.title")}
      message={t("settings.clearHistory.message", { count: historyCount })}
      confirmLabel={t("settings.clearHistory.confirm")}
      cancelLabel={t("settings.clearHistory.cancel")}
      onConfirm={clearHistory}
      onClose={onClose}
    />
  );
}
