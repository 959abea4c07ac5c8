import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { ChipGroup } from "@/components/ChipGroup";
import { FilterChip } from "@/components/FilterChip";
import type { PhraseGroupKey } from "@/features/phrases/lib/phrase-groups";

export type SituationChipKey = PhraseGroupKey | "all";

interface SituationChipsProps {
  chipKeys: SituationChipKey[];
  selectedKey: SituationChipKey;
  onSelect: (key: SituationChipKey) => void;
  style?: StyleProp<ViewStyle>;
}

export function SituationChips({
  chipKeys,
  selectedKey,
  onSelect,
  style,
}: SituationChipsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipGroup role="radiogroup" aria-label={t("phrases.bySituation")} style={style}>
      {chipKeys.map((key) => (
        <FilterChip
          key={key}
          label={t(`phrases.situations.${key}`)}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
          testID={`situation-${key}`}
        />
      ))}
    </ChipGroup>
  );
}
