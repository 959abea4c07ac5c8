import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { useLocalize } from "@/i18n/use-localize";
import type { LocalizedText } from "@/lib/localized-text";

interface CheckListProps {
  checks: LocalizedText[];
}

export function CheckList({ checks }: CheckListProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  if (checks.length === 0) return null;

  return (
    <Section label={t("journey.check")}>
      {checks.map((check, index) => (
        <View key={index} style={styles.item}>
          <AppIcon icon={CircleCheck} size={22} color="successText" />
          <AppText variant="bodyLarge">{localize(check)}</AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: 10 },
});
