import { router } from "expo-router";
import Hotel from "lucide-react-native/icons/hotel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";

export function EmptyLodgingScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      footer={<Button label={t("lodging.add")} onPress={() => router.navigate("/lodging/edit")} />}
    >
      <NavigationHeader title={t("lodging.title")} dismissType="close" hasBorder={false} />
      <SaveFailureBar />
      <ScrollBody contentContainerStyle={styles.body}>
        <EmptyView
          icon={Hotel}
          title={t("lodging.empty.title")}
          message={t("lodging.empty.message")}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: "center" },
});
