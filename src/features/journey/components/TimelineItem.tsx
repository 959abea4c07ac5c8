import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RangeText } from "@/components/RangeText";
import { createStylesHook } from "@/components/use-theme";
import { BookingButton } from "@/features/content/components/BookingButton";
import { getInstruction, getStepFare } from "@/features/content/lib/entity-fields";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { getStepSummaryParts } from "@/features/journey/lib/step-labels";
import { useLocalize } from "@/i18n/use-localize";

import { StepDetails } from "./StepDetails";
import { TimelineMarker } from "./TimelineMarker";

interface TimelineItemProps {
  step: ItineraryStep;
  stepNumber: number;
  isCurrent: boolean;
  isLast: boolean;
}

export function TimelineItem({
  step,
  stepNumber,
  isCurrent,
  isLast,
}: TimelineItemProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = getStepSummaryParts(step, t).join(" · ");
  const fareRange = getStepFare(step);

  return (
    <View style={styles.item}>
      <TimelineMarker
        stepNumber={stepNumber}
        rideLine={step.transitLeg && step.line}
        isLast={isLast}
      />
      <View style={styles.body}>
        <AppPressable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <View style={styles.text}>
            <AppText variant="bodyStrong">{localize(getInstruction(step))}</AppText>
            <View style={styles.captions}>
              {isCurrent && (
                <AppText variant="captionStrong" color="primaryText">
                  {t("journey.currentStep")}
                </AppText>
              )}
              {summary !== "" && (
                <AppText variant="caption" color="textSecondary">
                  {summary}
                </AppText>
              )}
              {fareRange && <RangeText range={fareRange} unit="krw" variant="captionStrong" />}
            </View>
          </View>
          <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textTertiary" />
        </AppPressable>
        {isExpanded && <StepDetails step={step} />}
        {step.bookingUrl !== null && <BookingButton url={step.bookingUrl} style={styles.booking} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  item: { flexDirection: "row", gap: space.sm },
  body: { flex: 1, gap: space.xs, paddingBottom: space.sm },
  header: { flexDirection: "row", gap: space.xs, paddingTop: 3 },
  text: { flex: 1 },
  captions: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  booking: { alignSelf: "flex-start", maxWidth: "100%" },
}));
