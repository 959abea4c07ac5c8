import Maximize2 from "lucide-react-native/icons/maximize-2";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuItem } from "@/components/MenuItem";
import type { Phrase } from "@/features/content/schema";
import { useLanguage } from "@/i18n/use-localize";
import { getPairedText, localizeText } from "@/lib/localized-text";

interface PhraseRowProps {
  phrase: Phrase;
  onSelect: (phrase: Phrase) => void;
}

// Memoized, so that a keystroke in the filter renders only the rows that it adds.
export const PhraseRow = memo(function PhraseRow({ phrase, onSelect }: PhraseRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = localizeText(phrase, language);

  return (
    <MenuItem
      title={title}
      subtitle={getPairedText(phrase, language)}
      aria-label={title}
      accessibilityHint={t("phrases.openHint")}
      trailingIcon={Maximize2}
      onPress={() => onSelect(phrase)}
    />
  );
});
