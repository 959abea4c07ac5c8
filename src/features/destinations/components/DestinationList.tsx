import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, SectionList } from "react-native";

import { MenuCell } from "@/components/MenuCell";
import { SectionLabel } from "@/components/SectionLabel";
import { useScrollContentStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import type {
  DestinationSection,
  SectionHeading,
} from "@/features/destinations/lib/destination-sections";
import type { DestinationMatch } from "@/features/destinations/lib/search/search-result";
import { useLocalize } from "@/i18n/use-localize";

import { DestinationRow } from "./DestinationRow";

/** Enough rows and headings to fill a tall phone on the first render. */
const INITIAL_CELL_COUNT = 14;

interface DestinationListProps {
  /** The list scrolls to its top whenever this array is replaced. */
  sections: DestinationSection[];
  header: ReactElement;
}

export function DestinationList({ sections, header }: DestinationListProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();
  const localize = useLocalize();
  const listRef = useRef<SectionList<DestinationMatch, DestinationSection>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [sections]);

  function formatHeading(heading: SectionHeading): string {
    if (heading.kind === "city") return localize(heading.city);
    return t(`destinations.sections.${heading.kind}`);
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={({ destination }) => destination.id}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <SectionLabel label={formatHeading(section.heading)} style={styles.heading} />
      )}
      renderItem={({ item, index, section }) => (
        <MenuCell index={index} cellCount={section.data.length}>
          <DestinationRow destination={item.destination} landmark={item.landmark} />
        </MenuCell>
      )}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={contentStyle}
    />
  );
}

const useStyles = createStylesHook(({ space }) => ({
  heading: { paddingTop: space.md, paddingBottom: space.sm },
}));
