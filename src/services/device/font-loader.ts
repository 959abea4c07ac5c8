import boldFont from "@assets/fonts/Pretendard-Bold.otf";
import extraBoldFont from "@assets/fonts/Pretendard-ExtraBold.otf";
import mediumFont from "@assets/fonts/Pretendard-Medium.otf";
import { loadAsync } from "expo-font";

import { FONT_FAMILY } from "@/constants/typography";
import type { FontLoader } from "@/services/services";

export const fontLoader: FontLoader = {
  loadFonts: () =>
    loadAsync({
      [FONT_FAMILY.medium]: mediumFont,
      [FONT_FAMILY.bold]: boldFont,
      [FONT_FAMILY.extraBold]: extraBoldFont,
    }),
};
