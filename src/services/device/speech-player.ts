import * as Speech from "expo-speech";

import type { SpeechPlayer } from "@/services/services";

import { ignoreRejection } from "./ignore-rejection";

// "ko", "ko-KR" or "ko_KR", but not "kok", which is Konkani.
const KOREAN_LANGUAGE_TAG = /^ko([-_]|$)/i;

export const speechPlayer: SpeechPlayer = {
  async findKoreanVoice() {
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    return voices.find((voice) => KOREAN_LANGUAGE_TAG.test(voice.language))?.identifier ?? null;
  },
  speakKorean(text, voiceId) {
    // Utterances queue unless stopped. Android cannot parse "ko-KR" as a language.
    const speakText = () => Speech.speak(text, { language: "ko", voice: voiceId });
    ignoreRejection(Speech.stop().then(speakText));
  },
  stopSpeech: () => ignoreRejection(Speech.stop()),
};
