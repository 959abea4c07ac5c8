export interface DevicePosition {
  lat: number;
  lng: number;
  /** The radius of uncertainty, or null if the device reports none. */
  accuracyMeters: number | null;
}

export interface LocationProvider {
  /** Asks for when-in-use permission, and resolves to whether it is granted. */
  requestLocationPermission: () => Promise<boolean>;
  /** Resolves to whether location is switched on for the whole device. */
  isLocationEnabled: () => Promise<boolean>;
  /** Has no timeout: underground it may never settle. */
  getCurrentPosition: () => Promise<DevicePosition>;
}
