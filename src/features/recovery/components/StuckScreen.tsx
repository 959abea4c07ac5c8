import PhoneOff from "lucide-react-native/icons/phone-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import type { StuckScenario, TransportMode } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { useCallSheet } from "@/features/recovery/hooks/use-call-sheet";
import { useUsageReporter } from "@/features/usage/hooks/use-usage-reporter";

import { CannotCallSheet } from "./CannotCallSheet";
import { EmergencyButtons } from "./EmergencyButtons";
import { HotlineButtons } from "./HotlineButtons";
import { HotlineOptionsSheet } from "./HotlineOptionsSheet";
import { RecoverySheet } from "./RecoverySheet";
import { ScenarioPicker } from "./ScenarioPicker";

interface ScenarioSelection {
  scenarioId: string;
  mode?: TransportMode;
}

export function StuckScreen(): ReactNode {
  const { t } = useTranslation();
  const { stuckScenarios } = useContent();
  const reportUsage = useUsageReporter();
  const { callSheet, callNumber, openHotlineOptions, closeCallSheet } = useCallSheet();
  // Held here, so that the Recovery sheet returns unchanged after a call sheet has replaced it.
  const [selection, setSelection] = useState<ScenarioSelection | null>(null);
  const hotlineButtons = <HotlineButtons onCall={callNumber} onOpenOptions={openHotlineOptions} />;

  function openScenario({ id: scenarioId }: StuckScenario) {
    setSelection({ scenarioId });
    reportUsage({ name: "recovery_opened", scenarioId });
  }

  function renderSheet(): ReactNode {
    if (callSheet?.kind === "cannotCall") {
      return <CannotCallSheet phoneNumber={callSheet.phoneNumber} onClose={closeCallSheet} />;
    }
    if (callSheet?.kind === "hotlineOptions") {
      return <HotlineOptionsSheet onCall={callNumber} onClose={closeCallSheet} />;
    }

    const scenario = selection && stuckScenarios.get(selection.scenarioId);
    if (!scenario) return null;
    return (
      <RecoverySheet
        scenario={scenario}
        selectedMode={selection.mode}
        footer={hotlineButtons}
        onSelectMode={(mode) => setSelection({ ...selection, mode })}
        onCall={callNumber}
        onClose={() => setSelection(null)}
      />
    );
  }

  return (
    <Screen
      footer={
        <>
          {hotlineButtons}
          <EmergencyButtons onCall={callNumber} />
        </>
      }
      sheet={renderSheet()}
    >
      <NavigationHeader title={t("recovery.title")} dismissType="close" />
      <ScrollBody testID="scenario-list">
        <ScenarioPicker onSelect={openScenario} />
        <MenuSection>
          <MenuItem
            leading={<IconTile icon={PhoneOff} />}
            title={t("recovery.hotline.notConnecting")}
            subtitle={t("recovery.hotline.notConnectingHint")}
            onPress={openHotlineOptions}
          />
        </MenuSection>
      </ScrollBody>
    </Screen>
  );
}
