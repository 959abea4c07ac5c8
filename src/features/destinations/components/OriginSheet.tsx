import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { useContent } from "@/features/content/stores/content-store";
import { listOrigins } from "@/features/destinations/lib/origins";

import { OriginOptions } from "./OriginOptions";

interface OriginSheetProps {
  onSelectHub: (hubId: string) => void;
  onClose: () => void;
}

export function OriginSheet({ onSelectHub, onClose }: OriginSheetProps): ReactNode {
  const { t } = useTranslation();
  const origins = listOrigins(useContent().bundle.hubs);
  const transferPoints = origins.filter((hub) => hub.isTransferPoint);

  return (
    <Sheet title={t("destinations.origin.title")} onClose={onClose}>
      <OriginOptions
        label={t("destinations.origin.airports")}
        origins={origins.filter((hub) => !hub.isTransferPoint)}
        onSelectHub={onSelectHub}
      />
      {transferPoints.length > 0 && (
        <Section label={t("destinations.origin.transferPoints")}>
          <OriginOptions
            label={t("destinations.origin.transferPoints")}
            origins={transferPoints}
            onSelectHub={onSelectHub}
          />
        </Section>
      )}
    </Sheet>
  );
}
