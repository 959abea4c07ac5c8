import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook, useTheme } from "@/components/use-theme";
import { HOTLINE_INTERNATIONAL_NUMBER, HOTLINE_NUMBER } from "@/constants/help-numbers";

const MAX_FONT_SIZE = 80;
/** The width of the typeface's widest digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;

interface PhoneNumberCardProps {
  phoneNumber: string;
}

/** Displays `phoneNumber` as large as fits on one line. */
export function PhoneNumberCard({ phoneNumber }: PhoneNumberCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const columnWidth = Math.min(useWindowDimensions().width, size.maxContentWidth);
  const textWidth = columnWidth - 2 * (space.gutter + space.md);
  const fontSize = Math.min(textWidth / (phoneNumber.length * DIGIT_WIDTH_RATIO), MAX_FONT_SIZE);

  return (
    <Card variant="filled" style={styles.card}>
      <AppText
        variant="title"
        selectable
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {phoneNumber}
      </AppText>
      {phoneNumber === HOTLINE_NUMBER && (
        <SplitRow accessible style={styles.international}>
          <AppText color="textSecondary">{t("recovery.cannotCall.foreignSim")}</AppText>
          <AppText variant="bodyStrong" selectable>
            {HOTLINE_INTERNATIONAL_NUMBER}
          </AppText>
        </SplitRow>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: { alignItems: "center", gap: 0, paddingVertical: space.lg },
  international: { justifyContent: "center", columnGap: space.xxs, maxWidth: "100%" },
}));
