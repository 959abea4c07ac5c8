import type { ContentIndex } from "@/features/content/lib/content-index";
import type { Phrase } from "@/features/content/schema";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { normalizePastedText } from "@/lib/pasted-text";

import { DEFAULT_PHRASE, HOTLINE_PHRASE } from "./app-phrases";
import { createPlacePhrase } from "./place-phrase";

export interface PhraseRequest {
  /** Takes precedence over `placeName`. */
  phraseId?: string;
  /** Text that the traveler typed. */
  placeName?: string;
}

/** Returns the phrase to display, or `undefined` if `phraseId` is unknown. */
export function resolvePhrase(
  { phraseId, placeName = "" }: PhraseRequest,
  content: ContentIndex,
  journey: ActiveJourney | undefined,
): Phrase | undefined {
  if (phraseId) {
    return (
      content.phrases.get(phraseId) ??
      // The phrases of a retired route exist only in the journey's snapshot.
      journey?.routeSnapshot.steps.find((step) => step.phraseId === phraseId)?.phrase ??
      [HOTLINE_PHRASE, DEFAULT_PHRASE].find(({ id }) => id === phraseId)
    );
  }

  const normalizedName = normalizePastedText(placeName);
  if (normalizedName === "") return DEFAULT_PHRASE;
  return createPlacePhrase(normalizedName, content.bundle.unsupportedDestinations);
}
