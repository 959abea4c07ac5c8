import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Scan from "lucide-react-native/icons/scan";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { createStylesHook } from "@/components/use-theme";

interface ZoomButtonsProps {
  onChangeZoom: (zoomDelta: number) => void;
  onFitView: () => void;
}

/** Zooming with one thumb, for a traveler whose other hand holds a suitcase. */
export function ZoomButtons({ onChangeZoom, onFitView }: ZoomButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.group}>
      <IconButton
        icon={Minus}
        label={t("map.zoomOut")}
        onPress={() => onChangeZoom(-1)}
        testID="zoom-out"
      />
      <IconButton icon={Plus} label={t("map.zoomIn")} onPress={() => onChangeZoom(1)} />
      <IconButton icon={Scan} label={t("map.fitView")} onPress={onFitView} />
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  group: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    flexDirection: "row",
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.pill,
    backgroundColor: color.background,
  },
}));
