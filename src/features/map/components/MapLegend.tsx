import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { getLegendEntries, type LegendEntry } from "@/features/map/lib/legend";
import type { PageContent } from "@/features/map/lib/page-messages";

import { SymbolView } from "./SymbolView";

const POSITION_ENTRY: LegendEntry = { key: "position", symbol: { kind: "position" } };

interface MapLegendProps {
  content: PageContent;
  hasPosition: boolean;
}

export function MapLegend({ content: { scene, markers }, hasPosition }: MapLegendProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const entries = getLegendEntries(scene, markers).concat(hasPosition ? POSITION_ENTRY : []);
  const notes = [
    scene.ride && t(scene.ride.isSchematic ? "map.legend.schematicNote" : "map.legend.trackNote"),
    hasPosition && t("map.legend.distanceNote"),
  ].filter(Boolean);
  if (entries.length === 0 && notes.length === 0) return null;

  return (
    <View style={styles.legend}>
      {entries.map(({ key, symbol }) => (
        <View key={key} style={styles.entry}>
          <SymbolView symbol={symbol} />
          <AppText variant="caption" color="textSecondary">
            {t(`map.legend.${key}`)}
          </AppText>
        </View>
      ))}
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(" ")}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: space.xxs },
}));
