import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { useLanguage } from "@/i18n/use-localize";

import { createStylesHook } from "./use-theme";

interface AppPressableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum touch target, and pressed and disabled states. */
export function AppPressable({ style, disabled, ...pressableProps }: AppPressableProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();

  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook(({ size }) => ({
  target: { minWidth: size.touchTarget, minHeight: size.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
}));
