import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Languages from "lucide-react-native/icons/languages";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";
import { useJourneyControls } from "@/features/journey/hooks/use-journey-controls";
import { getReplacementHref } from "@/features/journey/lib/replacement-href";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";

interface StepActionsProps {
  journey: ActiveJourney;
  isRetired: boolean;
}

export function StepActions({ journey, isRetired }: StepActionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const content = useContent();
  const { completeStep, returnToPreviousStep } = useJourneyControls();
  const { phraseId } = getCurrentStep(journey);

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          size="medium"
          icon={Languages}
          label={t("journey.showKorean")}
          onPress={() =>
            router.navigate({
              pathname: "/show-korean",
              params: phraseId === null ? {} : { phraseId },
            })
          }
        />
        <Button
          variant="outlineAccent"
          size="medium"
          icon={LifeBuoy}
          label={t("journey.stuck")}
          onPress={() => router.navigate("/stuck")}
        />
      </ButtonRow>
      {isRetired ? (
        <Button
          label={t("journey.retired.chooseRoute")}
          onPress={() => router.navigate(getReplacementHref(journey, content))}
        />
      ) : (
        <View style={styles.navigation}>
          <Button
            variant="secondary"
            label={t("journey.back")}
            isDisabled={journey.currentStepIndex === 0}
            onPress={returnToPreviousStep}
            style={styles.back}
          />
          <Button
            icon={Check}
            label={t("journey.done")}
            onPress={completeStep}
            testID="done"
            style={styles.done}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  navigation: { flexDirection: "row", gap: space.xs },
  back: { flex: 3 },
  done: { flex: 8 },
}));
