import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { getEntities } from "@/features/content/lib/content-index";
import { useContent } from "@/features/content/stores/content-store";

import { SourceLink } from "./SourceLink";

interface SourceListProps {
  sourceIds?: string[];
}

export function SourceList({ sourceIds }: SourceListProps): ReactNode {
  const { t } = useTranslation();
  const sources = getEntities(useContent().sources, sourceIds);
  if (sources.length === 0) return null;

  return (
    <Section label={t("content.sources")}>
      <MenuSection>
        {sources.map((source) => (
          <SourceLink key={source.id} source={source} />
        ))}
      </MenuSection>
    </Section>
  );
}
