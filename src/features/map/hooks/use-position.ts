import { useState } from "react";

import type { PositionState } from "@/features/map/lib/position-state";
import type { MapScene } from "@/features/map/lib/scene";
import { locateTraveler } from "@/features/map/usecases/locate-traveler";
import { useServices } from "@/services/services-context";

export interface PositionControls {
  /** The result of the last request. It stays while the next one runs. */
  positionState: PositionState;
  isLocating: boolean;
  requestPosition: () => Promise<void>;
}

/** The position lives only in this state: it is never stored or sent, and ends with the screen. */
export function usePosition(scene: MapScene): PositionControls {
  const { locationProvider } = useServices();
  const [positionState, setPositionState] = useState<PositionState>({ status: "idle" });
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<void> {
    setIsLocating(true);
    setPositionState(await locateTraveler(locationProvider, scene));
    setIsLocating(false);
  }

  return { positionState, isLocating, requestPosition };
}
