import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FilterChip } from "@/components/FilterChip";
import { SectionLabel } from "@/components/SectionLabel";
import { SplitRow } from "@/components/SplitRow";
import { getPairedText, type LocalizedText } from "@/lib/localized-text";

import { FittedText } from "./FittedText";

interface AnswerViewProps {
  answer: LocalizedText;
  onDismiss: () => void;
}

/** An answer in large English. Its button is at the top, where a double tap cannot reach it. */
export function AnswerView({ answer, onDismiss }: AnswerViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SplitRow>
        <SectionLabel label={t("phrases.answers.title")} style={styles.label} />
        <FilterChip icon={Undo2} label={t("phrases.answers.dismiss")} onPress={onDismiss} />
      </SplitRow>
      <FittedText paragraphs={[{ text: answer.en }]} caption={getPairedText(answer, "en")} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
});
