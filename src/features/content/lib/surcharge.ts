import type { FareSurcharge, Route } from "@/features/content/schema";
import { getKoreaMinuteOfDay } from "@/lib/korea-time";
import type { NumberRange } from "@/lib/number-range";

const METER_INCREMENT_KRW = 100;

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

export function getSurchargePercent(route: Route, instant: Date): number {
  const minuteOfDay = getKoreaMinuteOfDay(instant);
  const surcharge = route.fareSurcharges?.find((entry) => includesMinute(entry, minuteOfDay));
  return surcharge?.percent ?? 0;
}

function includesMinute({ startMinute, endMinute }: FareSurcharge, minuteOfDay: number): boolean {
  const spansMidnight = endMinute < startMinute;
  if (spansMidnight) return minuteOfDay >= startMinute || minuteOfDay < endMinute;
  return minuteOfDay >= startMinute && minuteOfDay < endMinute;
}
