import List from "lucide-react-native/icons/list";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { IconButton } from "@/components/IconButton";
import { NavigationHeader } from "@/components/NavigationHeader";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { useScrollContentStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import { SourceList } from "@/features/content/components/SourceList";
import { useContent } from "@/features/content/stores/content-store";
import { useUsageReporter } from "@/features/usage/hooks/use-usage-reporter";

import { ArticleHeader } from "./ArticleHeader";
import { ArticleSection } from "./ArticleSection";
import { ContentsSheet } from "./ContentsSheet";

interface GuideArticleScreenProps {
  guideId: string;
}

export function GuideArticleScreen({ guideId }: GuideArticleScreenProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();
  const reportUsage = useUsageReporter();
  const guide = useContent().guides.get(guideId);
  const isKnownGuide = guide !== undefined;
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<number, number>());
  const [isContentsOpen, setIsContentsOpen] = useState(false);

  useEffect(() => {
    if (isKnownGuide) reportUsage({ name: "guide_opened", guideId });
  }, [guideId, isKnownGuide, reportUsage]);

  function jumpToSection(sectionIndex: number) {
    setIsContentsOpen(false);
    const y = sectionOffsetsRef.current.get(sectionIndex);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  if (!guide) return <NotFoundScreen />;
  return (
    <Screen
      sheet={
        isContentsOpen && (
          <ContentsSheet
            sections={guide.sections}
            onSelect={jumpToSection}
            onClose={() => setIsContentsOpen(false)}
          />
        )
      }
    >
      <NavigationHeader
        title={t("guides.article")}
        action={
          <IconButton
            icon={List}
            label={t("guides.contents")}
            onPress={() => setIsContentsOpen(true)}
            testID="guide-contents"
          />
        }
      />
      <OfflineBanner />
      <ScrollView ref={scrollViewRef} contentContainerStyle={[contentStyle, styles.body]}>
        <ArticleHeader guide={guide} />
        {guide.sections.map((section, index) => (
          <ArticleSection
            key={index}
            section={section}
            index={index}
            onLayout={(event) => sectionOffsetsRef.current.set(index, event.nativeEvent.layout.y)}
          />
        ))}
        <SourceList sourceIds={guide.sourceIds} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  body: { gap: space.md, paddingTop: space.lg },
}));
