import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useMapAssets } from "@/features/map/hooks/use-map-assets";
import { usePageBridge, type PageBridgeOptions } from "@/features/map/hooks/use-page-bridge";
import { useServices } from "@/services/services-context";

import { MapCaption } from "./MapCaption";
import { ZoomButtons } from "./ZoomButtons";

interface InteractiveMapProps extends PageBridgeOptions {
  positionButton: ReactNode;
}

/** The web view and the native controls above it. Mounting it again restarts a failed page. */
export function InteractiveMap({ positionButton, ...options }: InteractiveMapProps): ReactNode {
  const { t } = useTranslation();
  const { HtmlView } = useServices();
  const { scene, colors } = options.content;
  const assets = useMapAssets(options.onFailure);
  const { viewRef, isReady, handleMessage, changeZoom, fitView } = usePageBridge(
    assets?.tileSet,
    options,
  );

  return (
    <>
      <View style={[styles.map, { backgroundColor: colors.land }]}>
        {assets && (
          <HtmlView
            ref={viewRef}
            html={assets.pageHtml}
            label={t("map.drawing")}
            onMessage={handleMessage}
            onFailure={options.onFailure}
          />
        )}
        {isReady ? (
          <ZoomButtons onChangeZoom={changeZoom} onFitView={fitView} />
        ) : (
          <ActivityIndicator
            accessibilityLabel={t("map.loading")}
            color={colors.textSecondary}
            style={StyleSheet.absoluteFill}
          />
        )}
        {positionButton}
      </View>
      {assets && <MapCaption scene={scene} tileSet={assets.tileSet} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
