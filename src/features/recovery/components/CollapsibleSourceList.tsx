import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { SourceLink } from "@/features/content/components/SourceLink";
import { getEntities } from "@/features/content/lib/content-index";
import { useContent } from "@/features/content/stores/content-store";

interface CollapsibleSourceListProps {
  sourceIds: string[];
}

export function CollapsibleSourceList({ sourceIds }: CollapsibleSourceListProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = getEntities(useContent().sources, sourceIds);
  if (sources.length === 0) return null;

  return (
    <MenuSection>
      <MenuItem
        icon={ShieldCheck}
        title={t("recovery.sources", { count: sources.length })}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
        testID="source-list-toggle"
      />
      {isExpanded && sources.map((source) => <SourceLink key={source.id} source={source} />)}
    </MenuSection>
  );
}
