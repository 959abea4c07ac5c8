import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";
import { listMonthDates } from "@/features/routes/lib/calendar-months";
import { findHoliday } from "@/features/routes/lib/holidays";
import { formatDate } from "@/i18n/format";
import { useLanguage, useLocalize } from "@/i18n/use-localize";
import { getDayOfWeek } from "@/lib/korea-time";
import { getName } from "@/lib/localized-text";

import { ChoiceGrid, type Choice } from "./ChoiceGrid";

export const DAYS_IN_WEEK = 7;

interface DayGridProps {
  month: string;
  firstDate: string;
  lastDate: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The days of one month under their weekdays, with public holidays marked. */
export function DayGrid({
  month,
  firstDate,
  lastDate,
  selectedDate,
  onSelect,
}: DayGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalize();
  const { bundle } = useContent();

  function createChoice(date: string, dayIndex: number): Choice<string> {
    const holiday = findHoliday(bundle, date);
    const dateLabel = formatDate(date, language, "withWeekday");
    return {
      value: date,
      label: String(dayIndex + 1),
      accessibilityLabel: holiday ? `${dateLabel}, ${localize(getName(holiday))}` : dateLabel,
      isDisabled: date < firstDate || date > lastDate,
      isAccented: holiday !== undefined,
    };
  }

  const choices = listMonthDates(month).map(createChoice);

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.weekdays}>
        {t("routes.planner.weekdayNames", { returnObjects: true }).map((name) => (
          <AppText key={name} variant="controlSmall" color="textSecondary" style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.days}>
        <ChoiceGrid
          label={t("routes.planner.date")}
          choices={choices}
          selectedValue={selectedDate}
          onSelect={onSelect}
          columnCount={DAYS_IN_WEEK}
          firstColumnIndex={getDayOfWeek(`${month}-01`)}
          testID="date"
        />
        {choices.some((choice) => choice.isAccented) && (
          <AppText variant="caption" color="textSecondary" style={styles.legend}>
            {t("routes.planner.holidayLegend")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ size, space }) => ({
  calendar: { gap: space.xxs },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center" },
  // Room for six weeks and the legend, so that the month arrows do not move between taps.
  days: { minHeight: 6 * size.touchTarget + space.xl, gap: space.xxs },
  legend: { textAlign: "center" },
}));
