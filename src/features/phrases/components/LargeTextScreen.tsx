import RotateCcwSquare from "lucide-react-native/icons/rotate-ccw-square";
import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "@/components/ActionBar";
import { ButtonRow } from "@/components/ButtonRow";
import { IconButton } from "@/components/IconButton";
import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { useKoreanVoice } from "@/features/phrases/hooks/use-korean-voice";
import { useWakeLock } from "@/features/phrases/hooks/use-wake-lock";

import { RotatableView } from "./RotatableView";
import { SpeakButton } from "./SpeakButton";

interface LargeTextScreenProps {
  title: string;
  /** The Korean text for "Say it". */
  spokenText: string;
  /** The Button beside "Say it". */
  action: ReactNode;
  /** WarningBars under the header. */
  warnings?: ReactNode;
  sheet?: ReactNode;
  renderContent: (isLandscape: boolean) => ReactNode;
}

/** A screen to show to someone else. It stays awake, and in landscape has only its content. */
export function LargeTextScreen({
  title,
  spokenText,
  action,
  warnings,
  sheet,
  renderContent,
}: LargeTextScreenProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const voiceId = useKoreanVoice();
  const [isLandscape, setIsLandscape] = useState(false);
  useWakeLock();

  return (
    <Screen sheet={sheet}>
      <NavigationHeader
        title={title}
        dismissType="close"
        hasBorder={false}
        action={
          <IconButton
            icon={isLandscape ? RotateCcwSquare : RotateCwSquare}
            label={t(isLandscape ? "phrases.showPortrait" : "phrases.showLandscape")}
            onPress={() => setIsLandscape(!isLandscape)}
            testID="landscape-toggle"
          />
        }
      />
      {!isLandscape && warnings}
      <RotatableView isRotated={isLandscape} style={isLandscape && { marginBottom: bottom }}>
        {renderContent(isLandscape)}
      </RotatableView>
      {!isLandscape && (
        <ActionBar>
          <ButtonRow>
            {voiceId !== null && <SpeakButton text={spokenText} voiceId={voiceId} />}
            {action}
          </ButtonRow>
        </ActionBar>
      )}
    </Screen>
  );
}
