import { HOTLINE_NUMBER } from "@/constants/help-numbers";
import type { Phrase } from "@/features/content/schema";

// Constants rather than content, so that they are available with any bundle.

export const HOTLINE_PHRASE: Phrase = {
  id: "app-call-hotline",
  category: "general",
  situation: "emergency",
  ko: `통역이 필요해요. 관광안내 ${HOTLINE_NUMBER}에 전화해 주시겠어요?`,
  en: `I need an interpreter. Could you call the tourist hotline, ${HOTLINE_NUMBER}, for me?`,
};

/** Displayed for a step that has no phrase of its own. */
export const DEFAULT_PHRASE: Phrase = {
  id: "app-ask-for-help",
  category: "general",
  ko: "실례합니다. 길 좀 알려 주시겠어요?",
  en: "Excuse me. Could you show me the way?",
};
