import type { Timetable } from "@/features/content/schema";
import { addCalendarDays, createKoreaInstant, getKoreaDate, MINUTE_MS } from "@/lib/korea-time";

import { getDayType, type HolidayCalendar } from "./holidays";

/** Yesterday's night buses may still be running, and the next departure may be tomorrow's. */
const SERVICE_DAY_OFFSETS = [-1, 0, 1];

/**
 * A period in which a vehicle departs, in epoch milliseconds with both ends included. A frequent
 * service has one per service day. A sparse service has one of zero length per departure.
 */
export interface DepartureWindow {
  startMs: number;
  endMs: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Infinity if every connection of the service day is confirmed. */
  unconfirmedFromMs: number;
}

/** Returns the windows that have not ended at `boardingMs`, earliest first. */
export function listDepartureWindows(
  timetables: { weekday: Timetable; weekend: Timetable },
  calendar: HolidayCalendar,
  boardingMs: number,
): DepartureWindow[] {
  const boardingDate = getKoreaDate(new Date(boardingMs));

  return SERVICE_DAY_OFFSETS.map((offset) => addCalendarDays(boardingDate, offset))
    .flatMap((date) => expandTimetable(timetables[getDayType(calendar, date)], date))
    .filter(({ endMs }) => endMs >= boardingMs)
    .sort((first, second) => first.startMs - second.startMs);
}

function expandTimetable(timetable: Timetable, serviceDate: string): DepartureWindow[] {
  const { firstDepartureMinute, lastDepartureMinute, departureMinutes } = timetable;
  const midnightMs = createKoreaInstant(serviceDate, 0).getTime();
  const unconfirmedFromMs = midnightMs + (timetable.unconfirmedFromMinute ?? Infinity) * MINUTE_MS;

  function createWindow(startMinute: number, endMinute: number): DepartureWindow {
    return {
      startMs: midnightMs + startMinute * MINUTE_MS,
      endMs: midnightMs + endMinute * MINUTE_MS,
      isFirstOfDay: startMinute === firstDepartureMinute,
      isLastOfDay: endMinute === lastDepartureMinute,
      unconfirmedFromMs,
    };
  }

  if (!departureMinutes) return [createWindow(firstDepartureMinute, lastDepartureMinute)];
  return departureMinutes.map((minute) => createWindow(minute, minute));
}
