import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { createStylesHook } from "@/components/use-theme";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { useLocalize } from "@/i18n/use-localize";

import { StopItem, type StopPosition } from "./StopItem";
import { StopTrack } from "./StopTrack";

/** A longer list starts collapsed: its first stop, then its last TRAILING_STOP_COUNT stops. */
const MAX_UNCOLLAPSED_STOP_COUNT = 5;
const TRAILING_STOP_COUNT = 2;

interface StopListProps {
  step: ItineraryStep;
}

/** The stops of a bus or train ride. Renders nothing for any other step. */
export function StopList({ step }: StopListProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const [isExpanded, setIsExpanded] = useState(false);
  const { transitLeg, stops, line } = step;
  if (!transitLeg || !line || line.mode === "taxi") return null;

  const { direction } = transitLeg;
  const isDirectionOnSign = direction?.en === step.signTextEn;
  const isCollapsible = stops.length > MAX_UNCOLLAPSED_STOP_COUNT;
  const [firstItem, ...laterItems] = stops.map((stop, index) => (
    <StopItem
      key={index}
      stop={stop}
      position={getStopPosition(index, stops.length)}
      lineColor={line.color}
    />
  ));

  return (
    <Card style={styles.card}>
      {direction && !isDirectionOnSign && (
        <AppText variant="captionStrong" color="textSecondary" style={styles.caption}>
          {localize(direction)}
        </AppText>
      )}
      {firstItem}
      {isCollapsible && (
        <View style={styles.toggleRow}>
          <StopTrack lineColor={line.color} />
          <AppPressable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            testID="stop-list-toggle"
            style={styles.toggle}
          >
            <AppText color="textSecondary">
              {isExpanded
                ? t("journey.stops.collapse")
                : t("journey.stops.expand", { count: laterItems.length - TRAILING_STOP_COUNT })}
            </AppText>
            <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="textSecondary" />
          </AppPressable>
        </View>
      )}
      {isCollapsible && !isExpanded ? laterItems.slice(-TRAILING_STOP_COUNT) : laterItems}
      {transitLeg.hasUnlistedStops && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {t("journey.stops.unlisted")}
        </AppText>
      )}
    </Card>
  );
}

function getStopPosition(index: number, stopCount: number): StopPosition {
  if (index === 0) return "first";
  if (index === stopCount - 1) return "last";
  return index === stopCount - 2 ? "beforeLast" : "intermediate";
}

const useStyles = createStylesHook(({ space }) => ({
  card: { gap: 0, paddingVertical: space.xs },
  caption: { marginVertical: space.xxs },
  toggleRow: { flexDirection: "row" },
  toggle: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.xxs },
}));
