import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WarningBar } from "@/components/WarningBar";
import { formatMeters } from "@/features/map/lib/format-meters";
import type { PositionState } from "@/features/map/lib/position-state";

interface PositionNoticeProps {
  positionState: PositionState;
}

/** Says why a tap on "Show my position" put no dot on the map. */
export function PositionNotice({ positionState }: PositionNoticeProps): ReactNode {
  const { t } = useTranslation();

  switch (positionState.status) {
    case "far": {
      const distance = formatMeters(positionState.distanceMeters);
      return <WarningBar icon={LocateOff} message={t("map.position.far", { distance })} />;
    }
    case "denied":
    case "disabled":
    case "unavailable":
      return <WarningBar icon={LocateOff} message={t(`map.position.${positionState.status}`)} />;
    default:
      return null;
  }
}
