import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ChipGroup";
import { FilterChip } from "@/components/FilterChip";

interface TerminalHelpButtonProps {
  onPress: () => void;
}

export function TerminalHelpButton({ onPress }: TerminalHelpButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipGroup>
      <FilterChip
        icon={CircleQuestionMark}
        label={t("destinations.terminal.question")}
        onPress={onPress}
        testID="terminal-help"
      />
    </ChipGroup>
  );
}
