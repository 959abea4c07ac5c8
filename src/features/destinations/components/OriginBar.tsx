import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SplitRow } from "@/components/SplitRow";
import { getHubShortName } from "@/features/content/lib/entity-fields";
import type { Hub } from "@/features/content/schema";
import { getOriginName } from "@/features/destinations/lib/origins";
import { useLocalize } from "@/i18n/use-localize";

import { getOriginIcon } from "./origin-icon";

interface OriginBarProps {
  originHub: Hub;
  terminals: Hub[];
  onPressOrigin: () => void;
  onSelectHub: (hubId: string) => void;
}

export function OriginBar({
  originHub,
  terminals,
  onPressOrigin,
  onSelectHub,
}: OriginBarProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const originName = localize(getOriginName(originHub));
  const hasTerminalChoice = terminals.length > 1;
  // Beside the terminal switch, the icon replaces the word so that a small phone fits one row.
  const originLabel = hasTerminalChoice ? originName.replace(/ Airport$/, "") : originName;

  return (
    <SplitRow style={styles.bar}>
      <AppPressable
        aria-label={t("destinations.origin.change", { origin: originName })}
        onPress={onPressOrigin}
        testID="change-origin"
        style={styles.originButton}
      >
        <AppIcon icon={getOriginIcon(originHub)} size={16} />
        <AppText variant="control">{originLabel}</AppText>
        <AppIcon icon={ChevronDown} size={14} />
      </AppPressable>
      {hasTerminalChoice && (
        <SegmentedControl
          label={t("destinations.terminal.label")}
          options={terminals.map((hub) => ({
            value: hub.id,
            label: localize(getHubShortName(hub)),
          }))}
          selectedValue={originHub.id}
          onSelect={onSelectHub}
        />
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 0, rowGap: 0 },
  originButton: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 4 },
});
