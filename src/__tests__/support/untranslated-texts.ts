import { DEFAULT_PHRASE } from "@/features/phrases/lib/app-phrases";
import { containsHangul } from "@/lib/hangul";

import { shippedBundle } from "./shipped-bundle";

const { destinations, hubs, phrases, stations, steps } = shippedBundle;

/** English that the Korean interface displays on purpose: meanings, signs and paired names. */
const BILINGUAL_TEXTS = new Set([
  "Iriro",
  "English",
  DEFAULT_PHRASE.en,
  ...phrases.flatMap((phrase) => [phrase, ...(phrase.answers ?? [])]).map(({ en }) => en),
  ...steps.map((step) => step.signTextEn),
  ...steps.flatMap((step) => step.pins).map((pin) => pin.label),
  ...hubs.flatMap((hub) => hub.airlines ?? []).map(({ en }) => en),
  ...[...destinations, ...stations].map(({ nameEn }) => nameEn),
]);

/** Returns the texts that have English words, no Hangul, and no reason to be in English. */
export function findUntranslatedTexts(texts: string[]) {
  return texts.filter(
    (text) => /[a-z]{2}/.test(text) && !containsHangul(text) && !BILINGUAL_TEXTS.has(text),
  );
}
