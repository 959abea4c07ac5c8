import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { SplitRow } from "@/components/SplitRow";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-localize";
import {
  addCalendarDays,
  createKoreaInstant,
  formatKoreaTime,
  getKoreaDate,
  getKoreaMinuteOfDay,
} from "@/lib/korea-time";

import { DatePicker } from "./DatePicker";
import { MINUTE_INTERVAL, TimePicker } from "./TimePicker";

const MAX_DAYS_AHEAD = 366;

interface PlannedTimeSheetProps {
  now: Date;
  initialInstant: Date;
  /** Receives `undefined` if the traveler chooses to leave now. */
  onConfirm: (plannedAt: Date | undefined) => void;
  onClose: () => void;
}

export function PlannedTimeSheet({
  now,
  initialInstant,
  onConfirm,
  onClose,
}: PlannedTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = getKoreaDate(now);
  const initialMinute = getKoreaMinuteOfDay(initialInstant);
  const [field, setField] = useState<"date" | "time">("date");
  const [date, setDate] = useState(getKoreaDate(initialInstant));
  const [minuteOfDay, setMinuteOfDay] = useState(initialMinute - (initialMinute % MINUTE_INTERVAL));
  const plannedAt = createKoreaInstant(date, minuteOfDay);

  function selectDate(newDate: string): void {
    setDate(newDate);
    setField("time");
  }

  return (
    <Sheet
      title={t("routes.planner.title")}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("routes.planner.leaveNow")}
            onPress={() => onConfirm(undefined)}
          />
          <Button label={t("routes.planner.confirm")} onPress={() => onConfirm(plannedAt)} />
        </ButtonRow>
      }
    >
      <SplitRow>
        <SegmentedControl
          label={t("routes.planner.fields")}
          options={[
            { value: "date", label: formatDate(date, language, "withWeekday") },
            { value: "time", label: formatKoreaTime(plannedAt) },
          ]}
          selectedValue={field}
          onSelect={setField}
        />
        <AppText variant="caption" color="textSecondary">
          {t("routes.planner.timeZone")}
        </AppText>
      </SplitRow>
      {field === "date" ? (
        <DatePicker
          firstDate={today}
          lastDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
          selectedDate={date}
          onSelect={selectDate}
        />
      ) : (
        <TimePicker minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
      )}
    </Sheet>
  );
}
