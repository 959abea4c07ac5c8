import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Sheet } from "@/components/Sheet";
import { SourceList } from "@/features/content/components/SourceList";
import { getHubShortName } from "@/features/content/lib/entity-fields";
import type { Hub } from "@/features/content/schema";
import { hasAirlineInformation } from "@/features/destinations/lib/origins";
import { useLocalize } from "@/i18n/use-localize";

import { TerminalAirlines } from "./TerminalAirlines";

interface TerminalSheetProps {
  terminals: Hub[];
  onSelectHub: (hubId: string) => void;
  onClose: () => void;
}

export function TerminalSheet({ terminals, onSelectHub, onClose }: TerminalSheetProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const sourceIds = new Set(terminals.flatMap((hub) => hub.sourceIds ?? []));

  return (
    <Sheet
      title={t("destinations.terminal.question")}
      onClose={onClose}
      footer={
        <ButtonRow>
          {terminals.map((hub) => (
            <Button
              key={hub.id}
              variant="secondary"
              size="medium"
              label={localize(getHubShortName(hub))}
              onPress={() => onSelectHub(hub.id)}
            />
          ))}
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{t("destinations.terminal.instruction")}</AppText>
      {terminals.filter(hasAirlineInformation).map((hub) => (
        <TerminalAirlines key={hub.id} hub={hub} onPressAirline={() => onSelectHub(hub.id)} />
      ))}
      <SourceList sourceIds={[...sourceIds]} />
    </Sheet>
  );
}
