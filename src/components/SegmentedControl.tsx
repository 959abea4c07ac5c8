import type { ReactNode } from "react";
import { View } from "react-native";

import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { createStylesHook } from "./use-theme";

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="controlSmall" color={isSelected ? "textPrimary" : "textSecondary"}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  control: { flexDirection: "row", paddingHorizontal: 3 },
  // The track is shorter than the touch targets that lie over it.
  track: {
    position: "absolute",
    top: space.xxs,
    bottom: space.xxs,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: color.surface,
  },
  target: { justifyContent: "center" },
  segment: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 34,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: color.surface,
    borderRadius: radius.pill,
    backgroundColor: color.surface,
  },
  selected: { borderColor: color.border, backgroundColor: color.background },
}));
