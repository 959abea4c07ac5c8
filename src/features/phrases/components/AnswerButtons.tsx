import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { localizeText, type LocalizedText } from "@/lib/localized-text";

interface AnswerButtonsProps {
  answers: LocalizedText[];
  onSelect: (answer: LocalizedText) => void;
}

/** Staff read these buttons, so the traveler's text size does not apply to them. */
export function AnswerButtons({ answers, onSelect }: AnswerButtonsProps): ReactNode {
  const styles = useStyles();

  return (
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
          <AppText variant="heading" allowFontScaling={false} style={styles.label}>
            {localizeText(answer, "ko")}
          </AppText>
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  scrollView: { flexGrow: 0, maxHeight: "60%", marginTop: space.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  button: {
    flexBasis: "48%",
    flexGrow: 1,
    justifyContent: "center",
    padding: space.xs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.button,
  },
  // The largest size at which a word of six syllables fits a column on a small phone.
  label: { fontSize: 22, lineHeight: 28, textAlign: "center" },
}));
