import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/services/services-context";
import { useIsOffline } from "@/services/use-is-offline";

import { useContentStore } from "./stores/content-store";
import { refreshContent } from "./usecases/refresh-content";

const REFRESH_INTERVAL_MS = 12 * 60 * 60 * 1000;

/** Checks `url` for a newer bundle on mount, every 12 hours, and on reconnecting after a failure. */
export function useContentRefresh(url: string): void {
  const services = useServices();
  const contentStore = useContentStore();
  const isOffline = useIsOffline();

  useQuery({
    queryKey: ["content-refresh", url],
    // The query caches only the outcome, so it neither retains nor deep-compares a bundle.
    queryFn: () => refreshContent(services, contentStore, url),
    enabled: !isOffline,
    retry: 1,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
