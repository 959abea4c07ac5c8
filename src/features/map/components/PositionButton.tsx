import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { createStylesHook } from "@/components/use-theme";
import type { PositionState } from "@/features/map/lib/position-state";

const LABEL_KEYS = {
  idle: "show",
  locating: "locating",
  nearby: "update",
  far: "show",
  disabled: "show",
  unavailable: "show",
} as const;

interface PositionButtonProps {
  status: PositionState["status"];
  onPress: () => void;
}

/** Renders nothing after a denial. */
export function PositionButton({ status, onPress }: PositionButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  if (status === "denied") return null;

  return (
    <Button
      variant="outline"
      size="medium"
      icon={LocateFixed}
      label={t(`map.position.${LABEL_KEYS[status]}`)}
      isDisabled={status === "locating"}
      onPress={onPress}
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
