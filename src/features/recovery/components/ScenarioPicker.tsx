import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { createStylesHook } from "@/components/use-theme";
import type { StuckScenario } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { groupScenarios } from "@/features/recovery/lib/scenario-groups";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";

import { ScenarioList } from "./ScenarioList";

interface ScenarioPickerProps {
  onSelect: (scenario: StuckScenario) => void;
}

export function ScenarioPicker({ onSelect }: ScenarioPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const journey = useActiveJourney();
  const { likelyScenarios, otherScenarios } = groupScenarios(
    useContent().bundle.stuckScenarios,
    journey && getCurrentStep(journey),
  );

  return (
    <>
      <View style={styles.header}>
        <AppText variant="title" role="heading">
          {t("recovery.question")}
        </AppText>
        <AppText color="textSecondary">
          {journey
            ? t("recovery.journeySaved", { stepNumber: journey.currentStepIndex + 1 })
            : t("recovery.noJourney")}
        </AppText>
      </View>
      {likelyScenarios.length > 0 && otherScenarios.length > 0 ? (
        <>
          <Section label={t("recovery.likelyProblems")}>
            <ScenarioList scenarios={likelyScenarios} tone="danger" onSelect={onSelect} />
          </Section>
          <Section label={t("recovery.otherProblems")}>
            <ScenarioList scenarios={otherScenarios} onSelect={onSelect} />
          </Section>
        </>
      ) : (
        <ScenarioList scenarios={[...likelyScenarios, ...otherScenarios]} onSelect={onSelect} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  header: { gap: space.xxs },
}));
