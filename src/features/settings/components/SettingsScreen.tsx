import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";

import { AboutSection } from "./AboutSection";
import { ClearHistorySheet } from "./ClearHistorySheet";
import { ContentSection } from "./ContentSection";
import { DataSection } from "./DataSection";
import { PreferencesSection } from "./PreferencesSection";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen sheet={isSheetOpen && <ClearHistorySheet onClose={() => setIsSheetOpen(false)} />}>
      <SaveFailureBar />
      <ScrollBody>
        <AppText variant="title" role="heading">
          {t("settings.title")}
        </AppText>
        <PreferencesSection />
        <ContentSection />
        <DataSection onClearHistory={() => setIsSheetOpen(true)} />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
