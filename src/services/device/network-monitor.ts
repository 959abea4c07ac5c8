import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "@/services/services";

import { ignoreRejection } from "./ignore-rejection";

export const networkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    // An undefined `isConnected` means unknown, which is not reported as offline.
    const reportState = (state: NetworkState) => onChange(state.isConnected === false);
    const subscription = addNetworkStateListener(reportState);
    ignoreRejection(getNetworkStateAsync().then(reportState));
    return () => subscription.remove();
  },
};
