import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/services/services-context";

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  // `useFocusEffect` sets state on mount, which would cost the screen one more commit.
  const isFocused = useIsFocused();

  useEffect(() => (isFocused ? wakeLock.acquire() : undefined), [isFocused, wakeLock]);
}
