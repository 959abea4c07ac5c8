import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { updateSettings, useTravelerStore } from "@/features/traveler/stores/traveler-store";
import { useLanguage } from "@/i18n/use-localize";

interface LanguageSwitchProps {
  isCompact?: boolean;
}

/** Each language is named in itself, so the switch is readable whichever one is selected. */
export function LanguageSwitch({ isCompact }: LanguageSwitchProps): ReactNode {
  const { t } = useTranslation();
  const store = useTravelerStore();

  return (
    <SegmentedControl
      label={t("common.language")}
      options={[
        { value: "en", label: isCompact ? "EN" : "English", accessibilityLabel: "English" },
        { value: "ko", label: "한국어" },
      ]}
      selectedValue={useLanguage()}
      onSelect={(language) => updateSettings(store, { language })}
    />
  );
}
