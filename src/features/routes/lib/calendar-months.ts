import type { TFunction } from "i18next";

import { addCalendarDays } from "@/lib/korea-time";

// A date is YYYY-MM-DD and a month is YYYY-MM, so both compare as strings in any time zone.

const MAX_DAYS_IN_MONTH = 31;

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns every month from that of `firstDate` to that of `lastDate`. */
export function listMonths(firstDate: string, lastDate: string): string[] {
  const months: string[] = [];
  for (let month = getMonth(firstDate); month <= getMonth(lastDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function listMonthDates(month: string): string[] {
  return Array.from({ length: MAX_DAYS_IN_MONTH }, (_, dayIndex) =>
    addCalendarDays(`${month}-01`, dayIndex),
  ).filter((date) => getMonth(date) === month);
}

export function formatMonth(month: string, t: TFunction): string {
  const firstDay = new Date(`${month}-01`);
  const monthNames = t("routes.planner.monthNames", { returnObjects: true });
  return t("routes.planner.monthOfYear", {
    month: monthNames[firstDay.getUTCMonth()],
    year: firstDay.getUTCFullYear(),
  });
}
