import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

import type { Language } from "@/lib/localized-text";
import { formatNumber, formatRange, type NumberRange } from "@/lib/number-range";

const DATE_FORMATS = {
  en: { locale: enUS, withYear: "d MMM yyyy", withWeekday: "EEE d MMM" },
  ko: { locale: ko, withYear: "yyyy년 M월 d일", withWeekday: "M월 d일 (EEE)" },
};

/** Formats the calendar date of `isoDate` as written, in any device time zone. */
export function formatDate(
  isoDate: string,
  language: Language,
  style: "withYear" | "withWeekday" = "withYear",
): string {
  const dateFormat = DATE_FORMATS[language];
  return format(parseISO(isoDate.slice(0, 10)), dateFormat[style], { locale: dateFormat.locale });
}

export function formatTimeRange(timeRange: NumberRange, t: TFunction): string {
  return t("common.minutes", { range: formatRange(timeRange) });
}

/** Formats `range` for screen readers, which skip the dash and misread the won sign. */
export function formatSpokenRange(
  range: NumberRange,
  unit: "krw" | "minutes",
  t: TFunction,
): string {
  const form = range.min === range.max ? "single" : "range";
  return t(`common.spoken.${unit}.${form}`, {
    min: formatNumber(range.min),
    max: formatNumber(range.max),
  });
}
