import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import Nfc from "lucide-react-native/icons/nfc";
import Ticket from "lucide-react-native/icons/ticket";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { getStepFare } from "@/features/content/lib/entity-fields";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { useLocalize } from "@/i18n/use-localize";

const PAY_METHOD_ICONS: Record<ItineraryStep["payMethod"], LucideIcon> = {
  transit_card: Nfc,
  card: CreditCard,
  cash: Banknote,
  ticket: Ticket,
  none: Wallet,
};

interface PaymentBlockProps {
  step: ItineraryStep;
}

export function PaymentBlock({ step }: PaymentBlockProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const fareRange = getStepFare(step);
  const isPerVehicle = fareRange !== undefined && step.line?.mode === "taxi";

  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={PAY_METHOD_ICONS[step.payMethod]} style={styles.icon} />
        <SplitRow style={styles.summary}>
          <View style={styles.method}>
            <AppText variant="caption" color="textSecondary">
              {t(isPerVehicle ? "journey.pay.perVehicle" : "journey.pay.label")}
            </AppText>
            <AppText variant="bodyStrong">{t(`journey.pay.method.${step.payMethod}`)}</AppText>
          </View>
          {fareRange && <RangeText range={fareRange} unit="krw" variant="subheading" />}
        </SplitRow>
      </View>
      {step.paymentNote && <AppText color="textSecondary">{localize(step.paymentNote)}</AppText>}
      {step.paymentFallback && (
        <View style={styles.fallback}>
          <AppText variant="captionStrong">{t("journey.pay.fallback")}</AppText>
          <AppText color="textSecondary">{localize(step.paymentFallback)}</AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  card: { marginTop: space.xxs, paddingVertical: space.sm },
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  icon: { backgroundColor: color.background },
  summary: { flex: 1 },
  method: { flexShrink: 1 },
  fallback: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.border },
}));
