import { getEntity } from "@/features/content/lib/content-index";

import type { Catalog } from "../load/catalog";

export interface Citations {
  /** The first is the source that sets `verifiedAt`. */
  sourceIds: string[];
  verifiedAt: string;
}

/**
 * Dates a route or guide by the oldest of `figureSourceIds`, the sources of its fares, times and
 * hours. One without figures is dated by the oldest of `otherSourceIds`.
 */
export function compileCitations(
  figureSourceIds: string[],
  otherSourceIds: string[],
  catalog: Catalog,
): Citations {
  const datedSources = (figureSourceIds.length > 0 ? figureSourceIds : otherSourceIds)
    .map((id) => ({ id, verifiedAt: getEntity(catalog.sources, id).verifiedAt }))
    .sort((first, second) => first.verifiedAt.localeCompare(second.verifiedAt));
  return {
    sourceIds: [...new Set([...datedSources.map(({ id }) => id), ...otherSourceIds])],
    verifiedAt: datedSources[0]?.verifiedAt ?? "",
  };
}
