import * as fc from "fast-check";

import {
  deriveTimetable,
  UNCONFIRMED_CONNECTION_MINUTE,
  type Connection,
} from "../compile/timetable";

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };
const FIRST_MINUTE = 300;

// Every generated connection can be made from a departure at FIRST_MINUTE.
const connectionArbitrary = fc
  .tuple(fc.integer({ min: 600, max: 1560 }), fc.integer({ min: 1, max: 300 }))
  .map(([lastMinute, offsetMinutes]) => ({
    schedule: { hours: [FIRST_MINUTE, lastMinute] },
    offsetMinutes,
  }));
const connectionsArbitrary = fc.array(connectionArbitrary, { maxLength: 3 });
const minuteArbitrary = fc.integer({ min: FIRST_MINUTE + 1, max: 1730 });
const departuresArbitrary = fc
  .uniqueArray(minuteArbitrary, { maxLength: 12 })
  .map((minutes) => [FIRST_MINUTE, ...minutes].sort((first, second) => first - second));

function satisfiesConnections(departureMinute: number, connections: Connection[]): boolean {
  return connections.every(({ schedule, offsetMinutes }) =>
    schedule.hours?.some((minute) => minute >= departureMinute + offsetMinutes),
  );
}

it("keeps exactly the listed departures that make every connection", () => {
  const property = fc.property(
    departuresArbitrary,
    connectionsArbitrary,
    (departures, connections) => {
      const expectedMinutes = departures.filter((minute) =>
        satisfiesConnections(minute, connections),
      );

      expect(deriveTimetable({ departures }, connections, "weekday")).toEqual({
        firstDepartureMinute: FIRST_MINUTE,
        lastDepartureMinute: expectedMinutes.at(-1),
        departureMinutes: expectedMinutes,
      });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it("ends a frequent service at the last minute that runs and makes every connection", () => {
  const property = fc.property(minuteArbitrary, connectionsArbitrary, (lastMinute, connections) => {
    const canDepart = (minute: number) =>
      minute <= lastMinute && satisfiesConnections(minute, connections);

    const timetable = deriveTimetable(
      { hours: [FIRST_MINUTE, lastMinute] },
      connections,
      "weekday",
    );

    const derivedMinute = timetable?.lastDepartureMinute ?? NaN;
    expect([canDepart(derivedMinute), canDepart(derivedMinute + 1)]).toEqual([true, false]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it("removes no departure for a connection whose hours are unknown", () => {
  const property = fc.property(departuresArbitrary, fc.nat(300), (departures, offsetMinutes) => {
    const timetable = deriveTimetable({ departures }, [{ schedule: {}, offsetMinutes }], "weekday");

    expect(timetable?.departureMinutes).toEqual(departures);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ["the late departures of an evening service", [300, 1410], UNCONFIRMED_CONNECTION_MINUTE - 60],
  ["no departure of a daytime service", [300, 900], undefined],
  ["every departure of a night service", [1430, 1720], 1430],
])("marks %s as unconfirmed before an unknown connection", (_name, hours, expectedMinute) => {
  const timetable = deriveTimetable({ hours }, [{ schedule: {}, offsetMinutes: 60 }], "weekday");

  expect(timetable?.unconfirmedFromMinute).toBe(expectedMinute);
});

it("has no timetable when the hours of the first vehicle are unknown", () => {
  expect(deriveTimetable({}, [], "weekday")).toBeUndefined();
});
