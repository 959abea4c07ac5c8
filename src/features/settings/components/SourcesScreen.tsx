import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MenuCell } from "@/components/MenuCell";
import { NavigationHeader } from "@/components/NavigationHeader";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useScrollContentStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import { SourceLink } from "@/features/content/components/SourceLink";
import { useContent } from "@/features/content/stores/content-store";
import { groupBy } from "@/lib/group-by";

import { LicenseList } from "./LicenseList";

interface SourcesScreenProps {
  initialList: "sources" | "licenses";
}

export function SourcesScreen({ initialList }: SourcesScreenProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();
  const [selectedList, setSelectedList] = useState(initialList);
  const { sources } = useContent().bundle;
  const sourcesByPublisher = useMemo(
    () => [...groupBy(sources, (source) => source.label).values()].flat(),
    [sources],
  );

  return (
    <Screen>
      <NavigationHeader title={t("settings.sources.title")} />
      <OfflineBanner />
      <FlatList
        data={selectedList === "sources" ? sourcesByPublisher : []}
        keyExtractor={(source) => source.id}
        renderItem={({ item, index }) => (
          <MenuCell index={index} cellCount={sources.length}>
            <SourceLink source={item} />
          </MenuCell>
        )}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <SegmentedControl
              label={t("settings.sources.title")}
              options={[
                { value: "sources", label: t("content.sources") },
                { value: "licenses", label: t("settings.sources.licenses") },
              ]}
              selectedValue={selectedList}
              onSelect={setSelectedList}
            />
            <AppText color="textSecondary">
              {t(`settings.sources.introduction.${selectedList}`)}
            </AppText>
          </View>
        }
        ListFooterComponent={selectedList === "licenses" ? LicenseList : null}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  header: { alignItems: "flex-start", gap: space.xs, paddingVertical: space.md },
}));
