import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";

import type { ColorPair } from "@/constants/theme";

import { AppIcon } from "./AppIcon";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { createStylesHook, useTheme } from "./use-theme";

/** In a narrower window, two buttons side by side have room only for their labels. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

export const BUTTON_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  inverse: { background: "inverseSurface", foreground: "onInverseSurface" },
  secondary: { background: "surface", foreground: "textPrimary" },
  outline: { background: "background", foreground: "textPrimary" },
  outlineAccent: { background: "background", foreground: "primaryText" },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  size?: "large" | "medium";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  role?: "button" | "link";
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  trailingIcon,
  role = "button",
  isDisabled,
  style,
  testID,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;

  return (
    <AppPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={[
        styles.button,
        { backgroundColor: color[background] },
        background === "background" && styles.outlined,
        size === "large" && styles.large,
        style,
      ]}
    >
      {icon && hasRoomForIcon && <AppIcon icon={icon} color={foreground} />}
      <AppText
        variant={size === "large" ? "controlLarge" : "control"}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <AppIcon icon={trailingIcon} size={18} color={foreground} />}
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ color, radius, size, space }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.button,
  },
  outlined: { borderWidth: 1, borderColor: color.border },
  large: { minHeight: size.mainButton },
  label: { textAlign: "center" },
}));
