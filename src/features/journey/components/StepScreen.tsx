import List from "lucide-react-native/icons/list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { NavigationHeader } from "@/components/NavigationHeader";
import { NoticeBanner } from "@/components/NoticeBanner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { useColumnStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";
import { isRouteRetired } from "@/features/journey/lib/journey-transitions";
import { formatProgress } from "@/features/journey/lib/step-labels";
import { useKoreanVoice } from "@/features/phrases/hooks/use-korean-voice";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";

import { EndJourneySheet } from "./EndJourneySheet";
import { StepActions } from "./StepActions";
import { StepCard } from "./StepCard";
import { StepListSheet } from "./StepListSheet";
import { StepTransition } from "./StepTransition";

interface StepScreenProps {
  journey: ActiveJourney;
}

export function StepScreen({ journey }: StepScreenProps): ReactNode {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { t } = useTranslation();
  const isRetired = isRouteRetired(journey, useContent());
  const [openSheet, setOpenSheet] = useState<"stepList" | "endJourney" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const step = getCurrentStep(journey);
  // Starts the voice lookup, so that Show Korean opens with its final set of buttons.
  useKoreanVoice();

  const sheets = {
    stepList: (
      <StepListSheet
        journey={journey}
        onEndJourney={() => setOpenSheet("endJourney")}
        onClose={closeSheet}
      />
    ),
    endJourney: <EndJourneySheet journey={journey} onClose={closeSheet} />,
  };

  return (
    <Screen
      footer={<StepActions journey={journey} isRetired={isRetired} />}
      sheet={openSheet && sheets[openSheet]}
    >
      <NavigationHeader
        title={formatProgress(journey, t)}
        dismissType="close"
        hasBorder={false}
        action={
          <IconButton
            icon={List}
            label={t("journey.allSteps")}
            onPress={() => setOpenSheet("stepList")}
            testID="step-list"
          />
        }
      />
      <View style={[columnStyle, styles.progress]}>
        <ProgressBar
          filledCount={journey.currentStepIndex + 1}
          segmentCount={journey.routeSnapshot.steps.length}
        />
      </View>
      <SaveFailureBar />
      {step.bookingUrl !== null && <OfflineBanner />}
      <StepTransition stepIndex={journey.currentStepIndex}>
        <ScrollBody contentContainerStyle={styles.body}>
          {isRetired && (
            <NoticeBanner
              title={t("journey.retired.title")}
              message={t("journey.retired.message")}
            />
          )}
          <StepCard route={journey.routeSnapshot.route} step={step} />
        </ScrollBody>
      </StepTransition>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  progress: { paddingBottom: space.xs },
  body: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
}));
