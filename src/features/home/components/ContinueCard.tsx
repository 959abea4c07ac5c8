import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { SplitRow } from "@/components/SplitRow";
import { StatusBadge } from "@/components/StatusBadge";
import { createStylesHook } from "@/components/use-theme";
import { LineSequence } from "@/features/content/components/LineSequence";
import { getInstruction } from "@/features/content/lib/entity-fields";
import { useContent } from "@/features/content/stores/content-store";
import { isRouteRetired } from "@/features/journey/lib/journey-transitions";
import { getReplacementHref } from "@/features/journey/lib/replacement-href";
import { formatProgress } from "@/features/journey/lib/step-labels";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { useLocalize } from "@/i18n/use-localize";

interface ContinueCardProps {
  journey: ActiveJourney;
}

export function ContinueCard({ journey }: ContinueCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const content = useContent();
  const instruction = localize(getInstruction(getCurrentStep(journey)));
  const openJourney = () => router.navigate("/journey");

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="captionStrong" color="heroAccent">
          {t("home.destination", { destination: localize(journey.destinationName) })}
        </AppText>
        <AppText variant="captionStrong" color="heroTextSecondary">
          {formatProgress(journey, t)}
        </AppText>
      </SplitRow>
      <AppText variant="heading" color="heroText">
        {localize(journey.routeTitle)}
      </AppText>
      <LineSequence itinerary={journey.routeSnapshot} separatorColor="heroTextSecondary" />
      <ProgressBar
        filledCount={journey.currentStepIndex + 1}
        segmentCount={journey.routeSnapshot.steps.length}
        trackColor="heroTrack"
      />
      {isRouteRetired(journey, content) ? (
        <>
          <StatusBadge
            icon={TriangleAlert}
            tone="warning"
            label={t("journey.retired.title")}
            style={styles.badge}
          />
          <Button
            label={t("journey.retired.chooseRoute")}
            onPress={() => router.navigate(getReplacementHref(journey, content))}
          />
          <Button
            variant="outline"
            size="medium"
            label={t("home.readSteps")}
            onPress={openJourney}
          />
        </>
      ) : (
        <>
          <AppText color="heroTextSecondary">{t("home.currentStep", { instruction })}</AppText>
          <Button label={t("home.continue")} trailingIcon={ArrowRight} onPress={openJourney} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  card: { padding: space.lg, backgroundColor: color.heroBackground },
  badge: { alignSelf: "flex-start" },
}));
