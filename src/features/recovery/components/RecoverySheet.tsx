import type { ReactNode } from "react";

import { Sheet } from "@/components/Sheet";
import type { StuckScenario, TransportMode } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { PhraseCard } from "@/features/phrases/components/PhraseCard";
import { getRecoveryContext } from "@/features/recovery/lib/recovery-context";
import { createRecoveryPlan } from "@/features/recovery/lib/recovery-plan";
import { findActiveJourney } from "@/features/traveler/lib/journey-selectors";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";
import { useLocalize } from "@/i18n/use-localize";
import { getTitle } from "@/lib/localized-text";
import { useNow } from "@/services/use-now";

import { ActionItem } from "./ActionItem";
import { AlternativeList } from "./AlternativeList";
import { CollapsibleSourceList } from "./CollapsibleSourceList";
import { ModePicker } from "./ModePicker";

interface RecoverySheetProps {
  scenario: StuckScenario;
  /** Absent until the traveler chooses a mode. */
  selectedMode?: TransportMode;
  footer: ReactNode;
  onSelectMode: (mode: TransportMode) => void;
  onCall: (phoneNumber: string) => void;
  onClose: () => void;
}

export function RecoverySheet({
  scenario,
  selectedMode,
  footer,
  onSelectMode,
  onCall,
  onClose,
}: RecoverySheetProps): ReactNode {
  const localize = useLocalize();
  const content = useContent();
  const now = useNow();
  const journeys = useTravelerState((state) => state.journeys);
  const journey = findActiveJourney(journeys);
  const context = getRecoveryContext(content, scenario, journeys, now);
  const plan = createRecoveryPlan(content, scenario, context, selectedMode);

  return (
    <Sheet title={localize(getTitle(scenario))} footer={footer} onClose={onClose}>
      {plan.modes.length > 1 && (
        <ModePicker modes={plan.modes} selectedMode={plan.mode} onSelect={onSelectMode} />
      )}
      {plan.actions.map((action, index) => (
        <ActionItem key={index} action={action} index={index} onCall={onCall} />
      ))}
      <PhraseCard phrase={plan.phrase} variant="filled" />
      {journey && scenario.offersAlternative && (
        <AlternativeList disruption={{ journey, type: scenario.type, selectedMode }} now={now} />
      )}
      <CollapsibleSourceList sourceIds={plan.sourceIds} />
    </Sheet>
  );
}
