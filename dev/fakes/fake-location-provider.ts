import type { DevicePosition, LocationProvider } from "@/services/location-provider";

/** A fixed position, or the way in which the request fails. */
export type LocationOutcome = DevicePosition | "denied" | "disabled" | "unavailable";

export function createFakeLocationProvider(outcome: LocationOutcome): LocationProvider {
  return {
    requestLocationPermission: async () => outcome !== "denied",
    isLocationEnabled: async () => outcome !== "disabled",
    async getCurrentPosition() {
      if (typeof outcome === "string") throw new Error(`simulated location failure "${outcome}"`);
      return outcome;
    },
  };
}
