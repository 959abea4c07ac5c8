import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";

import { EmptyView } from "@/components/EmptyView";
import { MenuCell } from "@/components/MenuCell";
import { SectionLabel } from "@/components/SectionLabel";
import { useScrollContentStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import type { Phrase } from "@/features/content/schema";
import { HOTLINE_PHRASE } from "@/features/phrases/lib/app-phrases";
import { openPhrase } from "@/features/phrases/lib/open-phrase";
import type { PhraseGroup } from "@/features/phrases/lib/phrase-groups";

import { PhraseCard } from "./PhraseCard";
import { PhraseRow } from "./PhraseRow";

/** In screen heights. The default of 21 would keep every shipped phrase mounted. */
const RENDER_WINDOW_SIZE = 5;

interface PhraseListProps {
  groups: PhraseGroup[];
  header: ReactElement;
}

export function PhraseList({ groups, header }: PhraseListProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();

  return (
    <SectionList<Phrase, PhraseGroup>
      sections={groups}
      renderSectionHeader={({ section }) => (
        <SectionLabel label={t(`phrases.situations.${section.key}`)} style={styles.sectionLabel} />
      )}
      renderItem={({ item, index, section }) => (
        <MenuCell index={index} cellCount={section.data.length}>
          <PhraseRow phrase={item} onSelect={openPhrase} />
        </MenuCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View>
          <EmptyView
            icon={SearchX}
            title={t("phrases.noMatch.title")}
            message={t("phrases.noMatch.message")}
          />
          <PhraseCard phrase={HOTLINE_PHRASE} />
        </View>
      }
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={contentStyle}
    />
  );
}

const useStyles = createStylesHook(({ space }) => ({
  sectionLabel: { paddingTop: space.lg, paddingBottom: space.sm },
}));
