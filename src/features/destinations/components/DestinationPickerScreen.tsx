import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { useColumnStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import { useContent } from "@/features/content/stores/content-store";
import { hasAirlineInformation, listTerminals } from "@/features/destinations/lib/origins";
import { useOriginHub } from "@/features/traveler/hooks/use-origin-hub";
import { useTravelerStore } from "@/features/traveler/stores/traveler-store";

import { DestinationResults } from "./DestinationResults";
import { OriginBar } from "./OriginBar";
import { OriginSheet } from "./OriginSheet";
import { TerminalHelpButton } from "./TerminalHelpButton";
import { TerminalSheet } from "./TerminalSheet";

export function DestinationPickerScreen(): ReactNode {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { t } = useTranslation();
  const store = useTravelerStore();
  const originHub = useOriginHub();
  const terminals = listTerminals(useContent().bundle.hubs, originHub);
  const hasTerminalHelp = terminals.length > 1 && terminals.some(hasAirlineInformation);
  const [query, setQuery] = useState("");
  const [openSheet, setOpenSheet] = useState<"origin" | "terminal">();
  const closeSheet = () => setOpenSheet(undefined);

  function selectHub(originHubId: string): void {
    store.setState({ originHubId });
    closeSheet();
  }

  const sheets = {
    origin: <OriginSheet onSelectHub={selectHub} onClose={closeSheet} />,
    terminal: <TerminalSheet terminals={terminals} onSelectHub={selectHub} onClose={closeSheet} />,
  };

  return (
    <Screen sheet={openSheet && sheets[openSheet]}>
      <NavigationHeader title={t("destinations.title")} />
      <View style={[columnStyle, styles.controls]}>
        <OriginBar
          originHub={originHub}
          terminals={terminals}
          onPressOrigin={() => setOpenSheet("origin")}
          onSelectHub={selectHub}
        />
        <SearchField
          placeholder={t("destinations.searchPlaceholder")}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <DestinationResults
        hubId={originHub.id}
        query={query}
        unfilteredHeader={
          hasTerminalHelp && <TerminalHelpButton onPress={() => setOpenSheet("terminal")} />
        }
        onChangeQuery={setQuery}
        onSelectHub={selectHub}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  controls: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs },
}));
