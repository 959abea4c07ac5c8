import { useFocusEffect } from "expo-router";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useServices } from "@/services/services-context";

interface SpeakButtonProps {
  text: string;
  voiceId: string;
}

/** Speech stops when the button unmounts or its screen loses focus. */
export function SpeakButton({ text, voiceId }: SpeakButtonProps): ReactNode {
  const { t } = useTranslation();
  const { speechPlayer } = useServices();

  useFocusEffect(useCallback(() => () => speechPlayer.stopSpeech(), [speechPlayer]));

  return (
    <Button
      variant="secondary"
      icon={Volume2}
      label={t("phrases.speak")}
      onPress={() => speechPlayer.speakKorean(text, voiceId)}
    />
  );
}
