import { useFocusEffect } from "expo-router";
import { create } from "zustand";

const useOpenSheetCount = create(() => 0);

function registerSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Counts the calling sheet as open while its screen is focused. */
export function useSheetRegistration(): void {
  useFocusEffect(registerSheet);
}

export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
