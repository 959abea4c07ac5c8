import type { ContentBundle, Holiday } from "@/features/content/schema";

import type { HolidayEntry } from "../schema";

/** The official Korean names of each public holiday, by YYYY-MM-DD, for whole years. */
export type HolidayCalendar = Record<string, readonly string[]>;

/** Returns the holidays from the start of the year of `publishedAt` to the end of `calendar`. */
export function compileHolidays(
  calendar: HolidayCalendar,
  entries: HolidayEntry[],
  publishedAt: string,
): Pick<ContentBundle, "holidays" | "holidayCalendarEndsAt"> {
  const calendarEntries = Object.entries(calendar).sort(([first], [second]) =>
    first.localeCompare(second),
  );
  const lastDate = calendarEntries.at(-1)?.[0];
  return {
    holidays: calendarEntries
      .filter(([date]) => getYear(date) >= getYear(publishedAt))
      .map(([date, names]) => compileHoliday(date, names.join(", "), entries)),
    holidayCalendarEndsAt: lastDate && `${getYear(lastDate)}-12-31`,
  };
}

/** A holiday without an entry keeps its Korean name, so that its timetable still applies. */
function compileHoliday(date: string, officialName: string, entries: HolidayEntry[]): Holiday {
  const entry = entries.find(({ name }) => officialName.includes(name.ko));
  return {
    date,
    nameEn: entry?.name.en ?? officialName,
    nameKo: entry?.name.ko ?? officialName,
    isPeakTravel: entry?.isPeakTravel,
  };
}

function getYear(date: string): string {
  return date.slice(0, 4);
}
