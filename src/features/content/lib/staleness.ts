import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { getKoreaDate } from "@/lib/korea-time";

export const STALE_AFTER_DAYS = 180;

/** Returns the calendar days from `verifiedAt` to the date in Korea at `now`. */
export function getAgeInDays(verifiedAt: string, now: Date): number {
  return differenceInCalendarDays(parseISO(getKoreaDate(now)), parseISO(verifiedAt.slice(0, 10)));
}

export function isStale(verifiedAt: string, now: Date): boolean {
  return getAgeInDays(verifiedAt, now) > STALE_AFTER_DAYS;
}
