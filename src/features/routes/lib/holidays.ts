import type { ContentBundle, Holiday } from "@/features/content/schema";
import { getDayOfWeek } from "@/lib/korea-time";

const SUNDAY = 0;
const SATURDAY = 6;

export type HolidayCalendar = Pick<ContentBundle, "holidays" | "holidayCalendarEndsAt">;

export function findHoliday(calendar: HolidayCalendar, date: string): Holiday | undefined {
  return calendar.holidays.find((holiday) => holiday.date.startsWith(date));
}

/** Any date past the end of the calendar may be a holiday, so it uses the weekend timetable. */
export function getDayType(calendar: HolidayCalendar, date: string): "weekday" | "weekend" {
  const { holidayCalendarEndsAt } = calendar;
  const dayOfWeek = getDayOfWeek(date);
  if (dayOfWeek === SATURDAY || dayOfWeek === SUNDAY) return "weekend";
  if (holidayCalendarEndsAt !== undefined && date > holidayCalendarEndsAt) return "weekend";
  return findHoliday(calendar, date) ? "weekend" : "weekday";
}
