import { useIsFocused } from "expo-router";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useServices } from "@/services/services-context";

interface SpeakButtonProps {
  text: string;
  voiceId: string;
}

/** Speech stops when `text` changes, the screen loses focus or the button unmounts. */
export function SpeakButton({ text, voiceId }: SpeakButtonProps): ReactNode {
  const { t } = useTranslation();
  const { speechPlayer } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => () => speechPlayer.stopSpeech(), [isFocused, speechPlayer, text]);

  return (
    <Button
      variant="secondary"
      icon={Volume2}
      label={t("phrases.speak")}
      onPress={() => speechPlayer.speakKorean(text, voiceId)}
    />
  );
}
