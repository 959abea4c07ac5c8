import type { Journey } from "@/features/traveler/lib/traveler-state";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns whether a tap at `now` is the second half of the double tap that last changed `journey`.
 * Start journey, Done and Home occupy the same area on consecutive screens, so the guard belongs
 * to the journey and not to one button.
 */
export function isRepeatedTap(journey: Journey, now: Date): boolean {
  const elapsedMs = now.getTime() - Date.parse(journey.updatedAt);
  // A negative interval means that the clock was set back.
  return elapsedMs >= 0 && elapsedMs <= DOUBLE_TAP_INTERVAL_MS;
}
