import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/Section";
import type { Phrase, PhraseSituation } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { groupBySituation } from "@/features/phrases/lib/phrase-groups";

import { PhraseMenu } from "./PhraseMenu";
import { SituationChips, type SituationChipKey } from "./SituationChips";

interface SituationSectionProps {
  initialSituation?: PhraseSituation;
  onSelect: (phrase: Phrase) => void;
}

/** The general phrases, one situation at a time. */
export function SituationSection({ initialSituation, onSelect }: SituationSectionProps): ReactNode {
  const { t } = useTranslation();
  const { phrases } = useContent().bundle;
  const groups = useMemo(() => groupBySituation(phrases), [phrases]);
  const [selectedKey, setSelectedKey] = useState<SituationChipKey | undefined>(initialSituation);
  const selectedGroup = groups.find(({ key }) => key === selectedKey) ?? groups[0];
  if (!selectedGroup) return null;

  return (
    <Section label={t("phrases.bySituation")}>
      <SituationChips
        chipKeys={groups.map(({ key }) => key)}
        selectedKey={selectedGroup.key}
        onSelect={setSelectedKey}
      />
      <PhraseMenu key={selectedGroup.key} phrases={selectedGroup.data} onSelect={onSelect} />
    </Section>
  );
}
