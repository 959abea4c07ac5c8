import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { createStylesHook } from "@/components/use-theme";
import { isRepeatedTap } from "@/features/journey/lib/repeated-tap";
import { LodgingCard } from "@/features/lodging/components/LodgingCard";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";
import { useLanguage, useLocalize } from "@/i18n/use-localize";
import { localizeText } from "@/lib/localized-text";
import { navigateHome } from "@/lib/navigation";
import { useServices } from "@/services/services-context";

import { CompletionSummary } from "./CompletionSummary";

interface CompletionScreenProps {
  journeyId: string;
}

export function CompletionScreen({ journeyId }: CompletionScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalize();
  const { clock } = useServices();
  const journey = useTravelerState(({ journeys }) => journeys.find(({ id }) => id === journeyId));
  if (journey?.status !== "completed") return <NotFoundScreen />;

  const { destinationName } = journey;
  const returnHome = () => {
    if (!isRepeatedTap(journey, clock.getNow())) navigateHome();
  };

  return (
    <Screen footer={<Button label={t("common.home")} onPress={returnHome} />}>
      <SaveFailureBar />
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.heading}>
          <IconTile icon={Check} tone="success" size={104} style={styles.icon} />
          <AppText variant="title" role="heading" style={styles.centered}>
            {t("journey.completion.title", { destination: localize(destinationName) })}
          </AppText>
          {language === "en" && (
            <AppText color="textSecondary" style={styles.centered}>
              {t("journey.completion.title", {
                destination: localizeText(destinationName, "ko"),
                lng: "ko",
              })}
            </AppText>
          )}
        </View>
        <CompletionSummary journey={journey} />
        <LodgingCard variant="arrival" />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ radius, space }) => ({
  body: { justifyContent: "center" },
  heading: { alignItems: "center", gap: space.xs, marginBottom: space.xs },
  icon: { marginBottom: space.sm, borderRadius: radius.pill },
  centered: { maxWidth: 300, textAlign: "center" },
}));
