import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CardGrid } from "@/components/CardGrid";
import { IconTile } from "@/components/IconTile";

const SHORTCUTS = [
  { labelKey: "guides", href: "/guides", icon: BookOpen, tone: "neutral" },
  { labelKey: "stuck", href: "/stuck", icon: LifeBuoy, tone: "danger" },
] as const;

export function HomeShortcuts(): ReactNode {
  const { t } = useTranslation();

  return (
    <CardGrid>
      {SHORTCUTS.map(({ labelKey, href, icon, tone }) => (
        <Card key={labelKey} onPress={() => router.navigate(href)} style={styles.card}>
          <IconTile icon={icon} tone={tone} />
          <View>
            <AppText variant="subheading">{t(`home.${labelKey}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`home.${labelKey}.subtitle`)}
            </AppText>
          </View>
        </Card>
      ))}
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
