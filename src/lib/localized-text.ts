export const LANGUAGES = ["en", "ko"] as const;

export type Language = (typeof LANGUAGES)[number];

export interface LocalizedText {
  en: string;
  ko?: string;
}

/** Returns Korean for the language code "ko", and English for every other. */
export function resolveLanguage(languageCode: string | null): Language {
  return languageCode === "ko" ? "ko" : "en";
}

/** Returns the text in `language`, or in English if that one is missing or blank. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language]?.trim() || text.en;
}

/** Returns the text in the language other than `language`, unless both read the same. */
export function getPairedText(text: LocalizedText, language: Language): string | undefined {
  const pairedText = localizeText(text, language === "en" ? "ko" : "en");
  return pairedText === localizeText(text, language) ? undefined : pairedText;
}

export function getName(entity: { nameEn: string; nameKo: string }): Required<LocalizedText> {
  return { en: entity.nameEn, ko: entity.nameKo };
}

export function getTitle(entity: { titleEn: string; titleKo: string }): Required<LocalizedText> {
  return { en: entity.titleEn, ko: entity.titleKo };
}

export function getLabel(entity: { label: string; labelKo?: string }): LocalizedText {
  return { en: entity.label, ko: entity.labelKo };
}
