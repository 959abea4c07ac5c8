import type { Destination } from "@/features/content/schema";
import type { LocalizedText } from "@/lib/localized-text";

export function getCityName(entity: { city: string; cityKo?: string }): LocalizedText {
  return { en: entity.city, ko: entity.cityKo };
}

/** Returns each city of `destinations` once, in first-seen order. */
export function listCities(destinations: Destination[]): LocalizedText[] {
  const cities = new Map(destinations.map(getCityName).map((city) => [city.en, city]));
  return [...cities.values()];
}
