import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
// On Android the sheet's pan gesture would cancel the scrolling of React Native's own ScrollView.
import { ScrollView } from "react-native-gesture-handler";

import { FilterChip } from "@/components/FilterChip";
import { createStylesHook } from "@/components/use-theme";
import { MODE_ICONS } from "@/features/content/components/mode-icons";
import type { TransportMode } from "@/features/content/schema";

interface ModePickerProps {
  modes: TransportMode[];
  selectedMode?: TransportMode;
  onSelect: (mode: TransportMode) => void;
}

export function ModePicker({ modes, selectedMode, onSelect }: ModePickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t("recovery.modePicker")} style={styles.chips}>
        {modes.map((mode) => (
          <FilterChip
            key={mode}
            icon={MODE_ICONS[mode]}
            label={t(`recovery.modes.${mode}`)}
            isSelected={mode === selectedMode}
            onPress={() => onSelect(mode)}
            testID={`mode-${mode}`}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  scrollView: { marginHorizontal: -space.gutter },
  chips: { flexDirection: "row", gap: 6, paddingHorizontal: space.gutter },
}));
