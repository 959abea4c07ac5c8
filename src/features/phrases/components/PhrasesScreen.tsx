import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";
import { createPhraseFilter } from "@/features/phrases/lib/phrase-filter";
import { groupBySituation } from "@/features/phrases/lib/phrase-groups";

import { PhraseList } from "./PhraseList";
import { SituationChips, type SituationChipKey } from "./SituationChips";

export function PhrasesScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { phrases } = useContent().bundle;
  const [query, setQuery] = useState("");
  const [selectedKey, setSelectedKey] = useState<SituationChipKey>("all");
  const groups = useMemo(() => groupBySituation(phrases), [phrases]);
  const filterPhrases = useMemo(
    () => createPhraseFilter(groups, (key) => t(`phrases.situations.${key}`)),
    [groups, t],
  );

  // A query searches every situation, so the chips are hidden while there is one.
  const hasQuery = query.trim() !== "";
  const visibleGroups = hasQuery
    ? filterPhrases(query)
    : groups.filter(({ key }) => selectedKey === "all" || key === selectedKey);

  const header = (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {t("phrases.title")}
      </AppText>
      <AppText color="textSecondary" style={styles.subtitle}>
        {t("phrases.subtitle")}
      </AppText>
      <SearchField placeholder={t("phrases.filter")} query={query} onChangeQuery={setQuery} />
      {!hasQuery && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.chipScrollView}
        >
          <SituationChips
            chipKeys={["all", ...groups.map(({ key }) => key)]}
            selectedKey={selectedKey}
            onSelect={setSelectedKey}
            style={styles.chips}
          />
        </ScrollView>
      )}
    </View>
  );

  return (
    <Screen>
      <PhraseList groups={visibleGroups} header={header} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  header: { gap: space.xxs, paddingTop: space.lg },
  subtitle: { marginBottom: space.sm },
  chipScrollView: {
    marginHorizontal: -space.gutter,
    marginTop: space.xxs,
    marginBottom: -space.xs,
  },
  // In a row that is as wide as its content, a rounding error in Yoga can wrap the last chip.
  chips: { flexWrap: "nowrap", paddingHorizontal: space.gutter },
}));
