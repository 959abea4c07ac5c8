import { getEntity } from "@/features/content/lib/content-index";
import type { NumberRange } from "@/lib/number-range";

import type { Catalog } from "../load/catalog";
import { interpolateHubId } from "../placeholders";
import { RouteError } from "../problem";
import type { PaymentEntry, RouteEntry, SegmentEntry, SegmentUse, StepTemplate } from "../schema";
import { resolveRide, type Ride } from "./ride";

/** A step of a segment at its position in one route. */
export interface PlannedStep {
  key: string;
  order: number;
  template: StepTemplate;
  segment: SegmentEntry;
  areaId: string;
  /** The hub where the step begins, if it begins at one. */
  hubId?: string;
  /** The ride that the step belongs to, leads to or follows. */
  ride: Ride;
  ticketStopId?: string;
  minutes: NumberRange;
  payment?: PaymentEntry;
  /** The fare and the toll that are paid on this step. */
  fareIds: string[];
}

export function planSteps(entry: RouteEntry, startHubId: string, catalog: Catalog): PlannedStep[] {
  const uses = entry.segments.map((use) => interpolateSegmentUse(use, startHubId));
  const steps: PlannedStep[] = [];
  let previousRide: Ride | undefined;
  const getHubId = () => (previousRide ? previousRide.to.hub : startHubId);

  for (const [useIndex, use] of uses.entries()) {
    const legId = uses.slice(useIndex).find(({ leg }) => leg !== undefined)?.leg;
    const ride = legId === undefined ? previousRide : resolveRide(legId, getHubId(), catalog);
    if (!ride) break;

    const segment = getEntity(catalog.segments, use.use);
    for (const [order, [key, template]] of Object.entries(segment.steps).entries()) {
      const isRide = template.type === "ride";
      steps.push({
        key,
        order,
        template,
        segment,
        areaId: entry.area,
        hubId: template.omitsHub ? undefined : getHubId(),
        ride,
        ticketStopId: template.chargesFare ? use.ticketStop : undefined,
        minutes: isRide ? ride.minutes : template.minutes,
        payment: template.payment ? getEntity(catalog.payments, template.payment) : undefined,
        fareIds: template.chargesFare ? listChargedFareIds(use, ride) : [],
      });
      if (isRide) previousRide = ride;
    }
  }

  if (!previousRide)
    throw new RouteError('expected a segment with a leg and a step of the type "ride"');
  if (steps.every(({ fareIds }) => fareIds.length === 0)) {
    throw new RouteError("no step charges a fare");
  }
  return steps;
}

export function listRides(steps: PlannedStep[]): Ride[] {
  return steps.filter(({ template }) => template.type === "ride").map(({ ride }) => ride);
}

/** Returns the arrival notes of the station that `step` leaves, if it leaves one. */
export function getArrival({ template, ride }: PlannedStep): Ride["to"]["arrival"] {
  return template.type === "exit" && template.scope !== "line" ? ride.to.arrival : undefined;
}

function interpolateSegmentUse(
  { use, leg, fare, ticketStop }: SegmentUse,
  hubId: string,
): SegmentUse {
  return {
    use: interpolateHubId(use, hubId),
    leg: leg && interpolateHubId(leg, hubId),
    fare: fare && interpolateHubId(fare, hubId),
    ticketStop,
  };
}

function listChargedFareIds(use: SegmentUse, { legId, leg, line }: Ride): string[] {
  const fareId = use.fare ?? leg.fare ?? line.fare;
  if (fareId === undefined) {
    throw new RouteError(`segment "${use.use}" charges a fare, but leg "${legId}" has none`);
  }
  return line.toll === undefined ? [fareId] : [fareId, line.toll];
}
