import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { FilterChip } from "@/components/FilterChip";
import { createStylesHook } from "@/components/use-theme";
import { SORT_KEYS, type SortKey } from "@/features/routes/lib/route-order";

interface SortChipsProps {
  selectedKey: SortKey;
  onSelect: (sortKey: SortKey) => void;
}

/** One row that scrolls sideways, so that the first route stays in view on a small screen. */
export function SortChips({ selectedKey, onSelect }: SortChipsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t("routes.sort.label")} style={styles.chips}>
        {SORT_KEYS.map((sortKey) => (
          <FilterChip
            key={sortKey}
            label={t(`routes.sort.${sortKey}`)}
            isSelected={sortKey === selectedKey}
            onPress={() => onSelect(sortKey)}
            testID={`sort-${sortKey}`}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  scrollView: { marginHorizontal: -space.gutter },
  chips: { flexDirection: "row", gap: space.xxs, paddingHorizontal: space.gutter },
}));
