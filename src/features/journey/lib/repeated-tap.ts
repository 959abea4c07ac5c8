import type { Journey } from "@/features/traveler/lib/traveler-state";
import { isWithinDoubleTapInterval } from "@/lib/double-tap";

/**
 * Returns whether a tap at `now` is the second half of the double tap that last changed `journey`.
 * Start journey, Done and Home occupy the same area on consecutive screens, so the guard belongs
 * to the journey and not to one button.
 */
export function isRepeatedTap(journey: Journey, now: Date): boolean {
  return isWithinDoubleTapInterval(new Date(journey.updatedAt), now);
}
