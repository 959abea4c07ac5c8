import { useEffect, useState } from "react";

import { useServices } from "./services-context";

/** False until the device has reported that it has no connection. */
export function useIsOffline(): boolean {
  const { networkMonitor } = useServices();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => networkMonitor.subscribe(setIsOffline), [networkMonitor]);

  return isOffline;
}
