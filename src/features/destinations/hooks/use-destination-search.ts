import { useEffect, useMemo } from "react";

import { useContent } from "@/features/content/stores/content-store";
import { searchDestinations } from "@/features/destinations/lib/search/search-destinations";
import { createSearchIndexBuilder } from "@/features/destinations/lib/search/search-index";
import {
  UNFILTERED_RESULT,
  type SearchResult,
} from "@/features/destinations/lib/search/search-result";

export function useDestinationSearch(hubId: string, query: string): SearchResult {
  const content = useContent();
  const builder = useMemo(() => createSearchIndexBuilder(content, hubId), [content, hubId]);

  // Indexing in batches between frames delays neither the first render nor the first keystroke.
  useEffect(() => {
    let timeoutId = setTimeout(runBatch);
    function runBatch(): void {
      if (builder.indexNextBatch()) timeoutId = setTimeout(runBatch);
    }
    return () => clearTimeout(timeoutId);
  }, [builder]);

  return useMemo(
    () => (query === "" ? UNFILTERED_RESULT : searchDestinations(builder.completeIndex(), query)),
    [builder, query],
  );
}
