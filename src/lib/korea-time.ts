export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// Korea has a fixed UTC+9 offset, so arithmetic replaces a time zone library, which on Hermes
// would need Intl polyfills.
const KOREA_UTC_OFFSET_MS = 9 * 60 * MINUTE_MS;

/** Returns the calendar date in Korea at `instant`, as YYYY-MM-DD. */
export function getKoreaDate(instant: Date): string {
  return shiftToKorea(instant).toISOString().slice(0, 10);
}

/** Returns the time in Korea at `instant`, as HH:mm. */
export function formatKoreaTime(instant: Date): string {
  return shiftToKorea(instant).toISOString().slice(11, 16);
}

export function getKoreaMinuteOfDay(instant: Date): number {
  const koreaClock = shiftToKorea(instant);
  return koreaClock.getUTCHours() * 60 + koreaClock.getUTCMinutes();
}

/** Returns the instant that is `minuteOfDay` minutes after 00:00 on `date` in Korea. */
export function createKoreaInstant(date: string, minuteOfDay: number): Date {
  return new Date(Date.parse(date) - KOREA_UTC_OFFSET_MS + minuteOfDay * MINUTE_MS);
}

/** Returns whether `text` is a YYYY-MM-DD date that exists, which 2027-02-30 does not. */
export function isCalendarDate(text: string): boolean {
  const midnight = new Date(`${text}T00:00:00+09:00`);
  return !Number.isNaN(midnight.getTime()) && getKoreaDate(midnight) === text;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 if the YYYY-MM-DD `date` is a Sunday, up to 6 for a Saturday. */
export function getDayOfWeek(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns a Date whose UTC fields are Korea's local fields at `instant`. */
function shiftToKorea(instant: Date): Date {
  return new Date(instant.getTime() + KOREA_UTC_OFFSET_MS);
}
