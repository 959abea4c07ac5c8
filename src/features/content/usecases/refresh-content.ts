import { isFutureBundle, isNewerBundle } from "@/features/content/lib/bundle-precedence";
import { verifyContentBundle } from "@/features/content/lib/verify-content-bundle";
import type { ContentStore } from "@/features/content/stores/content-store";
import { writeDurableFile } from "@/services/durable-file";
import type { Services } from "@/services/services";

import { DOWNLOAD_FILE_NAME } from "./load-content";

type RefreshOutcome = "updated" | "not_newer" | "future_dated" | "write_failed";

/**
 * Downloads the bundle at `url` and, if it is newer, stores it and then puts it in `contentStore`.
 * Rejects if the download fails or is invalid. Outcomes that a retry cannot change resolve.
 */
export async function refreshContent(
  { bundleClient, clock, cryptoProvider, fileStorage }: Services,
  contentStore: ContentStore,
  url: string,
): Promise<RefreshOutcome> {
  const bundleText = await bundleClient.downloadBundle(url);
  const content = await verifyContentBundle(bundleText, cryptoProvider.computeSha256);
  if (!isNewerBundle(content.bundle, contentStore.getState().bundle)) return "not_newer";
  if (isFutureBundle(content.bundle, clock.getNow())) return "future_dated";

  try {
    writeDurableFile(fileStorage, DOWNLOAD_FILE_NAME, bundleText);
  } catch {
    // A journey started on an unstored bundle could find its route retired after a restart.
    return "write_failed";
  }
  contentStore.setState(content, true);
  return "updated";
}
