import type { Clock } from "@/services/services";

/** A Wednesday afternoon in Korea, when every daytime service runs. */
export const DEFAULT_NOW = "2027-01-13T14:00:00+09:00";

export interface FakeClock extends Clock {
  setNow: (isoDateTime: string) => void;
  advanceTime: (durationMs: number) => void;
}

/** Stands still until it is set or advanced. */
export function createFakeClock(isoDateTime: string = DEFAULT_NOW): FakeClock {
  let nowMs = Date.parse(isoDateTime);
  return {
    getNow: () => new Date(nowMs),
    setNow(newDateTime) {
      nowMs = Date.parse(newDateTime);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
