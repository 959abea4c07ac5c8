import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppIcon } from "./AppIcon";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { createStylesHook } from "./use-theme";

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Set it on a chip that is one of several exclusive choices. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  testID?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  testID,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const foreground = isSelected ? "onInverseSurface" : "textPrimary";

  return (
    <AppPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      testID={testID}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <AppIcon icon={icon} size={16} color={foreground} />}
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon icon={trailingIcon} size={16} color={foreground} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: space.xxs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.pill,
  },
  selected: { borderColor: color.inverseSurface, backgroundColor: color.inverseSurface },
}));
