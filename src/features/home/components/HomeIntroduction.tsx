import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";

import { NetworkIllustration } from "./NetworkIllustration";

export function HomeIntroduction(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {t("home.headline")}
        </AppText>
        <AppText color="textSecondary">{t("home.tagline")}</AppText>
      </View>
      <NetworkIllustration />
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6 },
});
