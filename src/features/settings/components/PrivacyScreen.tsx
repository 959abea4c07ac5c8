import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Database from "lucide-react-native/icons/database";
import Globe from "lucide-react-native/icons/globe";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { createStylesHook } from "@/components/use-theme";

const TOPICS = [
  { key: "storage", icon: Smartphone },
  { key: "backups", icon: Database },
  { key: "location", icon: LocateFixed },
  { key: "usage", icon: ChartNoAxesColumn },
  { key: "network", icon: Globe },
] as const;

export function PrivacyScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Screen>
      <NavigationHeader title={t("settings.privacy.title")} />
      {/* It contains no control, so it must take focus itself for a keyboard to scroll it. */}
      <ScrollBody tabIndex={0} contentContainerStyle={styles.body}>
        <AppText variant="title" role="heading">
          {t("settings.privacy.headline")}
        </AppText>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} style={styles.topic}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <AppText variant="subheading" role="heading">
                {t(`settings.privacy.topics.${key}.title`)}
              </AppText>
              <AppText color="textSecondary">{t(`settings.privacy.topics.${key}.body`)}</AppText>
            </View>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  body: { gap: space.lg },
  topic: { flexDirection: "row", gap: space.sm },
  text: { flex: 1, gap: 2 },
}));
