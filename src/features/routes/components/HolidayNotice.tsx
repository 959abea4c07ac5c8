import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/NoticeBanner";
import { useContent } from "@/features/content/stores/content-store";
import { findHoliday } from "@/features/routes/lib/holidays";
import { useLocalize } from "@/i18n/use-localize";
import { getKoreaDate } from "@/lib/korea-time";
import { getName } from "@/lib/localized-text";

interface HolidayNoticeProps {
  instant: Date;
}

/** Renders nothing unless `instant` falls on Seollal or Chuseok. */
export function HolidayNotice({ instant }: HolidayNoticeProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const holiday = findHoliday(useContent().bundle, getKoreaDate(instant));
  if (!holiday?.isPeakTravel) return null;

  return (
    <NoticeBanner
      icon={CalendarCheck}
      title={t("routes.holiday.title", { holiday: localize(getName(holiday)) })}
      message={t("routes.holiday.message")}
    />
  );
}
