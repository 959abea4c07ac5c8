import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { useLanguage } from "@/i18n/use-localize";
import { localizeText, type LocalizedText } from "@/lib/localized-text";

interface AnswerButtonsProps {
  answers: LocalizedText[];
  onSelect: (answer: LocalizedText) => void;
  style?: StyleProp<ViewStyle>;
}

/** Staff read these buttons and their prompt, so both are Korean in either interface language. */
export function AnswerButtons({ answers, onSelect, style }: AnswerButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View style={[styles.container, style]}>
      <SplitRow>
        <AppText variant="control" color="primaryText">
          {t("phrases.answers.prompt", { lng: "ko" })}
        </AppText>
        {language === "en" && (
          <AppText variant="controlSmall" color="textSecondary">
            {t("phrases.answers.prompt")}
          </AppText>
        )}
      </SplitRow>
      <ScrollView persistentScrollbar style={styles.scrollView} contentContainerStyle={styles.grid}>
        {answers.map((answer, index) => (
          <AppPressable
            key={index}
            aria-label={localizeText(answer, "ko")}
            accessibilityLanguage="ko"
            onPress={() => onSelect(answer)}
            testID="staff-answer"
            style={styles.button}
          >
            <AppText variant="heading" style={styles.label}>
              {localizeText(answer, "ko")}
            </AppText>
          </AppPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  container: { justifyContent: "center", gap: space.xs },
  scrollView: { flexGrow: 0 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  button: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: "40%",
    maxWidth: "100%",
    padding: space.xs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.button,
  },
  label: { textAlign: "center" },
}));
