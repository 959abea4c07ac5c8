import type { ServiceHours, Timetable } from "@/features/content/schema";
import type { TripOptions } from "@/features/traveler/lib/traveler-state";

/** Converts HH:mm to minutes of the service day. "25:20" is 01:20 on the following night. */
export function parseServiceTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function buildFrequentTimetable(firstTime: string, lastTime: string): Timetable {
  return {
    firstDepartureMinute: parseServiceTime(firstTime),
    lastDepartureMinute: parseServiceTime(lastTime),
  };
}

export function buildSparseTimetable(times: string[]): Timetable {
  const departureMinutes = times.map(parseServiceTime);
  return {
    firstDepartureMinute: Math.min(...departureMinutes),
    lastDepartureMinute: Math.max(...departureMinutes),
    departureMinutes,
  };
}

/** The platform or bay is 20 minutes from the start of the route. */
export function buildServiceHours(weekday: Timetable, weekend: Timetable = weekday): ServiceHours {
  return { kind: "timetable", accessMinutes: 20, weekday, weekend };
}

export function buildTripOptions(overrides: Partial<TripOptions> = {}): TripOptions {
  return { travelerCount: 1, isCardOnly: false, isStepFree: false, ...overrides };
}
