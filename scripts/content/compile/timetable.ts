import type { Timetable } from "@/features/content/schema";

import { RouteError } from "../problem";
import type { Schedule } from "../schema";

/** A connection whose hours no source gives is relied on until 23:00. */
export const UNCONFIRMED_CONNECTION_MINUTE = 23 * 60;

export type DayType = "weekday" | "weekend";

export interface Connection {
  schedule: Schedule;
  /** The slow end of the time from the route's first departure until the traveler can board. */
  offsetMinutes: number;
}

/**
 * Returns the departures of `schedule` from which every connection can be made, or `undefined`
 * if its hours are unknown. A traveler who arrives before a connection's first departure waits.
 * @throws RouteError if no departure makes every connection.
 */
export function deriveTimetable(
  schedule: Schedule,
  connections: Connection[],
  dayType: DayType,
): Timetable | undefined {
  const minutes = getScheduleMinutes(schedule, dayType);
  if (!minutes) return undefined;

  let latestMinute = Math.max(...minutes);
  let unconfirmedMinute = Infinity;
  for (const connection of connections) {
    const connectionMinutes = getScheduleMinutes(connection.schedule, dayType);
    if (connectionMinutes) {
      const deadline = Math.max(...connectionMinutes) - connection.offsetMinutes;
      latestMinute = Math.min(latestMinute, deadline);
    } else {
      const deadline = UNCONFIRMED_CONNECTION_MINUTE - connection.offsetMinutes;
      unconfirmedMinute = Math.min(unconfirmedMinute, deadline);
    }
  }

  const firstDepartureMinute = Math.min(...minutes);
  if (latestMinute < firstDepartureMinute) {
    throw new RouteError(`no ${dayType} departure makes every connection`);
  }
  const departureMinutes = schedule.departures?.filter((minute) => minute <= latestMinute);
  const lastDepartureMinute = departureMinutes?.at(-1) ?? latestMinute;
  return {
    firstDepartureMinute,
    lastDepartureMinute,
    departureMinutes,
    unconfirmedFromMinute:
      unconfirmedMinute <= lastDepartureMinute
        ? Math.max(unconfirmedMinute, firstDepartureMinute)
        : undefined,
  };
}

function getScheduleMinutes(schedule: Schedule, dayType: DayType): number[] | undefined {
  const weekendHours = dayType === "weekend" ? schedule.weekendHours : undefined;
  return schedule.departures ?? weekendHours ?? schedule.hours;
}
