import * as fc from "fast-check";

import type { Timetable } from "@/features/content/schema";
import {
  getServiceStatus,
  isRunning,
  MAX_WAIT_MINUTES,
} from "@/features/routes/lib/service-status";
import { buildRoute } from "@dev/factories/content";

const RUN_OPTIONS = { seed: 20270113, numRuns: 500 };
const DAY_MINUTES = 1440;

// The oracle counts minutes from 00:00 on this Monday, and shares no date code with the app.
const ORIGIN_MS = Date.parse("2027-03-01T00:00:00+09:00");
const HOLIDAY_DAY_INDEX = 2;
const LAST_CALENDAR_DAY_INDEX = 9;
const CALENDAR = {
  holidays: [{ date: "2027-03-03", nameEn: "Test holiday", nameKo: "시험 공휴일" }],
  holidayCalendarEndsAt: "2027-03-10",
};

interface Trip {
  weekday: Timetable;
  weekend: Timetable;
  accessMinutes: number;
  startMinute: number;
}

const timetableArbitrary = fc
  .tuple(fc.uniqueArray(fc.nat(29 * 60), { minLength: 1, maxLength: 8 }), fc.boolean())
  .map(([minutes, isSparse]): Timetable => ({
    firstDepartureMinute: Math.min(...minutes),
    lastDepartureMinute: Math.max(...minutes),
    departureMinutes: isSparse ? [...minutes].sort((first, second) => first - second) : undefined,
  }));

const tripArbitrary = fc.record<Trip>({
  weekday: timetableArbitrary,
  weekend: timetableArbitrary,
  accessMinutes: fc.nat(60),
  startMinute: fc.integer({ min: DAY_MINUTES, max: 14 * DAY_MINUTES }),
});

function createInstant(minute: number) {
  return new Date(ORIGIN_MS + minute * 60_000);
}

function hasDeparture(trip: Trip, dayIndex: number, minute: number) {
  const isWeekend =
    dayIndex % 7 >= 5 || dayIndex === HOLIDAY_DAY_INDEX || dayIndex > LAST_CALENDAR_DAY_INDEX;
  const timetable = isWeekend ? trip.weekend : trip.weekday;
  const serviceMinute = minute - dayIndex * DAY_MINUTES;
  if (timetable.departureMinutes) return timetable.departureMinutes.includes(serviceMinute);
  return (
    serviceMinute >= timetable.firstDepartureMinute &&
    serviceMinute <= timetable.lastDepartureMinute
  );
}

/** The brute-force oracle: tries every minute against every service day that has begun. */
function countWaitMinutes(trip: Trip) {
  const boardingMinute = trip.startMinute + trip.accessMinutes;
  for (let minute = boardingMinute; ; minute++) {
    for (let dayIndex = 0; dayIndex * DAY_MINUTES <= minute; dayIndex++) {
      if (hasDeparture(trip, dayIndex, minute)) return minute - boardingMinute;
    }
  }
}

function getStatus({ startMinute, ...hours }: Trip) {
  const route = buildRoute({ serviceHours: { kind: "timetable", ...hours } });
  return getServiceStatus(route, CALENDAR, createInstant(startMinute));
}

describe("getServiceStatus, for any timetable and time", () => {
  it("is running exactly when the wait is at most MAX_WAIT_MINUTES", () => {
    const property = fc.property(tripArbitrary, (trip) => {
      expect(isRunning(getStatus(trip))).toBe(countWaitMinutes(trip) <= MAX_WAIT_MINUTES);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("names the earliest reachable departure whenever there is a wait", () => {
    const property = fc.property(tripArbitrary, (trip) => {
      const waitMinutes = countWaitMinutes(trip);
      fc.pre(waitMinutes > 0);

      expect(getStatus(trip)).toMatchObject({
        departureAt: createInstant(trip.startMinute + trip.accessMinutes + waitMinutes),
      });
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
