import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { SectionLabel } from "@/components/SectionLabel";
import { createStylesHook } from "@/components/use-theme";
import { BookingButton } from "@/features/content/components/BookingButton";
import { getEntities } from "@/features/content/lib/content-index";
import type { GuideSection } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { formatSectionNumber, getHeading, getParagraphs } from "@/features/guides/lib/sections";
import { PhraseCard } from "@/features/phrases/components/PhraseCard";
import { useLanguage, useLocalize } from "@/i18n/use-localize";

import { RangeTable } from "./RangeTable";

interface ArticleSectionProps {
  section: GuideSection;
  index: number;
  onLayout: ViewProps["onLayout"];
}

export function ArticleSection({ section, index, onLayout }: ArticleSectionProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const localize = useLocalize();
  const phrases = getEntities(useContent().phrases, section.phraseIds);
  const { ranges = [], bookingUrls = [] } = section;

  return (
    <View onLayout={onLayout} style={styles.section}>
      <View aria-hidden>
        <SectionLabel label={formatSectionNumber(index)} />
      </View>
      <AppText variant="heading" role="heading" style={styles.heading}>
        {localize(getHeading(section))}
      </AppText>
      {getParagraphs(section, language).map((paragraph, paragraphIndex) => (
        <AppText key={paragraphIndex} variant="bodyLarge" color="textSecondary">
          {paragraph}
        </AppText>
      ))}
      {ranges.length > 0 && <RangeTable ranges={ranges} />}
      {phrases.map((phrase) => (
        <PhraseCard key={phrase.id} phrase={phrase} />
      ))}
      {bookingUrls.map((url) => (
        <BookingButton key={url} url={url} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  // Padding rather than margin, so that a jump to the section leaves space above its number.
  section: { gap: space.sm, paddingTop: space.md },
  heading: { marginTop: -space.xxs },
}));
