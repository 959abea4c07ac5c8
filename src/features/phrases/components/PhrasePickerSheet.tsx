import { router } from "expo-router";
import Hotel from "lucide-react-native/icons/hotel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import type { Phrase, PhraseSituation } from "@/features/content/schema";
import { getOtherStepPhrases } from "@/features/phrases/lib/phrase-groups";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";

import { PhraseMenu } from "./PhraseMenu";
import { SituationSection } from "./SituationSection";

interface PhrasePickerSheetProps {
  initialSituation?: PhraseSituation;
  onSelect: (phrase: Phrase) => void;
  onClose: () => void;
}

export function PhrasePickerSheet({
  initialSituation,
  onSelect,
  onClose,
}: PhrasePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const journey = useActiveJourney();
  const lodging = useTravelerState((state) => state.lodging);
  const currentStepPhrase = journey && getCurrentStep(journey).phrase;
  const otherStepPhrases = journey ? getOtherStepPhrases(journey) : [];

  function openLodging(): void {
    router.navigate(lodging ? "/lodging" : "/lodging/edit");
    onClose();
  }

  return (
    <Sheet title={t("phrases.otherPhrases")} onClose={onClose}>
      {currentStepPhrase && (
        <Section label={t("phrases.currentStep")}>
          <PhraseMenu phrases={[currentStepPhrase]} onSelect={onSelect} />
        </Section>
      )}
      {otherStepPhrases.length > 0 && (
        <Section label={t("phrases.otherSteps")}>
          <PhraseMenu phrases={otherStepPhrases} onSelect={onSelect} />
        </Section>
      )}
      <Section label={t("lodging.title")}>
        <MenuSection>
          <MenuItem
            leading={<IconTile icon={Hotel} />}
            title={t(lodging ? "lodging.show" : "lodging.add")}
            subtitle={lodging?.name || t("lodging.purpose.taxi")}
            onPress={openLodging}
          />
        </MenuSection>
      </Section>
      <SituationSection initialSituation={initialSituation} onSelect={onSelect} />
    </Sheet>
  );
}
