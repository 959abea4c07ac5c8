import { getAgeInDays, STALE_AFTER_DAYS } from "@/features/content/lib/staleness";
import type { ContentBundle, Source } from "@/features/content/schema";

const WARNING_DAYS = 30;

/** Lists the sources that are stale at `now` or will be within 30 days, oldest first. */
export function formatStalenessReport(bundle: ContentBundle, now: Date): string {
  const paragraphs = bundle.sources
    .filter(({ verifiedAt }) => getAgeInDays(verifiedAt, now) + WARNING_DAYS > STALE_AFTER_DAYS)
    .sort((first, second) => first.verifiedAt.localeCompare(second.verifiedAt))
    .map((source) => formatSource(source, bundle, now));
  return [...paragraphs, `Stale now or within ${WARNING_DAYS} days: ${paragraphs.length}`].join(
    "\n\n",
  );
}

function formatSource(source: Source, bundle: ContentBundle, now: Date): string {
  const daysUntilStale = STALE_AFTER_DAYS + 1 - getAgeInDays(source.verifiedAt, now);
  const status = daysUntilStale > 0 ? `stale in ${daysUntilStale} d` : "stale";
  return [
    `${source.id} (${source.verifiedAt}, ${status})`,
    `  ${source.url}`,
    ...formatDependents("route", bundle.routes, source.id),
    ...formatDependents("guide", bundle.guides, source.id),
  ].join("\n");
}

function formatDependents(
  kind: string,
  entities: { id: string; sourceIds: string[] }[],
  sourceId: string,
): string[] {
  return entities
    .filter(({ sourceIds }) => sourceIds.includes(sourceId))
    .map(({ id, sourceIds }) => {
      const suffix = sourceIds[0] === sourceId ? " (sets its date)" : "";
      return `  ${kind} ${id}${suffix}`;
    });
}
