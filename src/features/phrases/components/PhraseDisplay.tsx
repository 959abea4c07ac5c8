import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import type { Phrase } from "@/features/content/schema";
import { getPairedText, localizeText, type LocalizedText } from "@/lib/localized-text";
import { useServices } from "@/services/services-context";

import { AnswerButtons } from "./AnswerButtons";
import { AnswerPrompt } from "./AnswerPrompt";
import { AnswerView } from "./AnswerView";
import { FittedText } from "./FittedText";

/** In a shorter view, the answer buttons would leave too little space for the sentence. */
const MIN_HEIGHT_FOR_ANSWERS = 700;

interface PhraseDisplayProps {
  phrase: Phrase;
  isLandscape: boolean;
}

/** The phrase in large Korean text or, once staff have tapped an answer, that answer. */
export function PhraseDisplay({ phrase, isLandscape }: PhraseDisplayProps): ReactNode {
  const { haptics } = useServices();
  const { width, height } = useWindowDimensions();
  const [hasRequestedAnswers, setHasRequestedAnswers] = useState(false);
  const [selectedAnswer, setSelectedAnswer] = useState<LocalizedText | null>(null);
  const { answers = [] } = phrase;
  const hasSpaceForAnswers = (isLandscape ? width : height) >= MIN_HEIGHT_FOR_ANSWERS;

  function selectAnswer(answer: LocalizedText): void {
    haptics.playImpact();
    setSelectedAnswer(answer);
    setHasRequestedAnswers(false);
  }

  if (selectedAnswer) {
    return <AnswerView answer={selectedAnswer} onDismiss={() => setSelectedAnswer(null)} />;
  }

  // In a short view, the answers take the space of the English meaning.
  const isMeaningVisible = hasSpaceForAnswers || !hasRequestedAnswers;
  const areAnswersVisible = hasSpaceForAnswers || hasRequestedAnswers;
  const toggleAnswers = () => setHasRequestedAnswers(!hasRequestedAnswers);

  return (
    <>
      <FittedText
        paragraphs={[{ text: localizeText(phrase, "ko") }]}
        caption={isMeaningVisible ? getPairedText(phrase, "ko") : undefined}
      />
      {answers.length > 0 && (
        <>
          <AnswerPrompt
            isExpanded={areAnswersVisible}
            onToggle={hasSpaceForAnswers ? undefined : toggleAnswers}
          />
          {areAnswersVisible && <AnswerButtons answers={answers} onSelect={selectAnswer} />}
        </>
      )}
    </>
  );
}
