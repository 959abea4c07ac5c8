import type { ContentBundle } from "@/features/content/schema";

const MAX_CLOCK_SKEW_MS = 2 * 24 * 60 * 60 * 1000;

type BundleRelease = Pick<ContentBundle, "publishedAt" | "version">;

/** Compares `publishedAt`, and then `version` by its numbers, so "2027.01.10" follows "2027.01.9". */
export function isNewerBundle(candidate: BundleRelease, current: BundleRelease): boolean {
  const intervalMs = Date.parse(candidate.publishedAt) - Date.parse(current.publishedAt);
  if (intervalMs !== 0) return intervalMs > 0;
  return new Intl.Collator("en", { numeric: true }).compare(candidate.version, current.version) > 0;
}

/** A bundle with a mistyped future date must be ignored: it would outrank every later update. */
export function isFutureBundle({ publishedAt }: BundleRelease, now: Date): boolean {
  return Date.parse(publishedAt) - now.getTime() > MAX_CLOCK_SKEW_MS;
}
