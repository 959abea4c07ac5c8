import { useEffect } from "react";
import { create } from "zustand";

import { useServices } from "@/services/services-context";

// Outlives the screen, so that only the first lookup of a run causes a render.
const useVoiceId = create<string | null>(() => null);

/** Returns the id of the device's Korean voice, or null. Every mount repeats the lookup. */
export function useKoreanVoice(): string | null {
  const { speechPlayer } = useServices();

  useEffect(() => {
    void speechPlayer.findKoreanVoice().then((voiceId) => useVoiceId.setState(voiceId));
  }, [speechPlayer]);

  return useVoiceId();
}
