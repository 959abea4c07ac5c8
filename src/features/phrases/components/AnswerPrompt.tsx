import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { useLanguage } from "@/i18n/use-localize";

interface AnswerPromptProps {
  isExpanded: boolean;
  /** Makes the prompt a button that expands and collapses the answers. */
  onToggle?: () => void;
}

/** Staff read the prompt, so it has Korean text in either interface language. */
export function AnswerPrompt({ isExpanded, onToggle }: AnswerPromptProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();

  const label = (
    <SplitRow style={styles.label}>
      <AppText variant="controlLarge" color="primaryText">
        {t("phrases.answers.prompt", { lng: "ko" })}
      </AppText>
      {language === "en" && (
        <AppText variant="controlSmall" color="textSecondary">
          {t("phrases.answers.prompt")}
        </AppText>
      )}
    </SplitRow>
  );

  if (!onToggle) {
    return (
      <View testID="answer-prompt" style={styles.row}>
        {label}
      </View>
    );
  }
  return (
    <AppPressable
      aria-expanded={isExpanded}
      onPress={onToggle}
      testID="answer-prompt"
      style={[styles.row, styles.button]}
    >
      {label}
      <AppIcon icon={isExpanded ? ChevronDown : ChevronUp} color="primaryText" />
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xxs, marginTop: space.md },
  button: {
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    backgroundColor: color.primaryContainer,
  },
  label: { flex: 1 },
}));
