import { getEntities, getEntity } from "@/features/content/lib/content-index";
import type { Guide, GuideRange } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { listFareIds } from "../placeholders";
import type { GuideEntry, GuideRangeEntry } from "../schema";
import { compileCitations } from "./citations";

export function compileGuide(id: string, guide: GuideEntry, catalog: Catalog): Guide {
  return {
    id,
    topic: guide.topic,
    titleEn: guide.title.en,
    titleKo: guide.title.ko,
    summary: guide.summary,
    sections: guide.sections.map((section) => ({
      headingEn: section.heading.en,
      headingKo: section.heading.ko,
      bodyEn: section.body.en,
      bodyKo: section.body.ko,
      ranges: section.ranges?.map((range) => resolveRange(range, catalog).range),
      phraseIds: section.phrases,
      bookingUrls: section.bookingSources?.map(
        (sourceId) => getEntity(catalog.sources, sourceId).url,
      ),
    })),
    ...compileCitations(listFigureSourceIds(guide, catalog), guide.sources, catalog),
  };
}

function listFigureSourceIds(guide: GuideEntry, catalog: Catalog): string[] {
  const ranges = guide.sections.flatMap((section) => section.ranges ?? []);
  const faresInText = getEntities(catalog.fares, listFareIds(JSON.stringify(guide)));
  return [
    ...guide.figureSources,
    ...ranges.flatMap((range) => resolveRange(range, catalog).sourceIds),
    ...faresInText.flatMap(({ sources }) => sources),
  ];
}

function resolveRange(
  entry: GuideRangeEntry,
  catalog: Catalog,
): { range: GuideRange; sourceIds: string[] } {
  const { label } = entry;
  if ("fare" in entry) {
    const fare = getEntity(catalog.fares, entry.fare);
    return { range: { label, unit: "krw", ...fare.krw }, sourceIds: fare.sources };
  }
  if ("leg" in entry) {
    const leg = getEntity(catalog.legs, entry.leg);
    return { range: { label, unit: "minutes", ...leg.minutes }, sourceIds: leg.figureSources };
  }
  return { range: { label, unit: "minutes", ...entry.minutes }, sourceIds: entry.sources };
}
