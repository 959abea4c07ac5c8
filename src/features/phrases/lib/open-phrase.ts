import { router } from "expo-router";
import { Keyboard } from "react-native";

import type { Phrase } from "@/features/content/schema";

export function openPhrase(phrase: Phrase): void {
  // The keyboard of a filter field would otherwise cover the phrase.
  Keyboard.dismiss();
  router.navigate({ pathname: "/show-korean", params: { phraseId: phrase.id } });
}
