import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NavigationHeader } from "@/components/NavigationHeader";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { useContent } from "@/features/content/stores/content-store";
import { useStep } from "@/features/map/hooks/use-step";
import { buildScene } from "@/features/map/lib/scene";

import { StepMap } from "./StepMap";

interface MapScreenProps {
  stepId: string;
}

export function MapScreen({ stepId }: MapScreenProps): ReactNode {
  const { t } = useTranslation();
  const content = useContent();
  const step = useStep(stepId);
  // A new scene refits the map, so it must survive a change of theme or language.
  const scene = useMemo(() => step && buildScene(step, content), [step, content]);
  if (!step || !scene) return <NotFoundScreen />;

  return (
    <Screen>
      <NavigationHeader title={t("map.title")} />
      <OfflineBanner message={t("map.offline")} />
      <StepMap key={step.id} step={step} scene={scene} />
    </Screen>
  );
}
