import { useState } from "react";

import type { PositionState } from "@/features/map/lib/position-state";
import type { MapScene } from "@/features/map/lib/scene";
import { locateTraveler } from "@/features/map/usecases/locate-traveler";
import { useServices } from "@/services/services-context";

interface PositionControls {
  positionState: PositionState;
  requestPosition: () => Promise<void>;
}

/** The position lives only in this state: it is never stored or sent, and ends with the screen. */
export function usePosition(scene: MapScene): PositionControls {
  const { locationProvider } = useServices();
  const [positionState, setPositionState] = useState<PositionState>({ status: "idle" });

  async function requestPosition(): Promise<void> {
    setPositionState({ status: "locating" });
    setPositionState(await locateTraveler(locationProvider, scene));
  }

  return { positionState, requestPosition };
}
