import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";

interface MapFailureNoticeProps {
  onRetry: () => void;
}

export function MapFailureNotice({ onRetry }: MapFailureNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyView icon={MapPinOff} title={t("map.failed.title")} message={t("map.failed.message")}>
      <Button variant="outline" size="medium" label={t("map.failed.retry")} onPress={onRetry} />
    </EmptyView>
  );
}
