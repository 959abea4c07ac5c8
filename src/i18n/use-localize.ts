import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import {
  localizeText,
  resolveLanguage,
  type Language,
  type LocalizedText,
} from "@/lib/localized-text";

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

/** Returns a function that selects the interface language from a content text. */
export function useLocalize(): (text: LocalizedText) => string {
  const language = useLanguage();

  return useCallback((text) => localizeText(text, language), [language]);
}
