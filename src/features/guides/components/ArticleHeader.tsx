import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { SourceChip } from "@/features/content/components/SourceChip";
import type { Guide } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";
import { getTitle } from "@/lib/localized-text";

import { TopicArtwork } from "./TopicArtwork";

interface ArticleHeaderProps {
  guide: Guide;
}

export function ArticleHeader({ guide }: ArticleHeaderProps): ReactNode {
  const styles = useStyles();
  const localize = useLocalize();

  return (
    <View style={styles.header}>
      <TopicArtwork topic={guide.topic} variant="tile" />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {localize(getTitle(guide))}
        </AppText>
        {guide.summary && <AppText variant="bodyLarge">{localize(guide.summary)}</AppText>}
      </View>
      <SourceChip entity={guide} />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  header: { gap: space.xs },
  text: { gap: 2, marginTop: space.xxs },
}));
