import { useMemo } from "react";

import { useTheme } from "@/components/use-theme";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { useContent } from "@/features/content/stores/content-store";
import { getMapColors } from "@/features/map/lib/map-colors";
import type { PageContent } from "@/features/map/lib/page-messages";
import type { MapScene } from "@/features/map/lib/scene";
import { buildSceneMarkers } from "@/features/map/lib/scene-markers";
import { useLanguage } from "@/i18n/use-localize";

export function usePageContent(scene: MapScene, step: ItineraryStep): PageContent {
  const content = useContent();
  const language = useLanguage();
  const colors = getMapColors(useTheme());

  return useMemo(
    () => ({ scene, markers: buildSceneMarkers(scene, step, content, language), colors, language }),
    [scene, step, content, colors, language],
  );
}
