import Accessibility from "lucide-react-native/icons/accessibility";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconLabel } from "@/components/IconLabel";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { LineSequence } from "@/features/content/components/LineSequence";
import { SourceChip } from "@/features/content/components/SourceChip";
import { resolveItinerary } from "@/features/content/lib/itinerary";
import type { Route } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { useSpokenSummary } from "@/features/routes/hooks/use-spoken-summary";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import { quoteFare } from "@/features/routes/lib/fares";
import { formatStepFreeAccess, formatTransfers } from "@/features/routes/lib/route-labels";
import { getServiceStatus } from "@/features/routes/lib/service-status";

import { FareNotes } from "./FareNotes";
import { RouteBadges } from "./RouteBadges";
import { RouteRowFigures } from "./RouteRowFigures";
import { ServiceStatusLabel } from "./ServiceStatusLabel";

interface RouteRowProps {
  route: Route;
  instant: Date;
  onOpen: (routeId: string) => void;
}

/** Memoized, so that sorting the list or opening a sheet renders no row again. */
export const RouteRow = memo(function RouteRow({
  route,
  instant,
  onOpen,
}: RouteRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const content = useContent();
  const { travelerCount, isStepFree } = useTripOptions();
  const status = getServiceStatus(route, content.bundle, instant);
  const quote = quoteFare(route, instant, travelerCount);
  const spokenSummary = useSpokenSummary(route, status, quote);

  return (
    <Card
      aria-label={spokenSummary}
      onPress={() => onOpen(route.id)}
      testID={`route-${route.id}`}
      style={styles.card}
    >
      <SplitRow style={styles.header}>
        {/* TalkBack would otherwise stop on each badge inside the row. */}
        <View aria-hidden style={styles.lines}>
          <LineSequence itinerary={resolveItinerary(content, route)} />
        </View>
        <AppText variant="captionStrong" color="textSecondary">
          {formatTransfers(route, t)}
        </AppText>
      </SplitRow>
      <RouteRowFigures route={route} quote={quote} />
      <FareNotes quote={quote} />
      <RouteBadges route={route} />
      <ServiceStatusLabel status={status} />
      {isStepFree && (
        <IconLabel
          icon={Accessibility}
          label={formatStepFreeAccess(route, t)}
          color={route.stepFreeAccess === "yes" ? "successText" : "warningText"}
        />
      )}
      <SourceChip entity={route} />
    </Card>
  );
});

const useStyles = createStylesHook(({ space }) => ({
  card: { gap: space.xs, marginBottom: space.sm, padding: 14 },
  header: { columnGap: space.xxs },
  lines: { flexShrink: 1 },
}));
