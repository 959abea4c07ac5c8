import type { DevicePosition } from "@/services/location-provider";

import { measureDistance } from "./projection";
import { getFocusCoordinates, type MapScene } from "./scene";

/** It spans the way from Incheon Airport to central Seoul. */
const MAX_NEARBY_METERS = 60_000;

export type PositionState =
  | { status: "idle" }
  | { status: "denied" | "disabled" | "unavailable" }
  | { status: "far"; distanceMeters: number }
  | { status: "nearby"; position: DevicePosition };

/** A position beside a ride's path is nearby, however far both of its pins are. */
export function classifyPosition(position: DevicePosition, scene: MapScene): PositionState {
  const distanceMeters = Math.min(
    ...getFocusCoordinates(scene).map((coordinate) => measureDistance(position, coordinate)),
  );
  return distanceMeters > MAX_NEARBY_METERS
    ? { status: "far", distanceMeters }
    : { status: "nearby", position };
}
