import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconLabel } from "@/components/IconLabel";
import { LabeledValue } from "@/components/LabeledValue";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { LineSequence } from "@/features/content/components/LineSequence";
import { SourceChip } from "@/features/content/components/SourceChip";
import { getRouteTime } from "@/features/content/lib/entity-fields";
import type { Itinerary } from "@/features/content/lib/itinerary";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import { quoteFare } from "@/features/routes/lib/fares";
import { formatFareBasis } from "@/features/routes/lib/route-labels";
import { useLocalize } from "@/i18n/use-localize";
import { getTitle } from "@/lib/localized-text";

import { FareNotes } from "./FareNotes";
import { RouteBadges } from "./RouteBadges";

interface RouteSummaryProps {
  itinerary: Itinerary;
  instant: Date;
}

export function RouteSummary({ itinerary, instant }: RouteSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const { route } = itinerary;
  const quote = quoteFare(route, instant, useTripOptions().travelerCount);
  const basis = formatFareBasis(quote, t);
  const fareLabel = basis ? t("routes.detail.fareWithBasis", { basis }) : t("routes.detail.fare");

  return (
    <View style={styles.summary}>
      <LineSequence itinerary={itinerary} />
      <AppText variant="title" role="heading">
        {localize(getTitle(route))}
      </AppText>
      <SplitRow>
        <LabeledValue label={t("routes.detail.time")}>
          <RangeText range={getRouteTime(route)} unit="minutes" variant="subheading" />
        </LabeledValue>
        <LabeledValue label={fareLabel}>
          <RangeText range={quote.unitFare} unit="krw" variant="subheading" />
        </LabeledValue>
        <LabeledValue label={t("routes.detail.transfers")}>
          <AppText variant="subheading">{String(route.transfers)}</AppText>
        </LabeledValue>
      </SplitRow>
      <FareNotes quote={quote} />
      <RouteBadges route={route} />
      <View style={styles.provenance}>
        <SourceChip entity={route} />
        {route.isEstimate && (
          <IconLabel icon={Info} label={t("routes.detail.estimate")} variant="caption" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  summary: { gap: space.sm },
  provenance: { gap: space.xxs },
}));
