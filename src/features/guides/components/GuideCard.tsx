import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { createStylesHook } from "@/components/use-theme";
import type { Guide } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";
import { getTitle } from "@/lib/localized-text";

import { TopicArtwork } from "./TopicArtwork";

interface GuideCardProps {
  guide: Guide;
}

export function GuideCard({ guide }: GuideCardProps): ReactNode {
  const styles = useStyles();
  const localize = useLocalize();

  return (
    <Card
      onPress={() =>
        router.navigate({ pathname: "/guides/[guideId]", params: { guideId: guide.id } })
      }
      style={styles.card}
    >
      <TopicArtwork topic={guide.topic} variant="banner" />
      <View style={styles.text}>
        <AppText variant="subheading">{localize(getTitle(guide))}</AppText>
        {guide.summary && (
          <AppText variant="caption" color="textSecondary">
            {localize(guide.summary)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
  text: { gap: 2, padding: space.sm },
}));
