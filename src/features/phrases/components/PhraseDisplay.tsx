import Undo2 from "lucide-react-native/icons/undo-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { SectionLabel } from "@/components/SectionLabel";
import { createStylesHook } from "@/components/use-theme";
import type { Phrase } from "@/features/content/schema";
import { getPairedText, localizeText, type LocalizedText } from "@/lib/localized-text";
import { useServices } from "@/services/services-context";

import { AnswerButtons } from "./AnswerButtons";
import { FittedText } from "./FittedText";

interface PhraseDisplayProps {
  phrase: Phrase;
  isLandscape: boolean;
}

/** The phrase in large Korean text or, once staff have tapped an answer, that answer in English. */
export function PhraseDisplay({ phrase, isLandscape }: PhraseDisplayProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [selectedAnswer, setSelectedAnswer] = useState<LocalizedText | null>(null);
  const { answers = [] } = phrase;

  function selectAnswer(answer: LocalizedText): void {
    haptics.playImpact();
    setSelectedAnswer(answer);
  }

  if (selectedAnswer) {
    return (
      <View style={styles.container}>
        <SectionLabel label={t("phrases.answers.title")} />
        <FittedText
          paragraphs={[{ text: selectedAnswer.en }]}
          caption={getPairedText(selectedAnswer, "en")}
        />
        <Button
          variant="outline"
          size="medium"
          icon={Undo2}
          label={t("phrases.answers.dismiss")}
          onPress={() => setSelectedAnswer(null)}
        />
      </View>
    );
  }

  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <FittedText
        paragraphs={[{ text: localizeText(phrase, "ko") }]}
        caption={getPairedText(phrase, "ko")}
      />
      {answers.length > 0 && (
        <AnswerButtons
          answers={answers}
          onSelect={selectAnswer}
          style={isLandscape ? styles.landscapeAnswers : styles.portraitAnswers}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  container: { flex: 1, gap: space.md },
  landscape: { flexDirection: "row" },
  portraitAnswers: { maxHeight: "45%" },
  landscapeAnswers: { width: "38%" },
}));
