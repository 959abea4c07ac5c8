import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { createStylesHook, useTheme } from "@/components/use-theme";
import {
  addMonths,
  formatMonth,
  getMonth,
  listMonths,
} from "@/features/routes/lib/calendar-months";

import { ChoiceGrid } from "./ChoiceGrid";
import { DayGrid, DAYS_IN_WEEK } from "./DayGrid";

interface DatePickerProps {
  firstDate: string;
  lastDate: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A month calendar. Its title opens the list of months, so any date is three taps away. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const styles = useStyles();
  const { size, space } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(props.selectedDate));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const months = listMonths(props.firstDate, props.lastDate);
  // On a narrow screen the calendar extends into the gutters, to keep its touch targets wide.
  const minWidth = Math.min(DAYS_IN_WEEK * size.touchTarget, windowWidth - space.xs);

  function showMonth(newMonth: string): void {
    setMonth(newMonth);
    setIsChoosingMonth(false);
  }

  return (
    <View style={[styles.picker, { minWidth }]}>
      <View style={styles.navigation}>
        <IconButton
          icon={ChevronLeft}
          label={t("routes.planner.previousMonth")}
          isDisabled={month <= getMonth(props.firstDate)}
          onPress={() => showMonth(addMonths(month, -1))}
        />
        <Button
          variant="outline"
          size="medium"
          label={formatMonth(month, t)}
          trailingIcon={isChoosingMonth ? ChevronUp : ChevronDown}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          testID="choose-month"
        />
        <IconButton
          icon={ChevronRight}
          label={t("routes.planner.nextMonth")}
          isDisabled={month >= getMonth(props.lastDate)}
          onPress={() => showMonth(addMonths(month, 1))}
          testID="next-month"
        />
      </View>
      {isChoosingMonth ? (
        <ChoiceGrid
          label={t("routes.planner.month")}
          choices={months.map((value) => ({ value, label: formatMonth(value, t) }))}
          selectedValue={month}
          onSelect={showMonth}
          columnCount={3}
          testID="month"
        />
      ) : (
        <DayGrid month={month} {...props} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  picker: { alignSelf: "center", width: "100%", gap: space.sm },
  navigation: { flexDirection: "row", justifyContent: "space-between" },
}));
