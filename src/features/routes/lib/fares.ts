import { getFareAt, getSurchargePercent } from "@/features/content/lib/surcharge";
import type { Route } from "@/features/content/schema";
import type { NumberRange } from "@/lib/number-range";

/** The passenger seats of a regular taxi, for a per-vehicle route that gives no capacity. */
const DEFAULT_VEHICLE_CAPACITY = 4;

export interface FareQuote {
  /** The fare of one person or one vehicle, with the surcharge. */
  unitFare: NumberRange;
  partyFare: NumberRange;
  travelerCount: number;
  /** Absent if the fare is per person. */
  vehicleCount?: number;
  surchargePercent: number;
}

export function quoteFare(route: Route, instant: Date, travelerCount: number): FareQuote {
  const unitFare = getFareAt(route, instant);
  const vehicleCount =
    route.fareBasis === "per_vehicle"
      ? Math.ceil(travelerCount / (route.vehicleCapacity ?? DEFAULT_VEHICLE_CAPACITY))
      : undefined;
  const unitCount = vehicleCount ?? travelerCount;

  return {
    unitFare,
    partyFare: { min: unitFare.min * unitCount, max: unitFare.max * unitCount },
    travelerCount,
    vehicleCount,
    surchargePercent: getSurchargePercent(route, instant),
  };
}

/** A traveler whose only card is foreign also needs cash where that card is refused. */
export function requiresCash(route: Route): boolean {
  return route.cashNeeded || route.foreignCard === "no";
}
