import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { useContent } from "@/features/content/stores/content-store";
import { getDistinctOriginName } from "@/features/destinations/lib/origins";
import type { UncoveredEntry } from "@/features/destinations/lib/search/search-entries";
import { useOriginHub } from "@/features/traveler/hooks/use-origin-hub";
import { useLocalize } from "@/i18n/use-localize";
import { getName, localizeText } from "@/lib/localized-text";

import { getOriginIcon } from "./origin-icon";

interface UncoveredViewProps {
  query: string;
  /** The place that `query` names, if the bundle knows it. */
  entry?: UncoveredEntry;
  onSelectHub: (hubId: string) => void;
}

export function UncoveredView({ query, entry, onSelectHub }: UncoveredViewProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const originHub = useOriginHub();
  const otherHub = useContent().bundle.hubs.find((hub) => hub.id === entry?.otherHubId);
  const name = entry ? getName(entry.name) : { en: query.trim() };
  const place = localize(name);
  const origin = otherHub && localize(getDistinctOriginName(otherHub, originHub));

  function askInKorean(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: "/show-korean", params: { placeName: localizeText(name, "ko") } });
  }

  return (
    <EmptyView
      icon={MapPinOff}
      title={t("destinations.uncovered.title")}
      message={
        otherHub
          ? t("destinations.uncovered.otherOriginMessage", { place, origin })
          : t("destinations.uncovered.message", { place })
      }
    >
      {otherHub && (
        <Button
          variant="inverse"
          size="medium"
          icon={getOriginIcon(otherHub)}
          label={t("destinations.uncovered.switchOrigin", { origin })}
          onPress={() => onSelectHub(otherHub.id)}
        />
      )}
      <Button
        variant="outline"
        size="medium"
        icon={Languages}
        label={t("destinations.uncovered.askInKorean")}
        onPress={askInKorean}
      />
    </EmptyView>
  );
}
