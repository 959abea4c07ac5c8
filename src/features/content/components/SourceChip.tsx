import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { IconLabel } from "@/components/IconLabel";
import { SplitRow } from "@/components/SplitRow";
import { useSourceLabel } from "@/features/content/hooks/use-source-label";
import type { SourcedEntity } from "@/features/content/lib/sources";

import { StaleBadge } from "./StaleBadge";

interface SourceChipProps {
  entity: SourcedEntity;
}

/** The source and verification date of a route or guide, with the stale badge when it is due. */
export function SourceChip({ entity }: SourceChipProps): ReactNode {
  return (
    <SplitRow>
      <IconLabel icon={ShieldCheck} label={useSourceLabel(entity)} variant="caption" />
      <StaleBadge verifiedAt={entity.verifiedAt} />
    </SplitRow>
  );
}
