import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { LocationProvider } from "@/services/location-provider";

export const locationProvider: LocationProvider = {
  requestLocationPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  isLocationEnabled: hasServicesEnabledAsync,
  async getCurrentPosition() {
    const { coords } = await getCurrentPositionAsync({
      // The default accuracy is 100 m, which cannot tell one station exit from the next.
      accuracy: Accuracy.High,
      // Declining that Android dialog would fail the request even when GPS works.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
