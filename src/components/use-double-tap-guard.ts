import { useEffect, useRef } from "react";

import { isWithinDoubleTapInterval } from "@/lib/double-tap";
import { useServices } from "@/services/services-context";

/** Returns a predicate: whether a touch repeats the tap that mounted the calling component. */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useServices();
  const mountedAt = useRef<Date>(null);

  useEffect(() => {
    mountedAt.current = clock.getNow();
  }, [clock]);

  return () => !mountedAt.current || isWithinDoubleTapInterval(mountedAt.current, clock.getNow());
}
