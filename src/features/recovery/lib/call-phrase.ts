import {
  AMBULANCE_NUMBER,
  HOTLINE_INTERNATIONAL_NUMBER,
  HOTLINE_NUMBER,
  POLICE_NUMBER,
} from "@/constants/help-numbers";
import type { ContentIndex } from "@/features/content/lib/content-index";
import type { Phrase } from "@/features/content/schema";
import { HOTLINE_PHRASE } from "@/features/phrases/lib/app-phrases";

const BORROW_PHONE_PHRASE_ID = "borrow-phone";
const EMERGENCY_PHRASE_IDS = new Map([
  [POLICE_NUMBER, "call-police"],
  [AMBULANCE_NUMBER, "call-ambulance"],
]);

export function isHotlineNumber(phoneNumber: string): boolean {
  return phoneNumber === HOTLINE_NUMBER || phoneNumber === HOTLINE_INTERNATIONAL_NUMBER;
}

/** Returns the phrase that asks for help calling `phoneNumber`, or else for the hotline. */
export function getCallPhrase(content: ContentIndex, phoneNumber: string): Phrase {
  if (isHotlineNumber(phoneNumber)) return HOTLINE_PHRASE;
  const phraseId = EMERGENCY_PHRASE_IDS.get(phoneNumber) ?? BORROW_PHONE_PHRASE_ID;
  return content.phrases.get(phraseId) ?? HOTLINE_PHRASE;
}
