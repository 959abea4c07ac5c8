import type { ServiceHours } from "@/features/content/schema";
import type { HolidayCalendar } from "@/features/routes/lib/holidays";
import { getServiceStatus, isRunning } from "@/features/routes/lib/service-status";
import { buildRoute } from "@dev/factories/content";
import {
  buildFrequentTimetable,
  buildServiceHours,
  buildSparseTimetable,
  parseServiceTime,
} from "@dev/factories/routes";

const WEDNESDAY = "2027-01-13";
const THURSDAY = "2027-01-14";
const FRIDAY = "2027-01-15";
const SATURDAY = "2027-01-16";
const MONDAY_HOLIDAY = "2027-03-01";

const CALENDAR: HolidayCalendar = {
  holidays: [{ date: MONDAY_HOLIDAY, nameEn: "Test holiday", nameKo: "시험 공휴일" }],
  holidayCalendarEndsAt: "2027-12-31",
};
const TRAIN_HOURS = buildServiceHours(
  buildFrequentTimetable("05:30", "24:30"),
  buildFrequentTimetable("06:00", "23:00"),
);
const NIGHT_BUS_HOURS = buildServiceHours(
  buildSparseTimetable(["23:40", "24:19", "25:00", "28:50"]),
);

function createInstant(date: string, time: string) {
  return new Date(`${date}T${time}+09:00`);
}

function getStatus(serviceHours: ServiceHours | undefined, date: string, time: string) {
  return getServiceStatus(buildRoute({ serviceHours }), CALENDAR, createInstant(date, time));
}

describe("a route without a timetable", () => {
  it("counts as running if its hours are unknown", () => {
    expect(isRunning(getStatus(undefined, WEDNESDAY, "03:00"))).toBe(true);
  });

  it("runs at night if it runs all day", () => {
    expect(getStatus({ kind: "all_day" }, WEDNESDAY, "03:00")).toEqual({ kind: "all_day" });
  });
});

describe("a frequent service from 05:30 to 00:30, 20 minutes away", () => {
  it.each([
    ["03:39", "not_running"],
    ["03:40", "next_departure"],
    ["04:30", "next_departure"],
    ["05:10", "running"],
    ["23:29", "running"],
    ["23:30", "ending_soon"],
    ["23:59", "ending_soon"],
    ["00:00", "ending_soon"],
    ["00:10:59", "ending_soon"],
    ["00:11", "not_running"],
  ])("at %s is %s", (time, expectedKind) => {
    expect(getStatus(TRAIN_HOURS, WEDNESDAY, time).kind).toBe(expectedKind);
  });
});

describe("a night bus", () => {
  it("at 23:59 lists the next two departures after midnight", () => {
    expect(getStatus(NIGHT_BUS_HOURS, WEDNESDAY, "23:59")).toMatchObject({
      kind: "next_departure",
      departureAt: createInstant(THURSDAY, "00:19"),
      followingDepartureAt: createInstant(THURSDAY, "01:00"),
    });
  });

  it("at 00:00 skips a departure that cannot be reached", () => {
    expect(getStatus(NIGHT_BUS_HOURS, THURSDAY, "00:00")).toMatchObject({
      kind: "next_departure",
      departureAt: createInstant(THURSDAY, "01:00"),
    });
  });

  it("at 04:30 offers the last departure of yesterday's service day", () => {
    expect(getStatus(NIGHT_BUS_HOURS, THURSDAY, "04:30")).toMatchObject({
      kind: "last_departure",
      departureAt: createInstant(THURSDAY, "04:50"),
    });
  });

  it("at 04:31 is not running until its first departure that evening", () => {
    expect(getStatus(NIGHT_BUS_HOURS, THURSDAY, "04:31")).toEqual({
      kind: "not_running",
      departureAt: createInstant(THURSDAY, "23:40"),
      isFirstOfDay: true,
      isNextDay: false,
    });
  });

  it("is not running during a long gap between departures", () => {
    expect(getStatus(NIGHT_BUS_HOURS, THURSDAY, "01:00")).toMatchObject({
      kind: "not_running",
      isFirstOfDay: false,
    });
  });
});

describe("day types", () => {
  it("keeps Friday's timetable just after midnight on Saturday", () => {
    expect(getStatus(TRAIN_HOURS, SATURDAY, "00:00").kind).toBe("ending_soon");
  });

  it("takes the first departure after Friday night from the weekend timetable", () => {
    const hours = buildServiceHours(
      buildFrequentTimetable("05:30", "22:00"),
      buildFrequentTimetable("07:00", "22:00"),
    );

    expect(getStatus(hours, FRIDAY, "23:00")).toMatchObject({
      departureAt: createInstant(SATURDAY, "07:00"),
      isNextDay: true,
    });
  });

  it.each([
    ["a Saturday", SATURDAY],
    ["a public holiday", MONDAY_HOLIDAY],
    ["a Wednesday past the end of the holiday calendar", "2028-01-05"],
  ])("uses the weekend timetable on %s", (_, date) => {
    expect(getStatus(TRAIN_HOURS, date, "14:00")).toMatchObject({
      lastDepartureAt: createInstant(date, "23:00"),
    });
  });
});

describe("an unconfirmed last connection", () => {
  const hours = buildServiceHours({
    ...buildFrequentTimetable("05:30", "23:50"),
    unconfirmedFromMinute: parseServiceTime("22:00"),
  });

  it("is not reported for an earlier departure", () => {
    expect(getStatus(hours, WEDNESDAY, "21:39")).toMatchObject({ isConnectionUnconfirmed: false });
  });

  it("is reported from the first departure that depends on it", () => {
    expect(getStatus(hours, WEDNESDAY, "21:40")).toMatchObject({ isConnectionUnconfirmed: true });
  });

  it("leaves a running route without a last departure", () => {
    expect(getStatus(hours, WEDNESDAY, "14:00")).not.toHaveProperty("lastDepartureAt");
  });
});
