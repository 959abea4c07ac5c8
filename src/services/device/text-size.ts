import { Dimensions, PixelRatio } from "react-native";

import type { TextSize } from "@/services/services";

export const textSize: TextSize = {
  getFontScale: () => PixelRatio.getFontScale(),
  subscribe(onChange) {
    const subscription = Dimensions.addEventListener("change", onChange);
    return () => subscription.remove();
  },
};
