import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { CardGrid } from "@/components/CardGrid";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { Section } from "@/components/Section";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";

import { BookingSiteList } from "./BookingSiteList";
import { GuideCard } from "./GuideCard";

export function GuidesScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { guides } = useContent().bundle;

  return (
    <Screen>
      <ScrollBody>
        <View style={styles.header}>
          <AppText variant="title" role="heading">
            {t("guides.title")}
          </AppText>
          <AppText color="textSecondary">{t("guides.subtitle")}</AppText>
        </View>
        <Section label={t("guides.topics")}>
          <CardGrid>
            {guides.map((guide) => (
              <GuideCard key={guide.id} guide={guide} />
            ))}
          </CardGrid>
        </Section>
        <BookingSiteList />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  header: { gap: space.xxs },
}));
