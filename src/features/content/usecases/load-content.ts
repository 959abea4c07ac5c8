import type { ContentIndex } from "@/features/content/lib/content-index";
import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";
import type { Services } from "@/services/services";

export async function loadContent({ assetReader }: Services): Promise<ContentIndex> {
  return parseContentBundle(await assetReader.readText("contentBundle"));
}
