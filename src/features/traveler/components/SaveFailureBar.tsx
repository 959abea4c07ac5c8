import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WarningBar } from "@/components/WarningBar";
import { useStorageStatus } from "@/features/traveler/stores/traveler-store";

/** Renders nothing unless the latest write of the state file failed. */
export function SaveFailureBar(): ReactNode {
  const { t } = useTranslation();
  const hasWriteFailed = useStorageStatus("hasWriteFailed");

  return hasWriteFailed && <WarningBar icon={TriangleAlert} message={t("common.saveFailed")} />;
}
