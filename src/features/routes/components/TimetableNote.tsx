import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { formatPlannedTime } from "@/features/routes/lib/planned-time";
import { useLanguage } from "@/i18n/use-localize";
import { formatKoreaTime } from "@/lib/korea-time";

interface TimetableNoteProps {
  instant: Date;
  isPlanned: boolean;
}

export function TimetableNote({ instant, isPlanned }: TimetableNoteProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <AppText variant="caption" color="textSecondary">
      {isPlanned
        ? t("routes.timetable.planned", { time: formatPlannedTime(instant, language) })
        : t("routes.timetable.now", { time: formatKoreaTime(instant) })}
    </AppText>
  );
}
