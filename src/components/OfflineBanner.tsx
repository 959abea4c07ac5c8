import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "@/services/use-is-offline";

import { WarningBar } from "./WarningBar";

interface OfflineBannerProps {
  /** Replaces the default message, which is about links. */
  message?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return isOffline && <WarningBar icon={WifiOff} message={message ?? t("common.offline")} />;
}
