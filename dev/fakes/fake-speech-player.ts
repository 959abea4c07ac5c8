import type { SpeechPlayer } from "@/services/services";

interface FakeSpeechPlayer extends SpeechPlayer {
  /** Returns the text that is being spoken, or null. */
  getUtterance: () => string | null;
}

/** A silent player on a device that has a Korean voice. */
export function createFakeSpeechPlayer(): FakeSpeechPlayer {
  let utterance: string | null = null;

  return {
    getUtterance: () => utterance,
    findKoreanVoice: async () => "korean-voice",
    speakKorean(text) {
      utterance = text;
    },
    stopSpeech() {
      utterance = null;
    },
  };
}
