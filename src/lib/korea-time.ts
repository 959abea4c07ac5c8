// Korea has a fixed UTC+9 offset, so arithmetic replaces a time zone library, which on Hermes
// would need Intl polyfills.
const KOREA_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Returns the calendar date in Korea at `instant`, as YYYY-MM-DD. */
export function getKoreaDate(instant: Date): string {
  return new Date(instant.getTime() + KOREA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns whether `text` is a YYYY-MM-DD date that exists, which 2027-02-30 does not. */
export function isCalendarDate(text: string): boolean {
  const midnight = new Date(`${text}T00:00:00+09:00`);
  return !Number.isNaN(midnight.getTime()) && getKoreaDate(midnight) === text;
}
