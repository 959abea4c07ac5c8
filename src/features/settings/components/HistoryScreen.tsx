import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { useScrollContentStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import { useJourneyHistory } from "@/features/settings/hooks/use-journey-history";

import { HistoryCard } from "./HistoryCard";

export function HistoryScreen(): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();
  const journeys = useJourneyHistory();

  return (
    <Screen>
      <NavigationHeader title={t("settings.history.title")} />
      <FlatList
        data={journeys}
        keyExtractor={(journey) => journey.id}
        renderItem={({ item }) => <HistoryCard journey={item} />}
        contentContainerStyle={[contentStyle, styles.list, journeys.length === 0 && styles.empty]}
        ListEmptyComponent={
          <EmptyView
            icon={History}
            title={t("settings.history.empty.title")}
            message={t("settings.history.empty.message")}
          >
            <Button
              size="medium"
              label={t("settings.history.empty.action")}
              onPress={() => router.navigate("/destinations")}
              style={styles.action}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  list: { gap: space.sm, paddingTop: space.lg },
  empty: { justifyContent: "center" },
  action: { paddingHorizontal: space.xl },
}));
