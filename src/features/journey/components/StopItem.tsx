import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import type { Station } from "@/features/content/schema";
import { useLanguage } from "@/i18n/use-localize";
import { getName, getPairedText, localizeText } from "@/lib/localized-text";

import { StopTrack } from "./StopTrack";

const POSITION_STYLES = {
  first: { variant: "bodyStrong", color: "textPrimary", markerSize: 20 },
  intermediate: { variant: "body", color: "textSecondary", markerSize: 14 },
  beforeLast: { variant: "body", color: "textPrimary", markerSize: 16 },
  last: { variant: "subheading", color: "textPrimary", markerSize: 20 },
} as const;

export type StopPosition = keyof typeof POSITION_STYLES;

interface StopItemProps {
  stop: Station;
  position: StopPosition;
  lineColor: string;
}

export function StopItem({ stop, position, lineColor }: StopItemProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const { variant, color, markerSize } = POSITION_STYLES[position];
  const pairedName = getPairedText(getName(stop), language);
  const isLast = position === "last";

  return (
    <View accessible>
      <View style={styles.row}>
        <StopTrack
          lineColor={lineColor}
          markerSize={markerSize}
          hasLineAbove={position !== "first"}
          hasLineBelow={!isLast}
        />
        <SplitRow style={styles.names}>
          <AppText variant={variant} color={color}>
            {localizeText(getName(stop), language)}
          </AppText>
          {pairedName !== undefined && (
            <AppText variant={isLast ? variant : "body"} color={isLast ? color : "textSecondary"}>
              {pairedName}
            </AppText>
          )}
        </SplitRow>
      </View>
      {(position === "beforeLast" || isLast) && (
        <View style={styles.row}>
          <StopTrack lineColor={lineColor} hasLineAbove={!isLast} hasLineBelow={!isLast} />
          <AppText
            variant="captionStrong"
            color={isLast ? "primaryText" : "warningText"}
            style={styles.hint}
          >
            {t(`journey.stops.${position}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  row: { flexDirection: "row" },
  names: { flex: 1, rowGap: 0, paddingVertical: space.xs },
  hint: { marginTop: -space.xs, marginBottom: space.xxs },
}));
