import type { ReactNode } from "react";
import { View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";

/** Just under 100, so that rounding to pixels never wraps the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;
const CELL_MARGIN = 2;

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isAccented?: boolean;
}

interface ChoiceGridProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  columnCount: number;
  /** The column of the first choice. */
  firstColumnIndex?: number;
  /** Each choice's testID is this prefix, a hyphen and its value. */
  testID: string;
}

/** Exclusive choices in equal columns: days, months, hours or minutes. */
export function ChoiceGrid<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
  columnCount,
  firstColumnIndex = 0,
  testID,
}: ChoiceGridProps<Value>): ReactNode {
  const styles = useStyles();
  const columnPercent = ROW_WIDTH_PERCENT / columnCount;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <View style={{ width: `${columnPercent * firstColumnIndex}%` }} />
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        const unselectedColor = choice.isAccented ? "primaryText" : "textPrimary";
        return (
          <AppPressable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.accessibilityLabel ?? choice.label}
            disabled={choice.isDisabled}
            onPress={() => onSelect(choice.value)}
            testID={`${testID}-${choice.value}`}
            style={[styles.target, { width: `${columnPercent}%` }]}
          >
            <View
              style={[
                styles.cell,
                choice.isAccented && styles.accented,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="control"
                color={isSelected ? "onInverseSurface" : unselectedColor}
                style={styles.label}
              >
                {choice.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, size }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // Seven columns must fit a 320-point screen, where each is 44 points wide.
  target: { minWidth: 0 },
  cell: {
    justifyContent: "center",
    minHeight: size.touchTarget - 2 * CELL_MARGIN,
    margin: CELL_MARGIN,
    borderRadius: radius.button,
    backgroundColor: color.surface,
  },
  accented: { backgroundColor: color.primaryContainer },
  selected: { backgroundColor: color.inverseSurface },
  label: { textAlign: "center" },
}));
