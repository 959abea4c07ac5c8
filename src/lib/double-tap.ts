const DOUBLE_TAP_INTERVAL_MS = 300;

export function isWithinDoubleTapInterval(startedAt: Date, now: Date): boolean {
  const elapsedMs = now.getTime() - startedAt.getTime();
  // A negative interval means that the clock was set back.
  return elapsedMs >= 0 && elapsedMs <= DOUBLE_TAP_INTERVAL_MS;
}
