import { useCallback } from "react";

import { useTravelerStore } from "@/features/traveler/stores/traveler-store";
import { useServices } from "@/services/services-context";
import type { UsageEvent } from "@/services/usage-sink";

/** The only path to the usage sink. It needs the loaded store, so the opt-out is always known. */
export function useUsageReporter(): (event: UsageEvent) => void {
  const { usageSink } = useServices();
  const store = useTravelerStore();

  return useCallback(
    (event) => {
      const { usageOptOut, installId } = store.getState().settings;
      if (!usageOptOut) usageSink.sendRecord({ ...event, installId });
    },
    [store, usageSink],
  );
}
