import type { Source } from "@/features/content/schema";
import { isHttpsUrl } from "@/lib/https-url";

import { getEntities, type ContentIndex } from "./content-index";

export interface SourcedEntity {
  sourceIds: string[];
  verifiedAt: string;
}

/** Returns the source whose https URL is exactly `url`. A link without one must not be opened. */
export function findLinkSource(content: ContentIndex, url: string): Source | undefined {
  if (!isHttpsUrl(url)) return undefined;
  return content.bundle.sources.find((source) => source.url === url);
}

/** Returns the evidence that gives `entity` its date, or else its first evidence. */
export function findPrimarySource(
  content: ContentIndex,
  entity: SourcedEntity,
): Source | undefined {
  const evidence = getEntities(content.sources, entity.sourceIds).filter(
    (source) => source.sourceType !== "booking",
  );
  return evidence.find((source) => source.verifiedAt === entity.verifiedAt) ?? evidence[0];
}
