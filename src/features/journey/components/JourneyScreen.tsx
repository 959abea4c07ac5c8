import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageScreen } from "@/components/MessageScreen";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";
import { navigateHome } from "@/lib/navigation";

import { StepScreen } from "./StepScreen";

export function JourneyScreen(): ReactNode {
  const { t } = useTranslation();
  const activeJourney = useActiveJourney();
  // A journey that has just ended stays displayed while this screen slides away.
  const [displayedJourney, setDisplayedJourney] = useState(activeJourney);
  if (activeJourney && activeJourney !== displayedJourney) setDisplayedJourney(activeJourney);

  if (displayedJourney) return <StepScreen journey={displayedJourney} />;
  return (
    <MessageScreen
      icon={Route}
      title={t("journey.none.title")}
      message={t("journey.none.message")}
      footer={
        <>
          <Button
            label={t("journey.none.action")}
            onPress={() => router.replace("/destinations")}
          />
          <Button variant="secondary" label={t("common.home")} onPress={navigateHome} />
        </>
      }
    />
  );
}
