import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { createStylesHook } from "@/components/use-theme";
import type { PositionControls } from "@/features/map/hooks/use-position";

interface PositionButtonProps {
  controls: PositionControls;
}

/** Renders nothing after a denial. */
export function PositionButton({ controls }: PositionButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { positionState, isLocating, requestPosition } = controls;
  if (positionState.status === "denied") return null;

  const action = positionState.status === "nearby" ? "update" : "show";
  return (
    <Button
      variant="outline"
      size="medium"
      icon={LocateFixed}
      label={t(`map.position.${isLocating ? "locating" : action}`)}
      isDisabled={isLocating}
      onPress={requestPosition}
      testID="show-position"
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook(({ radius, space }) => ({
  button: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
}));
