import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import DoorOpen from "lucide-react-native/icons/door-open";
import Footprints from "lucide-react-native/icons/footprints";
import LogIn from "lucide-react-native/icons/log-in";
import Route from "lucide-react-native/icons/route";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { LineBadge } from "@/features/content/components/LineBadge";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import type { StepType } from "@/features/content/schema";
import { getStepSummaryParts } from "@/features/journey/lib/step-labels";

const STEP_TYPE_ICONS: Record<StepType, LucideIcon> = {
  reserve: CalendarCheck,
  walk: Footprints,
  buy: Ticket,
  board: LogIn,
  ride: Route,
  transfer: ArrowLeftRight,
  exit: DoorOpen,
};

interface StepMetadataProps {
  step: ItineraryStep;
}

/** The row above the instruction: the line or step type, the duration and the floor change. */
export function StepMetadata({ step }: StepMetadataProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { stepType, floorChange } = step;
  const boardedLine = step.transitLeg || stepType === "board" ? step.line : undefined;

  return (
    <SplitRow>
      <View style={styles.summary}>
        {boardedLine && <LineBadge line={boardedLine} />}
        {!boardedLine && stepType && (
          <AppIcon icon={STEP_TYPE_ICONS[stepType]} size={16} color="textSecondary" />
        )}
        <AppText variant="captionStrong" color="textSecondary">
          {getStepSummaryParts(step, t).join(" · ")}
        </AppText>
      </View>
      {floorChange && (
        <View
          accessible
          role="img"
          aria-label={t("journey.floorChange", floorChange)}
          style={styles.floorChange}
        >
          <AppText variant="controlSmall">{`${floorChange.from} → ${floorChange.to}`}</AppText>
        </View>
      )}
    </SplitRow>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    minHeight: 28,
  },
  floorChange: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.pill,
  },
}));
