import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import type { MapScene } from "@/features/map/lib/scene";
import { hasStreets, type TileSet } from "@/features/map/lib/tile-set";

/** At a larger scale the caption would crowd out the map that it describes. */
const MAX_TEXT_SCALE = 1.3;

interface MapCaptionProps {
  scene: MapScene;
  tileSet: TileSet;
}

/** States what the map leaves out, and credits its data. */
export function MapCaption({ scene, tileSet }: MapCaptionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStreetMap = !scene.ride && scene.pins.every((pin) => hasStreets(tileSet, pin));
  const limitation = t(scene.ride?.isSchematic ? "map.caption.schematic" : "map.caption.noStreets");
  const credit = t("map.caption.credit");

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.caption}
    >
      {isStreetMap ? credit : `${limitation} · ${credit}`}
    </AppText>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  caption: {
    flexShrink: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    backgroundColor: color.surface,
    textAlign: "center",
  },
}));
