import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/NoticeBanner";
import { getFareAt, getSurchargePercent } from "@/features/content/lib/surcharge";
import type { Route } from "@/features/content/schema";
import { formatFareRange } from "@/lib/number-range";
import { useNow } from "@/services/use-now";

interface SurchargeNoticeProps {
  route: Route;
}

/** A step's fare is the daytime one. While a surcharge applies, this gives the current fare. */
export function SurchargeNotice({ route }: SurchargeNoticeProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const percent = getSurchargePercent(route, now);
  if (percent === 0) return null;

  return (
    <NoticeBanner
      icon={Moon}
      title={t("journey.surcharge.title", { percent })}
      message={t("journey.surcharge.message", { fare: formatFareRange(getFareAt(route, now)) })}
    />
  );
}
