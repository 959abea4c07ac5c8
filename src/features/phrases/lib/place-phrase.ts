import type { Phrase, SearchableName } from "@/features/content/schema";
import { getName, localizeText, type LocalizedText } from "@/lib/localized-text";

export const MAX_PLACE_NAME_LENGTH = 40;

const PLACE_ANSWERS = [
  { ko: "버스를 타세요", en: "Take a bus" },
  { ko: "기차를 타세요", en: "Take a train" },
  { ko: "적어 드릴게요", en: "I will write it down for you" },
  { ko: "잘 모르겠어요", en: "I am not sure" },
];

/** Asks the way to `placeName`, by its Korean name if it is one of `knownPlaces`. */
export function createPlacePhrase(placeName: string, knownPlaces: SearchableName[]): Phrase {
  const name = findKnownName(placeName, knownPlaces) ?? { en: truncatePlaceName(placeName) };
  return {
    id: "app-way-to-place",
    category: "general",
    situation: "directions",
    // Unlike 로/으로, the particle 까지 has one form after any name.
    ko: `실례합니다. ${localizeText(name, "ko")}까지 어떻게 가나요?`,
    en: `Excuse me. How do I get to ${name.en}?`,
    answers: PLACE_ANSWERS,
  };
}

function findKnownName(placeName: string, places: SearchableName[]): LocalizedText | undefined {
  const lowerCaseName = placeName.toLowerCase();
  const place = places.find(({ nameEn, nameKo, aliases = [] }) =>
    [nameEn, nameKo, ...aliases].some((name) => name.toLowerCase() === lowerCaseName),
  );
  return place && getName(place);
}

function truncatePlaceName(placeName: string): string {
  const characters = Array.from(placeName);
  if (characters.length <= MAX_PLACE_NAME_LENGTH) return placeName;
  return `${characters.slice(0, MAX_PLACE_NAME_LENGTH).join("")}…`;
}
