import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import type { Phrase } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { resolvePhrase, type PhraseRequest } from "@/features/phrases/lib/resolve-phrase";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";
import { useUsageReporter } from "@/features/usage/hooks/use-usage-reporter";
import { localizeText } from "@/lib/localized-text";

import { LargeTextScreen } from "./LargeTextScreen";
import { PhraseDisplay } from "./PhraseDisplay";
import { PhrasePickerSheet } from "./PhrasePickerSheet";

export function ShowKoreanScreen(request: PhraseRequest): ReactNode {
  const { t } = useTranslation();
  const content = useContent();
  const reportUsage = useUsageReporter();
  const phrase = resolvePhrase(request, content, useActiveJourney());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Part of the key of PhraseDisplay, so that selecting the same phrase also clears its answer.
  const [selectionCount, setSelectionCount] = useState(0);
  // A link can put any text in `phraseId`, so only an id of the bundle is reported.
  const contentPhraseId = phrase && content.phrases.get(phrase.id)?.id;

  useEffect(() => {
    if (contentPhraseId) reportUsage({ name: "phrase_shown", phraseId: contentPhraseId });
  }, [contentPhraseId, reportUsage]);

  function selectPhrase({ id }: Phrase): void {
    router.setParams({ phraseId: id });
    setSelectionCount(selectionCount + 1);
    setIsPickerOpen(false);
  }

  if (!phrase) return <NotFoundScreen />;

  return (
    <LargeTextScreen
      title={t("phrases.showKorean")}
      spokenText={localizeText(phrase, "ko")}
      renderContent={(isLandscape) => (
        <PhraseDisplay
          key={`${phrase.id}:${selectionCount}`}
          phrase={phrase}
          isLandscape={isLandscape}
        />
      )}
      action={
        <Button
          variant="inverse"
          icon={MessageCircle}
          label={t("phrases.otherPhrases")}
          onPress={() => setIsPickerOpen(true)}
          testID="other-phrases"
        />
      }
      sheet={
        isPickerOpen && (
          <PhrasePickerSheet
            initialSituation={phrase.situation}
            onSelect={selectPhrase}
            onClose={() => setIsPickerOpen(false)}
          />
        )
      }
    />
  );
}
