import type { NetworkMonitor } from "@/services/services";

export function createFakeNetworkMonitor({ isOffline }: { isOffline: boolean }): NetworkMonitor {
  return {
    subscribe(onChange) {
      onChange(isOffline);
      return () => undefined;
    },
  };
}
