import PlaneLanding from "lucide-react-native/icons/plane-landing";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Circle, Path, Rect, Svg, Text as SvgText } from "react-native-svg";

import { AppIcon } from "@/components/AppIcon";
import { createStylesHook, useTheme } from "@/components/use-theme";
import { FONT_FAMILY } from "@/constants/typography";

const WIDTH = 350;
const HEIGHT = 168;

const BRANCHES = [
  {
    labelKey: "hongdae",
    stroke: "#0090D2",
    y: 34,
    path: "M70 74H104Q114 74 121 67L147 41Q154 34 164 34H232",
  },
  { labelKey: "myeongdong", stroke: "#F08C1E", y: 84, path: "M70 84H232" },
  {
    labelKey: "busan",
    stroke: "#00A84D",
    y: 134,
    path: "M70 94H104Q114 94 121 101L147 127Q154 134 164 134H232",
  },
] as const;

/** A decorative line diagram: three lines that fan out from the airport. */
export function NetworkIllustration(): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.drawing}>
        <View style={styles.canvas}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {BRANCHES.map(({ labelKey, stroke, y, path }) => (
              <Fragment key={labelKey}>
                <Path d={path} stroke={stroke} strokeWidth={7} fill="none" />
                <Circle cx={192} cy={y} r={2} fill={color.onPrimary} />
                <Circle
                  cx={232}
                  cy={y}
                  r={7}
                  fill={color.background}
                  stroke={color.textPrimary}
                  strokeWidth={3.5}
                />
                <SvgText
                  x={248}
                  y={y + 4.5}
                  fontFamily={FONT_FAMILY.bold}
                  fontSize={13}
                  fill={color.textPrimary}
                >
                  {t(`home.illustration.${labelKey}`)}
                </SvgText>
              </Fragment>
            ))}
            <Rect x={22} y={56} width={56} height={56} rx={16} fill={color.inverseSurface} />
            <SvgText
              x={50}
              y={131}
              textAnchor="middle"
              fontFamily={FONT_FAMILY.bold}
              fontSize={13}
              fill={color.textSecondary}
            >
              {t("home.illustration.airport")}
            </SvgText>
          </Svg>
        </View>
        <View style={styles.airportIcon}>
          <AppIcon icon={PlaneLanding} size={30} color="onInverseSurface" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius }) => ({
  frame: { alignItems: "center", borderRadius: radius.card, backgroundColor: color.surface },
  drawing: { width: "100%", maxWidth: 400 },
  // A separate view, because Yoga applies `aspectRatio` to the width before `maxWidth` limits it.
  canvas: { width: "100%", aspectRatio: WIDTH / HEIGHT },
  // Centers the icon on the airport square, whose center is at x = 50.
  airportIcon: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: `${(100 / WIDTH) * 100}%`,
    height: "100%",
  },
}));
