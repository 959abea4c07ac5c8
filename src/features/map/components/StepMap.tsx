import { useCallback, useState, type ReactNode } from "react";

import { ScrollBody } from "@/components/ScrollBody";
import { createStylesHook } from "@/components/use-theme";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { usePageContent } from "@/features/map/hooks/use-page-content";
import { usePosition } from "@/features/map/hooks/use-position";
import type { MapScene } from "@/features/map/lib/scene";

import { InteractiveMap } from "./InteractiveMap";
import { MapFailureNotice } from "./MapFailureNotice";
import { MapLegend } from "./MapLegend";
import { PinList } from "./PinList";
import { PositionButton } from "./PositionButton";
import { PositionNotice } from "./PositionNotice";

interface StepMapProps {
  step: ItineraryStep;
  scene: MapScene;
}

/** The map and its pin list, which share one selection. The list outlives a failed map. */
export function StepMap({ step, scene }: StepMapProps): ReactNode {
  const styles = useStyles();
  const content = usePageContent(scene, step);
  const positionControls = usePosition(scene);
  const [selectedPinIndex, setSelectedPinIndex] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const handleFailure = useCallback(() => setHasFailed(true), []);

  const { positionState } = positionControls;
  const position = positionState.status === "nearby" ? positionState.position : undefined;
  const sharedProps = { selectedPinIndex, position, onSelectPin: setSelectedPinIndex };
  const pinList = <PinList pins={scene.pins} {...sharedProps} />;

  if (hasFailed) {
    return (
      <ScrollBody>
        <MapFailureNotice onRetry={() => setHasFailed(false)} />
        {pinList}
      </ScrollBody>
    );
  }
  return (
    <>
      <InteractiveMap
        content={content}
        positionButton={<PositionButton controls={positionControls} />}
        onFailure={handleFailure}
        {...sharedProps}
      />
      <PositionNotice positionState={positionState} />
      <ScrollBody style={styles.panel} contentContainerStyle={styles.panelContent}>
        {pinList}
        <MapLegend content={content} hasPosition={position !== undefined} />
      </ScrollBody>
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  panel: { flexGrow: 0, maxHeight: "38%" },
  panelContent: { gap: space.sm, paddingTop: space.sm },
}));
