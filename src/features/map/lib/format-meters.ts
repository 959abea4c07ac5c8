import { formatNumber } from "@/lib/number-range";

/** Rounds to 10 m, since neither a pin nor a phone's position is more exact. */
export function formatMeters(meters: number): string {
  const roundedMeters = Math.max(Math.round(meters / 10) * 10, 10);
  if (roundedMeters < 1000) return `${roundedMeters} m`;

  const kilometers = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
  return `${formatNumber(kilometers)} km`;
}
