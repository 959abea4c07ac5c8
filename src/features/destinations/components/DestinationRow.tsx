import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { IconLabel } from "@/components/IconLabel";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";
import { useOpenDestination } from "@/features/destinations/hooks/use-open-destination";
import type { DestinationMatch } from "@/features/destinations/lib/search/search-result";
import { getOverallTime } from "@/features/destinations/lib/travel-time";
import { formatSpokenRange } from "@/i18n/format";
import { useLanguage, useLocalize } from "@/i18n/use-localize";
import { getName, getPairedText } from "@/lib/localized-text";

export const DestinationRow = memo(function DestinationRow({
  destination,
  landmark,
}: DestinationMatch): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const openDestination = useOpenDestination();
  const time = getOverallTime(useContent().routesByDestinationId.get(destination.id));
  const name = localize(getName(destination));
  const pairedName = getPairedText(getName(destination), useLanguage());
  const landmarkName = landmark && localize(getName(landmark));
  const summary = destination.summary && !landmark ? localize(destination.summary) : undefined;
  const spokenTime = time && formatSpokenRange(time, "minutes", t);

  return (
    <AppPressable
      aria-label={[name, landmarkName, summary, spokenTime].filter(Boolean).join(", ")}
      onPress={() => openDestination(destination.id)}
      style={styles.row}
    >
      <SplitRow style={styles.body}>
        <View style={styles.text}>
          <View style={styles.names}>
            <AppText variant="subheading">{name}</AppText>
            {pairedName !== undefined && <AppText color="textSecondary">{pairedName}</AppText>}
          </View>
          {landmarkName !== undefined && (
            <IconLabel icon={MapPin} label={landmarkName} color="primaryText" />
          )}
          {summary !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          )}
        </View>
        {time && (
          <RangeText range={time} unit="minutes" variant="captionStrong" color="textSecondary" />
        )}
      </SplitRow>
      <AppIcon icon={ChevronRight} size={18} color="textTertiary" />
    </AppPressable>
  );
});

const useStyles = createStylesHook(({ size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.mainButton,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: 10,
  },
  body: { flex: 1, columnGap: space.xs, rowGap: 0 },
  // The time wraps below the text when it would leave the text less than this basis.
  text: { flexBasis: 170, flexGrow: 1 },
  names: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    flexShrink: 1,
    columnGap: 6,
  },
}));
