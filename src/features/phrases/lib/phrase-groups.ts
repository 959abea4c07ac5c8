import type { Phrase } from "@/features/content/schema";
import { PHRASE_SITUATIONS } from "@/features/content/schema/phrase";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { groupBy } from "@/lib/group-by";

import { HOTLINE_PHRASE } from "./app-phrases";

/** "general" holds the phrases that have no `situation`. */
const GROUP_KEYS = ["general", ...PHRASE_SITUATIONS] as const;

export type PhraseGroupKey = (typeof GROUP_KEYS)[number];

/** Has the shape of a SectionList section. */
export interface PhraseGroup {
  key: PhraseGroupKey;
  data: Phrase[];
}

/** Groups every phrase that does not belong to a step, and the hotline phrase. */
export function groupBySituation(phrases: Phrase[]): PhraseGroup[] {
  const phrasesByKey = groupBy(
    [...phrases.filter(({ category }) => category !== "step"), HOTLINE_PHRASE],
    ({ situation }) => situation ?? "general",
  );
  return GROUP_KEYS.flatMap((key) => {
    const data = phrasesByKey.get(key);
    return data ? [{ key, data }] : [];
  });
}

/** Returns each phrase of the journey once, in travel order, without that of the current step. */
export function getOtherStepPhrases(journey: ActiveJourney): Phrase[] {
  const currentPhraseId = getCurrentStep(journey).phraseId;
  const phrasesById = new Map<string, Phrase>();
  for (const { phrase } of journey.routeSnapshot.steps) {
    if (phrase && phrase.id !== currentPhraseId) phrasesById.set(phrase.id, phrase);
  }
  return [...phrasesById.values()];
}
