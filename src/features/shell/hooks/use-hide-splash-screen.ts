import { useEffect } from "react";

import { useServices } from "@/services/services-context";

/** Hides the native splash screen once the calling component has mounted. */
export function useHideSplashScreen(): void {
  const { splashScreen } = useServices();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);
}
