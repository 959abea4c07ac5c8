import type { LucideIcon } from "lucide-react-native";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import CreditCard from "lucide-react-native/icons/credit-card";
import Fence from "lucide-react-native/icons/fence";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Moon from "lucide-react-native/icons/moon";
import PackageSearch from "lucide-react-native/icons/package-search";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import Signpost from "lucide-react-native/icons/signpost";
import TicketX from "lucide-react-native/icons/ticket-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { MenuItem, TILE_DIVIDER_INDENT } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import type { Tone } from "@/constants/theme";
import type { StuckScenario } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";
import { getTitle } from "@/lib/localized-text";

const SCENARIO_ICONS: Record<StuckScenario["type"], LucideIcon> = {
  sold_out: TicketX,
  wrong_platform: Signpost,
  missed_last_bus: Moon,
  card_rejected: CreditCard,
  lost: MapPinOff,
  gate_closed: Fence,
  missed_stop: Undo2,
  left_item: PackageSearch,
  wrong_terminal: PlaneLanding,
  taxi_overcharge: CarTaxiFront,
};

interface ScenarioListProps {
  scenarios: StuckScenario[];
  tone?: Tone;
  onSelect: (scenario: StuckScenario) => void;
}

export function ScenarioList({ scenarios, tone, onSelect }: ScenarioListProps): ReactNode {
  const localize = useLocalize();

  return (
    <MenuSection dividerIndent={TILE_DIVIDER_INDENT}>
      {scenarios.map((scenario) => (
        <MenuItem
          key={scenario.id}
          leading={<IconTile icon={SCENARIO_ICONS[scenario.type]} tone={tone} />}
          title={localize(getTitle(scenario))}
          onPress={() => onSelect(scenario)}
          testID={`scenario-${scenario.id}`}
        />
      ))}
    </MenuSection>
  );
}
