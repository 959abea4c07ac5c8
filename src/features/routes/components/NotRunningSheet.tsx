import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import type { ServiceStatus } from "@/features/routes/lib/service-status";

import { ServiceStatusLabel } from "./ServiceStatusLabel";

interface NotRunningSheetProps {
  status: ServiceStatus;
  onConfirm: () => void;
  onClose: () => void;
}

export function NotRunningSheet({ status, onConfirm, onClose }: NotRunningSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      title={t("routes.notRunning.title")}
      message={t("routes.notRunning.message")}
      confirmLabel={t("routes.notRunning.confirm")}
      cancelLabel={t("routes.notRunning.cancel")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Card variant="filled">
        <ServiceStatusLabel status={status} />
      </Card>
    </ConfirmationSheet>
  );
}
