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
    // The default accuracy is 100 m, which cannot tell one station exit from the next.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
