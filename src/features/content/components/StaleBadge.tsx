import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconLabel } from "@/components/IconLabel";
import { isStale } from "@/features/content/lib/staleness";
import { useServices } from "@/services/services-context";

interface StaleBadgeProps {
  verifiedAt: string;
}

/** Renders nothing while `verifiedAt` is recent. */
export function StaleBadge({ verifiedAt }: StaleBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  if (!isStale(verifiedAt, clock.getNow())) return null;

  return <IconLabel icon={Clock} label={t("content.stale")} color="warningText" />;
}
