import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { createStylesHook, useTheme } from "@/components/use-theme";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { useContent } from "@/features/content/stores/content-store";
import { getMapColors } from "@/features/map/lib/map-colors";
import { buildScene } from "@/features/map/lib/scene";
import { THUMBNAIL_SIZE } from "@/features/map/lib/thumbnail";

import { ThumbnailDrawing } from "./ThumbnailDrawing";

interface MapThumbnailProps {
  step: ItineraryStep;
}

/** Opens Map View. It renders nothing if `step` has no coordinates. */
export function MapThumbnail({ step }: MapThumbnailProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const colors = getMapColors(useTheme());
  const scene = buildScene(step, useContent());
  if (!scene) return null;

  return (
    <Card
      aria-label={t("map.open")}
      onPress={() => router.navigate({ pathname: "/map/[stepId]", params: { stepId: step.id } })}
      testID="map-thumbnail"
      style={styles.card}
    >
      <View aria-hidden style={[styles.drawing, { backgroundColor: colors.land }]}>
        <ThumbnailDrawing scene={scene} colors={colors} />
      </View>
      <AppText variant="bodyStrong" style={styles.label}>
        {t("map.open")}
      </AppText>
      <AppIcon icon={ChevronRight} size={18} color="textTertiary" />
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: 0,
    paddingRight: space.md,
    overflow: "hidden",
  },
  drawing: {
    alignSelf: "stretch",
    width: THUMBNAIL_SIZE.width,
    minHeight: THUMBNAIL_SIZE.height,
    overflow: "hidden",
    // Android would otherwise rasterize each tile path on the UI thread to hit-test a touch.
    pointerEvents: "none",
  },
  label: { flex: 1, paddingVertical: space.xs },
}));
