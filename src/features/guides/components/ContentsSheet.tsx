import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Sheet } from "@/components/Sheet";
import type { GuideSection } from "@/features/content/schema";
import { formatSectionNumber, getHeading } from "@/features/guides/lib/sections";
import { useLocalize } from "@/i18n/use-localize";

interface ContentsSheetProps {
  sections: GuideSection[];
  onSelect: (sectionIndex: number) => void;
  onClose: () => void;
}

/** An article's table of contents. */
export function ContentsSheet({ sections, onSelect, onClose }: ContentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();

  return (
    <Sheet title={t("guides.contents")} onClose={onClose}>
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        {sections.map((section, index) => (
          <MenuItem
            key={index}
            leading={
              <AppText variant="controlSmall" color="primaryText" style={styles.number}>
                {formatSectionNumber(index)}
              </AppText>
            }
            title={localize(getHeading(section))}
            trailingIcon={null}
            onPress={() => onSelect(index)}
            testID={`section-${index}`}
          />
        ))}
      </MenuSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, flexShrink: 0 },
});
