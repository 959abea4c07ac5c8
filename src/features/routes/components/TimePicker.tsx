import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/Section";

import { ChoiceGrid, type Choice } from "./ChoiceGrid";

export const MINUTE_INTERVAL = 5;

const COLUMN_COUNT = 6;
const HOUR_CHOICES = createChoices(24, 1);
const MINUTE_CHOICES = createChoices(60, MINUTE_INTERVAL);

interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  return (
    <>
      <Section label={t("routes.planner.hour")}>
        <ChoiceGrid
          label={t("routes.planner.hour")}
          choices={HOUR_CHOICES}
          selectedValue={hour}
          onSelect={(newHour) => onChange(newHour * 60 + minute)}
          columnCount={COLUMN_COUNT}
          testID="hour"
        />
      </Section>
      <Section label={t("routes.planner.minute")}>
        <ChoiceGrid
          label={t("routes.planner.minute")}
          choices={MINUTE_CHOICES}
          selectedValue={minute}
          onSelect={(newMinute) => onChange(hour * 60 + newMinute)}
          columnCount={COLUMN_COUNT}
          testID="minute"
        />
      </Section>
    </>
  );
}

/** Returns the multiples of `interval` from 0 up to, but not including, `limit`. */
function createChoices(limit: number, interval: number): Choice<number>[] {
  return Array.from({ length: limit / interval }, (_, index) => {
    const value = index * interval;
    return { value, label: String(value).padStart(2, "0") };
  });
}
