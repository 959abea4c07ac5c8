import type { FareSurcharge, Route } from "@/features/content/schema";
import { getKoreaMinuteOfDay } from "@/lib/korea-time";
import type { NumberRange } from "@/lib/number-range";

/** The passenger seats of a regular taxi, for a per-vehicle route that gives no capacity. */
const DEFAULT_VEHICLE_CAPACITY = 4;
const METER_INCREMENT_KRW = 100;

export interface FareQuote {
  /** The fare of one person or one vehicle, with the surcharge. */
  unitFare: NumberRange;
  partyFare: NumberRange;
  travelerCount: number;
  /** Absent if the fare is per person. */
  vehicleCount?: number;
  surchargePercent: number;
}

/** Returns the fare of one person or one vehicle, with the surcharge that applies at `instant`. */
export function getFareAt(route: Route, instant: Date): NumberRange {
  const percent = getSurchargePercent(route, instant);

  function addSurcharge(fareKrw: number): number {
    const meteredKrw = Math.max(fareKrw - (route.surchargeExemptKrw ?? 0), 0);
    const surchargeKrw = (meteredKrw * percent) / 100;
    return fareKrw + Math.round(surchargeKrw / METER_INCREMENT_KRW) * METER_INCREMENT_KRW;
  }

  return { min: addSurcharge(route.fareMinKrw), max: addSurcharge(route.fareMaxKrw) };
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

function getSurchargePercent(route: Route, instant: Date): number {
  const minuteOfDay = getKoreaMinuteOfDay(instant);
  const surcharge = route.fareSurcharges?.find((entry) => includesMinute(entry, minuteOfDay));
  return surcharge?.percent ?? 0;
}

function includesMinute({ startMinute, endMinute }: FareSurcharge, minuteOfDay: number): boolean {
  const spansMidnight = endMinute < startMinute;
  if (spansMidnight) return minuteOfDay >= startMinute || minuteOfDay < endMinute;
  return minuteOfDay >= startMinute && minuteOfDay < endMinute;
}
