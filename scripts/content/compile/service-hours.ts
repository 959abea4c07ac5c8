import type { ServiceHours } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { interpolateText } from "../placeholders";
import type { PlannedStep } from "./plan";
import { sumRanges } from "./ranges";
import { getStepValues } from "./step-values";
import { deriveTimetable, type Connection } from "./timetable";

/** Returns `undefined` if no source gives the hours of the route's first vehicle. */
export function deriveServiceHours(
  plannedSteps: PlannedStep[],
  accessMinutes: number,
  catalog: Catalog,
): ServiceHours | undefined {
  const firstRideIndex = plannedSteps.findIndex(({ template }) => template.type === "ride");
  const onwardSteps = plannedSteps.slice(firstRideIndex);
  if (!onwardSteps.some(isScheduledRide)) return { kind: "all_day" };

  const schedule = onwardSteps[0]?.ride.schedule ?? {};
  const connections = listConnections(onwardSteps);
  const weekday = deriveTimetable(schedule, connections, "weekday");
  const weekend = deriveTimetable(schedule, connections, "weekend");
  if (!weekday || !weekend) return undefined;

  const [boardingPoint] = plannedSteps.slice(0, firstRideIndex).flatMap((step) => {
    const template = step.template.boardingPoint;
    return template ? interpolateText(template, getStepValues(step, catalog)) : [];
  });
  return { kind: "timetable", accessMinutes, weekday, weekend, boardingPoint };
}

function isScheduledRide({ template, ride }: PlannedStep): boolean {
  return template.type === "ride" && !ride.line.runsAllDay;
}

/** @param onwardSteps The route's steps from its first ride on. */
function listConnections(onwardSteps: PlannedStep[]): Connection[] {
  // The first vehicle may depart a full headway after the traveler is ready to board.
  const headwayMinutes = onwardSteps[0]?.ride.line.headwayMinutes ?? 0;
  return onwardSteps.flatMap((step, stepIndex) => {
    if (stepIndex === 0 || !isScheduledRide(step)) return [];
    const elapsedMinutes = sumRanges(onwardSteps.slice(0, stepIndex).map(({ minutes }) => minutes));
    return { schedule: step.ride.schedule, offsetMinutes: headwayMinutes + elapsedMinutes.max };
  });
}
