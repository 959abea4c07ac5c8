import type { ServiceHours } from "@/features/content/schema";

import type { DayType } from "../compile/timetable";
import { shippedContent as content } from "./support/shipped";

function getTimetableHours(routeId: string): Extract<ServiceHours, { kind: "timetable" }> {
  const serviceHours = content.routes.get(routeId)?.serviceHours;
  if (serviceHours?.kind !== "timetable") throw new Error(`route "${routeId}" has no timetable`);
  return serviceHours;
}

it.each<[string, DayType, number, number, boolean]>([
  ["icn-t1-hongdae-all-stop", "weekday", 23, 30, false],
  ["icn-t1-myeongdong-all-stop", "weekend", 22, 50, false],
  ["icn-t1-myeongdong-all-stop", "weekday", 22, 50, true],
  ["icn-t1-gimpo-airport-all-stop", "weekday", 23, 30, true],
  ["pus-haeundae-rail", "weekday", 23, 20, false],
  ["icn-t1-sokcho-bus", "weekday", 17, 0, false],
  ["icn-t1-sokcho-express-bus", "weekday", 17, 0, true],
])(
  "%s on a %s at %d h %d min has a departure left: %s",
  (routeId, dayType, hour, minute, expected) => {
    const serviceHours = getTimetableHours(routeId);

    const boardingMinute = hour * 60 + minute + serviceHours.accessMinutes;

    expect(boardingMinute <= serviceHours[dayType].lastDepartureMinute).toBe(expected);
  },
);

it("lists the night departures of N6701 from Terminal 2 with their bay", () => {
  expect(getTimetableHours("icn-t2-myeongdong-bus-n6701")).toMatchObject({
    boardingPoint: { en: "Bay 18" },
    weekday: { departureMinutes: expect.arrayContaining([25 * 60 + 20, 27 * 60 + 25]) },
  });
});

it("marks the eve of Seollal 2027 as peak travel", () => {
  expect(content.bundle.holidays).toContainEqual(
    expect.objectContaining({ date: "2027-02-06", isPeakTravel: true }),
  );
});
