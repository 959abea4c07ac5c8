import Maximize2 from "lucide-react-native/icons/maximize-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { Phrase } from "@/features/content/schema";
import { openPhrase } from "@/features/phrases/lib/open-phrase";
import { useLocalize } from "@/i18n/use-localize";
import { getPairedText, localizeText } from "@/lib/localized-text";

interface PhraseCardProps {
  phrase: Phrase;
  variant?: "outlined" | "filled";
}

/** A phrase with its meaning. Pressing it opens Show Korean. */
export function PhraseCard({ phrase, variant }: PhraseCardProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const meaning = getPairedText(phrase, "ko");

  return (
    <Card
      variant={variant}
      aria-label={localize(phrase)}
      accessibilityHint={t("phrases.openHint")}
      onPress={() => openPhrase(phrase)}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="heading">{localizeText(phrase, "ko")}</AppText>
        {meaning !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {meaning}
          </AppText>
        )}
      </View>
      <AppIcon icon={Maximize2} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2 },
});
