import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/lib/korea-time";

import { useServices } from "./services-context";

/** Returns the current time, refreshed on each minute boundary and when the app becomes active. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const timeoutId = setTimeout(refreshNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshNow();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, now]);

  return now;
}
