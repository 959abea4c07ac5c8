import { isNewerBundle } from "@/features/content/lib/bundle-precedence";
import type { ContentIndex } from "@/features/content/lib/content-index";
import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";
import { verifyContentBundle } from "@/features/content/lib/verify-content-bundle";
import { readDurableFile } from "@/services/durable-file";
import type { Services } from "@/services/services";

export const DOWNLOAD_FILE_NAME = "downloaded-bundle.json";

/** Resolves to the newer of the shipped bundle and the stored download. */
export async function loadContent(services: Services): Promise<ContentIndex> {
  const [shipped, downloaded] = await Promise.all([
    services.assetReader.readText("contentBundle").then(parseContentBundle),
    // An unreadable download counts as absent. The next refresh replaces it.
    loadDownloadedContent(services).catch(() => null),
  ]);
  return downloaded && isNewerBundle(downloaded.bundle, shipped.bundle) ? downloaded : shipped;
}

async function loadDownloadedContent({
  fileStorage,
  cryptoProvider,
}: Services): Promise<ContentIndex | null> {
  const bundleText = await readDurableFile(fileStorage, DOWNLOAD_FILE_NAME);
  return bundleText === null ? null : verifyContentBundle(bundleText, cryptoProvider.computeSha256);
}
