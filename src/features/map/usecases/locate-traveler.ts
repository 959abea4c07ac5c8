import { classifyPosition, type PositionState } from "@/features/map/lib/position-state";
import type { MapScene } from "@/features/map/lib/scene";
import type { DevicePosition, LocationProvider } from "@/services/location-provider";

const POSITION_TIMEOUT_MS = 15_000;

/** Asks for permission and reads the position once. It never rejects. */
export async function locateTraveler(
  locationProvider: LocationProvider,
  scene: MapScene,
): Promise<PositionState> {
  try {
    // Checked first, because iOS reports a denial to every app while location is switched off.
    if (!(await locationProvider.isLocationEnabled())) return { status: "disabled" };
    if (!(await locationProvider.requestLocationPermission())) return { status: "denied" };
    return classifyPosition(await getPositionWithTimeout(locationProvider), scene);
  } catch {
    return { status: "unavailable" };
  }
}

function getPositionWithTimeout(locationProvider: LocationProvider): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void locationProvider
      .getCurrentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}
