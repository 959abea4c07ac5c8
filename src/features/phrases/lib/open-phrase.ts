import { router } from "expo-router";

import type { Phrase } from "@/features/content/schema";

export function openPhrase(phrase: Phrase): void {
  router.navigate({ pathname: "/show-korean", params: { phraseId: phrase.id } });
}
