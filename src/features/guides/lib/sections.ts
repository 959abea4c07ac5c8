import type { GuideSection } from "@/features/content/schema";
import { localizeText, type Language, type LocalizedText } from "@/lib/localized-text";

export function getHeading(section: GuideSection): LocalizedText {
  return { en: section.headingEn, ko: section.headingKo };
}

export function getParagraphs(section: GuideSection, language: Language): string[] {
  return localizeText({ en: section.bodyEn, ko: section.bodyKo }, language).split(/\s*\n\s*/);
}

/** Returns "01" for index 0. */
export function formatSectionNumber(index: number): string {
  return String(index + 1).padStart(2, "0");
}
